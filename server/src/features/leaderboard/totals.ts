import { type CalendarDate, getMonthStart } from '@kaurimi/core/rules/calendar';
import type { IconKey } from '@kaurimi/core/rules/icons';
import type { PeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import { listBoardMembers } from '@kaurimi/core/rules/leaderboardViews';

import type { FamilyContext, FamilyState } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { ReadableRange } from './access';

export interface PeriodTotal {
  memberId: string;
  startDate: CalendarDate;
  coins: number;
  taskCount: number;
}

interface PendingCompletion {
  id: string;
  memberId: string;
  workDate: CalendarDate;
  title: string;
  icon: IconKey | null;
  coins: number;
}

const selectStoredTotals = defineStatement<PeriodTotal>(
  'select_earning_totals',
  `select member_id as "memberId", start_date as "startDate", coins, task_count as "taskCount"
   from earning_totals where family_id = $1 and period = $2 and start_date between $3 and $4`,
);

// Sums $2 to $4: the stored months before $3, then the ledger from $3.
const selectTruncatedTotals = defineStatement<PeriodTotal>(
  'select_truncated_earning_totals',
  `select member_id as "memberId", $2::date as "startDate", sum(coins) as coins, sum(task_count) as "taskCount"
   from (
     select member_id, coins, task_count from earning_totals
     where family_id = $1 and period = 'month' and start_date >= $2 and start_date < $3
     union all
     select member_id, coins, get_task_count_change(cause_type, entry_index, is_reversal) from transactions
     where family_id = $1 and earned_on between $3 and $4
   ) as parts group by member_id`,
);

const selectPendingCompletions = defineStatement<PendingCompletion>(
  'select_pending_completions',
  `select id, member_id as "memberId", work_date as "workDate", title, icon, coins from requests
   where family_id = $1 and status = 'pending' and type = 'completion' and work_date between $2 and $3
   order by sequence`,
);

export function listBoardMemberIds(state: FamilyState): string[] {
  return listBoardMembers(state.members).map(({ id }) => id);
}

function filterByBoardMembers<Row extends { memberId: string }>(state: FamilyState, rows: Row[]): Row[] {
  const memberIds = new Set(listBoardMemberIds(state));
  return rows.filter(({ memberId }) => memberIds.has(memberId));
}

/** Lists the board members' totals for `range` and for the earlier periods from `firstStartDate` on. */
export async function listPeriodTotals(
  context: FamilyContext,
  range: ReadableRange,
  firstStartDate: CalendarDate,
): Promise<PeriodTotal[]> {
  const familyId = context.family.id;
  const { period, startDate, endDate } = range;
  const totals = await context.runStatement(selectStoredTotals, [
    familyId,
    period,
    firstStartDate,
    startDate,
  ]);
  if (!range.isTruncated) return filterByBoardMembers(context, totals);

  // The stored total of the last period also includes the days after `endDate`.
  const ledgerStartDate = period === 'all' ? getMonthStart(endDate) : startDate;
  return filterByBoardMembers(context, [
    ...totals.filter((total) => total.startDate !== startDate),
    ...(await context.runStatement(selectTruncatedTotals, [familyId, startDate, ledgerStartDate, endDate])),
  ]);
}

/** Lists the board members' completions that were done in `range` and wait for approval. */
export async function listPendingCompletions(
  context: FamilyContext,
  { startDate, endDate }: PeriodRange,
): Promise<PendingCompletion[]> {
  const completions = await context.runStatement(selectPendingCompletions, [
    context.family.id,
    startDate,
    endDate,
  ]);
  return filterByBoardMembers(context, completions);
}
