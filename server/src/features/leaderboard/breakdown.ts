import type { Breakdown, Earning } from '@kaurimi/core/api/leaderboard';
import { listBoardMembers, sumCoins } from '@kaurimi/core/rules/leaderboardViews';

import { requireFound } from '../../context/guards';
import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { getReadableRange, type ReadableRange } from './access';
import { listPendingCompletions, listPeriodTotals } from './totals';

// The materialized range keeps the planner off the primary key, which would read the member's whole ledger.
// An undone payment sums to 0. The note of the newest row is the title, in case it was approved again.
const selectEarnings = defineStatement<Earning & { date: string }>(
  'select_member_earnings',
  `with entries as materialized (
     select id, member_id, cause_id, earned_on, note, coins from transactions
     where family_id = $1 and earned_on between $3 and $4
   )
   select cause_id as id, earned_on as date, sum(coins) as coins,
     (array_agg(note order by entries.id desc))[1] as title,
     (select icon from requests where requests.id = cause_id) as icon
   from entries where member_id = $2
   group by cause_id, earned_on having sum(coins) <> 0
   order by earned_on desc, min(entries.id)`,
);

async function listDays(
  context: FamilyContext,
  memberId: string,
  range: ReadableRange,
): Promise<Breakdown['days']> {
  const allEarnings = await context.runStatement(selectEarnings, [
    context.family.id,
    memberId,
    range.startDate,
    range.endDate,
  ]);
  return [...new Set(allEarnings.map(({ date }) => date))].map((date) => {
    const earnings = allEarnings.filter((earning) => earning.date === date);
    return { date, coins: sumCoins(earnings), earnings };
  });
}

async function listMonths(context: FamilyContext, memberId: string): Promise<Breakdown['months']> {
  const latestMonth = getReadableRange(context, 'month');
  const [latestTotals, earlierTotals] = await Promise.all([
    listPeriodTotals(context, latestMonth, latestMonth.startDate),
    context.db
      .selectFrom('earningTotals')
      .select(['startDate', 'coins', 'taskCount'])
      .where('memberId', '=', memberId)
      .where('period', '=', 'month')
      .where('startDate', '<', latestMonth.startDate)
      .orderBy('startDate', 'desc')
      .execute(),
  ]);
  const ownLatestTotals = latestTotals.filter((total) => total.memberId === memberId);
  return [...ownLatestTotals, ...earlierTotals].filter(({ coins }) => coins > 0);
}

/** Refuses with `not_found` for a member who is not on the board. */
export async function buildBreakdown(
  context: FamilyContext,
  memberId: string,
  range: ReadableRange,
): Promise<Breakdown> {
  requireFound(listBoardMembers(context.members).find(({ id }) => id === memberId));
  const isAllTime = range.period === 'all';
  const [days, months, pendingCompletions] = await Promise.all([
    isAllTime ? [] : listDays(context, memberId, range),
    isAllTime ? listMonths(context, memberId) : [],
    listPendingCompletions(context, range),
  ]);
  return {
    ...range,
    coins: sumCoins([...days, ...months]),
    days,
    months,
    pendingEarnings: pendingCompletions.filter((completion) => completion.memberId === memberId),
  };
}
