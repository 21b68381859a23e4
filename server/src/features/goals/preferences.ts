import { sql } from 'kysely';

import type { FamilyWriteContext, MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { updateMember } from '../members/updateMember';
import { assertOpen, getSaver, getVisibleGoal } from './guards';
import type { GoalPartRow, GoalRow } from './tables';

export async function setStarredGoal(
  context: MemberWriteContext,
  member: MemberRow,
  goalId: string | null,
): Promise<void> {
  if (goalId === null) return updateMember(context, member, { starredGoalId: null });
  const goal = await getVisibleGoal(context, goalId);
  assertOpen(goal);
  await updateMember(context, getSaver(context, goal, member.id), { starredGoalId: goal.id });
}

/** Stops auto-saved coins from moving into `goal` for the members of `parts`. */
export async function removeStars(
  context: FamilyWriteContext,
  goal: GoalRow,
  parts: GoalPartRow[],
): Promise<void> {
  for (const member of context.allMembers) {
    if (member.starredGoalId === goal.id && parts.some((part) => part.memberId === member.id)) {
      await updateMember(context, member, { starredGoalId: null });
    }
  }
}

export async function setGoalOrder(
  context: FamilyWriteContext,
  member: MemberRow,
  goalIds: string[],
): Promise<void> {
  await context.db
    .updateTable('goalParts')
    .set({ sortIndex: sql`array_position(${goalIds}::uuid[], goal_id) - 1` })
    .where('memberId', '=', member.id)
    .where('goalId', 'in', goalIds)
    .execute();
}
