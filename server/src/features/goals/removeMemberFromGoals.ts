import { findGoalPart } from '@kaurimi/core/rules/goals';

import { requireFound } from '../../context/guards';
import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { closeGoal } from './closeGoal';
import { getChipInCoins, postChipIn } from './postings';
import { listOpenGoals, updateGoalRow } from './queries';
import { refreshGoal } from './reachedState';
import { removePart } from './sharing';
import type { GoalRow } from './tables';

async function cancelRedemption(context: FamilyWriteContext, goal: GoalRow): Promise<void> {
  if (goal.redemptionRequestId === null) return;
  await context.db
    .updateTable('requests')
    .set({ status: 'cancelled', decidedAt: context.nowIso })
    .where('id', '=', goal.redemptionRequestId)
    .where('status', '=', 'pending')
    .execute();
  await updateGoalRow(context, goal.id, { redemptionRequestId: null });
}

/** The chip-in stays in the goal, so it moves to the new owner's ledger. */
async function transferOwnership(
  context: FamilyWriteContext,
  goal: GoalRow,
  memberId: string,
): Promise<void> {
  postChipIn(context, goal, -getChipInCoins(goal));
  postChipIn(context, { ...goal, memberId }, getChipInCoins(goal));
  await updateGoalRow(context, goal.id, { memberId });
}

/** Returns all of a member's goal coins to their savings. Shared goals continue for the other members. */
export async function removeMemberFromGoals(context: FamilyWriteContext, member: MemberRow): Promise<void> {
  for (const goal of await listOpenGoals(context, member.id)) {
    // Another member's request counts on the part that is about to leave.
    await cancelRedemption(context, goal);
    const remainingPart = goal.parts.find((part) => part.memberId !== member.id);
    if (!remainingPart) {
      await closeGoal(context, goal);
      continue;
    }
    if (goal.memberId === member.id) await transferOwnership(context, goal, remainingPart.memberId);
    await removePart(context, goal, requireFound(findGoalPart(goal, member.id)));
    await refreshGoal(context, goal.id);
  }
}
