import { addDays, type CalendarDate, countDaysBetween } from './calendar';

export const DAYS_PER_WEEK = 7;
export const PACE_WINDOW_DAYS = 4 * DAYS_PER_WEEK;

export interface DailyCoins {
  date: CalendarDate;
  coins: number;
}

/**
 * Averages `amounts` over the last four weeks, in coins per week. The window never starts before `startDate`,
 * and counts as at least one week, so that one good day is not multiplied by seven.
 */
export function calculateWeeklyPace(
  amounts: DailyCoins[],
  startDate: CalendarDate,
  today: CalendarDate,
): number {
  // Today has not ended, so it joins the window only once it has an amount.
  const lastDate = amounts.some(({ date }) => date === today) ? today : addDays(today, -1);
  const dayCount = Math.min(PACE_WINDOW_DAYS, countDaysBetween(startDate, lastDate) + 1);
  const firstDate = addDays(lastDate, 1 - dayCount);
  const totalCoins = amounts
    .filter(({ date }) => date >= firstDate)
    .reduce((sum, { coins }) => sum + coins, 0);
  return (totalCoins * DAYS_PER_WEEK) / Math.max(DAYS_PER_WEEK, dayCount);
}
