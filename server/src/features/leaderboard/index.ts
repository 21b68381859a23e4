import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';

import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { getReadableRange } from './access';
import { buildLeaderboard } from './board';
import { buildBreakdown } from './breakdown';
import { weeklyDigestJob } from './digest';
import { listFollowThrough, listPersonalBests, listWeeklyTotals } from './fairViews';
import { listPastPeriods, listWinCounts } from './history';
import { buildRecap } from './recap';
import { getBoardSettings, updateBoardSettings } from './settings';

export const leaderboardFeature: Feature = {
  routes: [
    defineRoute(leaderboardEndpoints.get, (context, { query }) =>
      buildLeaderboard(context, getReadableRange(context, query.period, query.date)),
    ),
    defineRoute(leaderboardEndpoints.getBreakdown, (context, { params, query }) =>
      buildBreakdown(context, params.id, getReadableRange(context, query.period, query.date)),
    ),
    defineRoute(leaderboardEndpoints.getPersonalBests, async (context, { query }) => ({
      rows: await listPersonalBests(context, getReadableRange(context, 'week', query.date)),
    })),
    defineRoute(leaderboardEndpoints.getFollowThrough, async (context, { query }) => ({
      rows: await listFollowThrough(context, getReadableRange(context, query.period, query.date)),
    })),
    defineRoute(leaderboardEndpoints.getTrend, async (context, { query }) => ({
      weeks: await listWeeklyTotals(context, getReadableRange(context, 'week', query.date)),
    })),
    defineRoute(leaderboardEndpoints.listHistory, (context, { query }) =>
      listPastPeriods(context, query.period, query.cursor),
    ),
    defineRoute(leaderboardEndpoints.listWins, async (context, { query }) =>
      buildSinglePage(await listWinCounts(context, query.period)),
    ),
    defineRoute(leaderboardEndpoints.getRecap, (context, { query }) =>
      buildRecap(context, getReadableRange(context, 'week', query.date)),
    ),
    defineRoute(leaderboardEndpoints.getSettings, getBoardSettings),
    defineRoute(leaderboardEndpoints.updateSettings, (context, { body }) =>
      updateBoardSettings(context, body),
    ),
  ],
  jobs: [weeklyDigestJob],
};
