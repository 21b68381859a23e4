import type { SavingPace } from '@kaurimi/core/api/goals';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { type DailyCoins, calculateWeeklyPace, PACE_WINDOW_DAYS } from '@kaurimi/core/rules/goalPace';
import { getDayStartInstant, getLocalDate } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext } from '../../context/types';
import { buildFamilyFilter } from '../../db/familyFilter';
import type { MemberRow } from '../../db/tables';
import { listAllowances } from '../allowances/queries';
import type { GoalRow } from './tables';

/** Lists the goal's transfers and the saver's auto-saved rewards in the pace window. */
async function listRecentRows(context: FamilyContext, goal: GoalRow, saver: MemberRow) {
  const { id: familyId, timeZone } = context.family;
  const windowStart = getDayStartInstant(addDays(context.today, -PACE_WINDOW_DAYS), timeZone);
  const rows = await context.db
    .selectFrom('transactions')
    .select(['memberId', 'kind', 'bucket', 'causeType', 'coins', 'createdAt'])
    .where(buildFamilyFilter(familyId))
    .where('createdAt', '>=', windowStart.toISOString())
    .where((eb) =>
      eb.or([
        eb.and({ causeType: 'goalMove', causeId: goal.id }),
        eb.and({ causeType: 'goalAutoSave', goalId: goal.id }),
        eb.and({ kind: 'autosave', memberId: saver.id }).and('causeType', '<>', 'allowance'),
      ]),
    )
    .execute();
  return rows.map((row) => ({ ...row, date: getLocalDate(row.createdAt, timeZone) }));
}

export async function getSavingPace(
  context: FamilyContext,
  goal: GoalRow,
  saver: MemberRow,
): Promise<SavingPace> {
  const { timeZone } = context.family;
  const [rows, allowances] = await Promise.all([
    listRecentRows(context, goal, saver),
    listAllowances(context),
  ]);
  const ownMoves = rows.filter((row) => row.memberId === saver.id && row.causeType === 'goalMove');
  const spendableMoves = ownMoves.filter((row) => row.bucket === 'spendable');
  const savingsMoves = ownMoves.filter((row) => row.bucket === 'savings');
  const otherMembersMoves = rows.filter((row) => row.memberId !== saver.id && row.bucket === 'goal');
  const autoSaves = rows.filter((row) => row.kind === 'autosave');

  // What goes in on a goal's first day is its opening balance, which will not repeat every week.
  const goalStartDate = addDays(getLocalDate(goal.createdAt, timeZone), 1);
  const calculatePace = (amounts: DailyCoins[], startDate: CalendarDate) =>
    calculateWeeklyPace(amounts, startDate, context.today);
  return {
    // A deposit is a negative row on its source bucket.
    weeklyFromSpendable: -calculatePace(spendableMoves, goalStartDate),
    weeklyFromSavings: -calculatePace(savingsMoves, goalStartDate),
    weeklyFromOtherMembers: calculatePace(otherMembersMoves, goalStartDate),
    weeklyAutoSaved: calculatePace(autoSaves, getLocalDate(saver.createdAt, timeZone)),
    allowance: allowances.find(({ memberId, paused }) => memberId === saver.id && !paused) ?? null,
  };
}
