import type { Translate } from '@kaurimi/core/i18n/options';
import { type CalendarDate, countDaysBetween } from '@kaurimi/core/rules/calendar';

export function formatPlace(place: number, t: Translate): string {
  return t('leaderboard.place', { count: place, ordinal: true });
}

/** Counts today, so a Monday has 7 days left. */
export function formatTimeLeft(endDate: CalendarDate, today: CalendarDate, t: Translate): string {
  const count = countDaysBetween(today, endDate) + 1;
  return count === 1 ? t('leaderboard.lastDay') : t('leaderboard.daysLeft', { count });
}
