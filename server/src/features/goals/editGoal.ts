import type { GoalChanges } from '@kaurimi/core/api/goals';
import { divideOverflow } from '@kaurimi/core/rules/goalOverflow';

import type { MemberWriteContext } from '../../context/types';
import { attachPhoto, expirePhoto } from '../photos/photoRetention';
import { assertMayReturnCoins, assertOwnerOrParent } from './guards';
import { getChipInCoins, postChipIn, returnToSavings } from './postings';
import { getGoal, updateGoalRow } from './queries';
import { setSharingMembers } from './sharing';
import type { GoalRow } from './tables';

function returnOverflow(context: MemberWriteContext, goal: GoalRow, target: number): void {
  const [chipInOverflow = 0, ...partOverflows] = divideOverflow(
    [getChipInCoins(goal), ...goal.parts.map((part) => part.coins)],
    target,
  );
  const returnedParts = goal.parts.map(({ memberId }, index) => ({
    memberId,
    coins: partOverflows[index] ?? 0,
  }));
  assertMayReturnCoins(context, returnedParts);
  returnToSavings(context, goal, returnedParts);
  postChipIn(context, goal, -chipInOverflow);
}

async function replacePhoto(
  context: MemberWriteContext,
  goal: GoalRow,
  photoId: string | null,
): Promise<void> {
  if (photoId === goal.photoId) return;
  if (photoId) await attachPhoto(context, photoId);
  if (goal.photoId) expirePhoto(context, goal.photoId);
}

export async function editGoal(
  context: MemberWriteContext,
  goal: GoalRow,
  { sharedWithIds, target = goal.target, ...changes }: GoalChanges,
): Promise<void> {
  assertOwnerOrParent(context, goal);
  if (changes.photoId !== undefined) await replacePhoto(context, goal, changes.photoId);
  if (sharedWithIds) await setSharingMembers(context, goal, sharedWithIds);
  // Read again, because a member who was just removed took their part out.
  if (target < goal.saved) returnOverflow(context, await getGoal(context, goal.id), target);
  await updateGoalRow(context, goal.id, { ...changes, target });
}
