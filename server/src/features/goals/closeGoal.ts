import type { FamilyWriteContext, MemberWriteContext } from '../../context/types';
import { expirePhoto } from '../photos/photoRetention';
import { assertMayReturnCoins, assertOwnerOrParent } from './guards';
import { getChipInCoins, postChipIn, returnToSavings } from './postings';
import { removeStars } from './preferences';
import { updateGoalRow } from './queries';
import { notifyOtherSavers } from './reachedState';
import type { GoalRow } from './tables';

/** Returns each part to its member's savings and cancels the chip-in. */
export async function closeGoal(context: FamilyWriteContext, goal: GoalRow): Promise<void> {
  returnToSavings(context, goal, goal.parts);
  postChipIn(context, goal, -getChipInCoins(goal));
  await removeStars(context, goal, goal.parts);
  if (goal.photoId) expirePhoto(context, goal.photoId);
  await updateGoalRow(context, goal.id, { closedAt: context.nowIso, reachedAt: null, photoId: null });
}

export async function closeGoalAsViewer(context: MemberWriteContext, goal: GoalRow): Promise<void> {
  assertOwnerOrParent(context, goal);
  assertMayReturnCoins(context, goal.parts);
  await closeGoal(context, goal);
  notifyOtherSavers(context, goal, { messageKey: 'goals.notifications.closed' });
}
