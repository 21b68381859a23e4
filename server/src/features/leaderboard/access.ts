import { leaderboardRefusals } from '@kaurimi/core/api/leaderboard';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import {
  getPeriodRange,
  type LeaderboardPeriod,
  type PeriodRange,
} from '@kaurimi/core/rules/leaderboardPeriod';
import { getLapseDate, hasPremiumHistory } from '@kaurimi/core/rules/plan';

import type { FamilyState } from '../../context/types';

/** The part of a period that the family's plan lets it read. */
export interface ReadableRange extends PeriodRange {
  period: LeaderboardPeriod;
  /** True when `endDate` is the day on which Premium lapsed instead of the period's last day. */
  isTruncated: boolean;
}

export function assertBoardReadable(state: FamilyState): void {
  if (!hasPremiumHistory(state.family)) throw new RefusalError(refusals.premiumRequired);
}

/** Refuses a family that never had Premium, and a period that starts after Premium lapsed. */
export function getReadableRange(
  state: FamilyState,
  period: LeaderboardPeriod,
  date?: CalendarDate,
): ReadableRange {
  assertBoardReadable(state);
  const lapseDate = getLapseDate(state.family);
  const { startDate, endDate } = getPeriodRange(period, date ?? lapseDate ?? state.today);
  if (lapseDate === null || endDate <= lapseDate) return { period, startDate, endDate, isTruncated: false };
  if (startDate > lapseDate) throw new RefusalError(leaderboardRefusals.afterLapse);
  return { period, startDate, endDate: lapseDate, isTruncated: true };
}
