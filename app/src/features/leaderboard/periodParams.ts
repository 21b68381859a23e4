import { dateSchema } from '@kaurimi/core/api/fields';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { LEADERBOARD_PERIODS, type LeaderboardPeriod } from '@kaurimi/core/rules/leaderboardPeriod';

export interface PeriodSelection {
  period: LeaderboardPeriod;
  /** Any day in the period. */
  date: CalendarDate;
}

export type PeriodParams = Partial<PeriodSelection>;

/** A deep link can hold any text, so invalid params fall back to the latest week. */
export function parsePeriodParams(params: PeriodParams | undefined, lastDate: CalendarDate): PeriodSelection {
  const date = dateSchema.catch(lastDate).parse(params?.date);
  return {
    period: LEADERBOARD_PERIODS.find((period) => period === params?.period) ?? 'week',
    date: date < lastDate ? date : lastDate,
  };
}
