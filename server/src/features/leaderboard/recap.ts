import type { Recap } from '@kaurimi/core/api/leaderboard';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { listBoardMembers, sumCoins } from '@kaurimi/core/rules/leaderboardViews';
import { assignHighlights, type WeekActivity } from '@kaurimi/core/rules/recap';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import type { ReadableRange } from './access';
import { listPendingCompletions, listPeriodTotals } from './totals';

export interface MemberActivity extends WeekActivity {
  member: MemberRow;
  pendingCount: number;
}

const selectEarningDays = defineStatement<{
  memberId: string;
  workDate: CalendarDate;
  taskCount: number;
  savedCoins: number;
}>(
  'select_earning_days',
  `select member_id as "memberId", earned_on as "workDate",
     sum(get_task_count_change(cause_type, entry_index, is_reversal)) as "taskCount",
     coalesce(sum(coins) filter (where bucket <> 'spendable'), 0) as "savedCoins"
   from transactions where family_id = $1 and earned_on between $2 and $3 group by member_id, earned_on`,
);

// Interest and a parent's chip-in are not the member's own saving, and redeeming a goal does not undo any.
const selectOtherSavings = defineStatement<{ memberId: string; savedCoins: number }>(
  'select_other_savings',
  `select member_id as "memberId", sum(coins) as "savedCoins" from transactions
   where family_id = $1 and created_at >= $2 and created_at < $3
     and bucket <> 'spendable' and cause_type in ('allowance', 'savingsMove', 'goalMove')
   group by member_id`,
);

/** Lists every board member, in the order in which they joined. */
export async function listWeekActivities(
  context: FamilyContext,
  week: ReadableRange,
): Promise<MemberActivity[]> {
  const { id: familyId, timeZone } = context.family;
  const { startDate, endDate } = week;
  const [totals, pendingCompletions, earningDays, otherSavings] = await Promise.all([
    listPeriodTotals(context, week, addDays(startDate, -7)),
    listPendingCompletions(context, week),
    context.runStatement(selectEarningDays, [familyId, startDate, endDate]),
    context.runStatement(selectOtherSavings, [
      familyId,
      getDayStartInstant(startDate, timeZone),
      getDayStartInstant(addDays(endDate, 1), timeZone),
    ]),
  ]);
  return listBoardMembers(context.members).map((member) => {
    const isOwnRow = ({ memberId }: { memberId: string }) => memberId === member.id;
    const ownTotals = totals.filter(isOwnRow);
    const weekTotal = ownTotals.find((total) => total.startDate === startDate);
    const ownPending = pendingCompletions.filter(isOwnRow);
    const ownDays = earningDays.filter(isOwnRow);
    return {
      member,
      coins: weekTotal?.coins ?? 0,
      previousWeekCoins: sumCoins(ownTotals.filter((total) => total !== weekTotal)),
      taskCount: (weekTotal?.taskCount ?? 0) + ownPending.length,
      pendingCount: ownPending.length,
      workDates: [...ownDays.filter(({ taskCount }) => taskCount > 0), ...ownPending].map(
        ({ workDate }) => workDate,
      ),
      savedCoins: [...ownDays, ...otherSavings.filter(isOwnRow)].reduce(
        (sum, row) => sum + row.savedCoins,
        0,
      ),
    };
  });
}

export async function buildRecap(context: FamilyContext, week: ReadableRange): Promise<Recap> {
  const activities = await listWeekActivities(context, week);
  return {
    ...week,
    isProvisional: activities.some(({ pendingCount }) => pendingCount > 0),
    highlights: assignHighlights(activities).map(({ member, highlight }) => ({
      memberId: member.id,
      ...highlight,
    })),
  };
}
