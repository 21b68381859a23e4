import type { Page } from '@kaurimi/core/api/fields';
import type { PastPeriod } from '@kaurimi/core/api/leaderboard';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import {
  getPeriodRange,
  listRecentRanges,
  type RepeatingPeriod,
} from '@kaurimi/core/rules/leaderboardPeriod';

import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { getReadableRange } from './access';
import { listMemberSummaries } from './memberSummaries';
import { listBoardMemberIds, listPendingCompletions, type PeriodTotal } from './totals';

const PERIODS_PER_PAGE = 12;

const selectWinners = defineStatement<Omit<PeriodTotal, 'taskCount'>>(
  'select_period_winners',
  `select member_id as "memberId", start_date as "startDate", coins
   from (
     select member_id, start_date, coins, max(coins) over (partition by start_date) as winning_coins
     from earning_totals
     where family_id = $1 and period = $2 and start_date between $3 and $4 and member_id = any($5) and coins > 0
   ) as results
   where coins = winning_coins order by array_position($5, member_id)`,
);

const selectFirstPeriod = defineStatement<{ startDate: CalendarDate }>(
  'select_first_earning_period',
  `select start_date as "startDate" from earning_totals where family_id = $1 and period = $2
   order by start_date limit 1`,
);

/** Lists the periods that have ended, back to the family's first work. `cursor` is a day in the first one listed. */
export async function listPastPeriods(
  context: FamilyContext,
  period: RepeatingPeriod,
  cursor: CalendarDate | undefined,
): Promise<Page<PastPeriod>> {
  const familyId = context.family.id;
  const lastClosedDate = addDays(getReadableRange(context, period).startDate, -1);
  const lastDate = cursor !== undefined && cursor < lastClosedDate ? cursor : lastClosedDate;
  const { startDate: pageStartDate } = getPeriodRange(period, lastDate, 1 - PERIODS_PER_PAGE);
  const [winners, firstPeriods, pendingCompletions] = await Promise.all([
    context.runStatement(selectWinners, [
      familyId,
      period,
      pageStartDate,
      lastDate,
      listBoardMemberIds(context),
    ]),
    context.runStatement(selectFirstPeriod, [familyId, period]),
    listPendingCompletions(context, getPeriodRange('all', lastDate)),
  ]);
  const pendingDates = pendingCompletions.map(({ workDate }) => workDate);
  const workDates = [...firstPeriods.map(({ startDate }) => startDate), ...pendingDates];
  const hasWorkUpTo = (date: CalendarDate) => workDates.some((workDate) => workDate <= date);

  const items = listRecentRanges(period, lastDate, PERIODS_PER_PAGE)
    .filter(({ endDate }) => hasWorkUpTo(endDate))
    .map(({ startDate, endDate }) => {
      const periodWinners = winners.filter((winner) => winner.startDate === startDate);
      return {
        startDate,
        endDate,
        winnerIds: periodWinners.map(({ memberId }) => memberId),
        winningCoins: periodWinners[0]?.coins ?? 0,
        isProvisional: pendingDates.some((date) => startDate <= date && date <= endDate),
      };
    });
  const nextCursor = addDays(pageStartDate, -1);
  return { items, nextCursor: hasWorkUpTo(nextCursor) ? nextCursor : null };
}

/** Lists every board member, most wins first. */
export async function listWinCounts(context: FamilyContext, period: RepeatingPeriod) {
  const summaries = await listMemberSummaries(context, period);
  return listBoardMemberIds(context)
    .map((memberId) => ({
      memberId,
      winCount: summaries.find((summary) => summary.memberId === memberId)?.winCount ?? 0,
    }))
    .sort((first, second) => second.winCount - first.winCount);
}
