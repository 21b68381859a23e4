import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import {
  getLastBoardDate,
  getPeriodRange,
  type LeaderboardPeriod,
} from '@kaurimi/core/rules/leaderboardPeriod';

import { useApiQuery } from '@/lib/api/useApiQuery';
import { useOverview } from '@/lib/session/useOverview';

import type { PeriodSelection } from './periodParams';

/** Today, or the day on which Premium lapsed. */
export function useLastBoardDate(): CalendarDate {
  const { family, today } = useOverview();
  return getLastBoardDate(family, today);
}

/** Queries pass this as `date`: their cache keys then last for the whole period and change when it ends. */
export function useLatestStartDate(period: LeaderboardPeriod): CalendarDate {
  return getPeriodRange(period, useLastBoardDate()).startDate;
}

export function useLeaderboard({ period, date }: PeriodSelection) {
  return useApiQuery(leaderboardEndpoints.get, {
    query: { period, date: getPeriodRange(period, date).startDate },
  });
}

export function usePersonalBests(options?: { enabled: boolean }) {
  return useApiQuery(
    leaderboardEndpoints.getPersonalBests,
    { query: { date: useLatestStartDate('week') } },
    options,
  );
}
