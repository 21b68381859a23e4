import { addDays, addMonths, type CalendarDate, getMonthStart, getWeekStart } from './calendar';
import { getLapseDate, type PlanState } from './plan';

export const REPEATING_PERIODS = ['week', 'month'] as const;
export const LEADERBOARD_PERIODS = [...REPEATING_PERIODS, 'all'] as const;

export type RepeatingPeriod = (typeof REPEATING_PERIODS)[number];
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

export interface PeriodRange {
  startDate: CalendarDate;
  /** Inclusive. */
  endDate: CalendarDate;
}

/** The database stores all-time totals under this `startDate`. */
const ALL_TIME_RANGE: PeriodRange = { startDate: '1900-01-01', endDate: '2200-12-31' };

/** Returns the period that contains `date`, or the one `offset` periods after it. */
export function getPeriodRange(period: LeaderboardPeriod, date: CalendarDate, offset = 0): PeriodRange {
  if (period === 'all') return ALL_TIME_RANGE;
  if (period === 'week') {
    const startDate = addDays(getWeekStart(date), offset * 7);
    return { startDate, endDate: addDays(startDate, 6) };
  }
  const startDate = addMonths(getMonthStart(date), offset);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** Lists `periodCount` periods, newest first, starting with the one that contains `date`. */
export function listRecentRanges(
  period: RepeatingPeriod,
  date: CalendarDate,
  periodCount: number,
): PeriodRange[] {
  return Array.from({ length: periodCount }, (_, index) => getPeriodRange(period, date, -index));
}

/** Returns the last date that the board covers: today, or the date on which Premium lapsed. */
export function getLastBoardDate(family: PlanState, today: CalendarDate): CalendarDate {
  return getLapseDate(family) ?? today;
}
