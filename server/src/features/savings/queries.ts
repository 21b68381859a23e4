import type { InterestPeriod } from '@kaurimi/core/api/members';
import type { InterestSummary, SavingsSnapshot } from '@kaurimi/core/api/savings';
import { transactionKindSchema } from '@kaurimi/core/api/transactions';
import { listRecentPeriodStarts } from '@kaurimi/core/rules/calendar';
import { calculateMemberInterest } from '@kaurimi/core/rules/interest';
import { splitBalanceHistory } from '@kaurimi/core/rules/savingsHistory';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import { requireFound } from '../../context/guards';
import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { findInterestSchedule } from './interestSchedule';

const HISTORY_PERIOD_COUNT = 6;

interface HistoryRow {
  balance: number;
  totalInterest: number;
  periods: { index: number; netChange: number; interest: number }[];
}

// One statement, so that the balance and the period totals come from the same snapshot.
const selectHistory = defineStatement<HistoryRow>(
  'select_savings_history',
  `with periods as (
     select width_bucket(created_at, $3::timestamptz[]) - 1 as index, sum(coins) as "netChange",
       coalesce(sum(coins) filter (where kind = 'interest'), 0) as interest
     from transactions
     where kind = any($1) and member_id = $2 and bucket <> 'spendable' and not is_chip_in and created_at >= $4
     group by 1
   )
   select savings + goal_balance as balance, coalesce(total_interest, 0) as "totalInterest",
     (select coalesce(json_agg(periods), '[]') from periods) as periods
   from members left join interest_schedules on member_id = members.id
   where members.id = $2`,
);

export async function getInterestSummary(
  context: FamilyContext,
  member: MemberRow,
): Promise<InterestSummary> {
  const schedule = await findInterestSchedule(context, member);
  const date = schedule?.nextPaymentDate;
  return {
    nextPayment: date ? { date, coins: calculateMemberInterest(member) } : null,
    totalInterest: schedule?.totalInterest ?? 0,
  };
}

export async function listSavingsHistory(
  context: FamilyContext,
  member: MemberRow,
  period: InterestPeriod,
): Promise<SavingsSnapshot[]> {
  const startDates = listRecentPeriodStarts(period, context.today, HISTORY_PERIOD_COUNT);
  const startInstants = startDates.map((date) => getDayStartInstant(date, context.family.timeZone));
  const [row] = await context.runStatement(selectHistory, [
    // Listing every kind lets the scan use the primary key (member_id, kind, created_at).
    transactionKindSchema.options,
    member.id,
    startInstants,
    startInstants[0],
  ]);
  const history = requireFound(row);
  const periodTotals = startDates.map((startDate, periodIndex) => {
    const totals = history.periods.find(({ index }) => index === periodIndex);
    return { startDate, netChange: totals?.netChange ?? 0, interest: totals?.interest ?? 0 };
  });
  return splitBalanceHistory(history, periodTotals);
}
