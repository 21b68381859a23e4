import type { Family } from '../api/family';
import type { CalendarDate } from './calendar';
import { getLocalDate } from './timeZone';

export type PlanState = Pick<Family, 'plan' | 'premiumLapsedAt' | 'timeZone'>;

/** True for a family that has or had Premium, and so may read its Premium data. */
export function hasPremiumHistory({ plan, premiumLapsedAt }: PlanState): boolean {
  return plan === 'premium' || premiumLapsedAt !== null;
}

/** Returns the family-local date on which Premium lapsed, or null if it is active or never was. */
export function getLapseDate({ plan, premiumLapsedAt, timeZone }: PlanState): CalendarDate | null {
  return plan === 'free' && premiumLapsedAt !== null ? getLocalDate(premiumLapsedAt, timeZone) : null;
}
