import {
  LEADERBOARD_PERIODS,
  type LeaderboardPeriod,
  REPEATING_PERIODS,
} from '@kaurimi/core/rules/leaderboardPeriod';
import type { LeaderboardView } from '@kaurimi/core/rules/leaderboardViews';
import { useState } from 'react';

import { useLastBoardDate, useLeaderboard } from './useBoardQueries';

const VIEW_PERIODS: Record<LeaderboardView, readonly LeaderboardPeriod[]> = {
  coins: LEADERBOARD_PERIODS,
  personalBest: ['week'],
  followThrough: REPEATING_PERIODS,
  share: LEADERBOARD_PERIODS,
};

/** The view and the period that the Board tab shows. A choice that is not available falls back to the default. */
export function useBoardSelection() {
  const date = useLastBoardDate();
  const weekQuery = useLeaderboard({ period: 'week', date });
  const [selectedView, setView] = useState<LeaderboardView | null>(null);
  const [selectedPeriod, setPeriod] = useState<LeaderboardPeriod>('week');

  const { views = [], defaultView = 'coins' } = weekQuery.data ?? {};
  const view = selectedView && views.includes(selectedView) ? selectedView : defaultView;
  const periods = VIEW_PERIODS[view];
  const period = periods.includes(selectedPeriod) ? selectedPeriod : 'week';
  return { weekQuery, views, view, setView, periods, selection: { period, date }, setPeriod };
}
