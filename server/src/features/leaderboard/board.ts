import type { Leaderboard } from '@kaurimi/core/api/leaderboard';
import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import {
  getDefaultView,
  listAvailableViews,
  listBoardMembers,
  sumCoins,
} from '@kaurimi/core/rules/leaderboardViews';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { assignPlaces } from '@kaurimi/core/rules/places';
import { calculateRank } from '@kaurimi/core/rules/rank';
import { getCurrentStreakDays } from '@kaurimi/core/rules/streak';

import type { FamilyContext } from '../../context/types';
import type { ReadableRange } from './access';
import { listPendingCompletions, listPeriodTotals } from './totals';

export async function buildLeaderboard(context: FamilyContext, range: ReadableRange): Promise<Leaderboard> {
  const { family, today } = context;
  const { period, startDate, endDate } = range;
  const [totals, pendingCompletions] = await Promise.all([
    listPeriodTotals(context, range, getPeriodRange(period, startDate, -1).startDate),
    listPendingCompletions(context, range),
  ]);
  const currentTotals = totals.filter((total) => total.startDate === startDate);
  const previousTotals = totals.filter((total) => total.startDate < startDate);
  const previousStandings = assignPlaces(previousTotals, ({ coins }) => coins);

  const boardMembers = listBoardMembers(context.members);
  const rows = boardMembers.map((member) => {
    const isOwnRow = ({ memberId }: { memberId: string }) => memberId === member.id;
    const total = currentTotals.find(isOwnRow);
    return {
      memberId: member.id,
      coins: total?.coins ?? 0,
      taskCount: total?.taskCount ?? 0,
      pendingCoins: sumCoins(pendingCompletions.filter(isOwnRow)),
      previousPlace: previousStandings.find(isOwnRow)?.place ?? null,
      streakDays: getCurrentStreakDays(member, today, (date) =>
        isPausedOn(family.taskPauses, member.id, date),
      ),
      rank: calculateRank(member.lifetimeEarned),
    };
  });
  return {
    period,
    startDate,
    endDate,
    isProvisional: pendingCompletions.length > 0,
    views: listAvailableViews(boardMembers),
    defaultView: getDefaultView(boardMembers, family.leaderboardDefaultView),
    rows: assignPlaces(rows, ({ coins }) => coins),
  };
}
