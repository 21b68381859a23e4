import { goalRefusals } from '@kaurimi/core/api/goals';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { findGoalPart } from '@kaurimi/core/rules/goals';

import { getMember, requireFound } from '../../context/guards';
import type { FamilyWriteContext, MemberWriteContext } from '../../context/types';
import { notifyMembers } from '../notifications/notifyMembers';
import { assertMayReturnCoins } from './guards';
import { returnToSavings } from './postings';
import { removeStars } from './preferences';
import type { GoalPartRow, GoalRow } from './tables';

export async function addParts(
  context: MemberWriteContext,
  goal: Pick<GoalRow, 'id' | 'title'>,
  memberIds: string[],
): Promise<void> {
  const members = [...new Set(memberIds)].map((memberId) => getMember(context, memberId));
  if (members.length === 0) return;
  await context.db
    .insertInto('goalParts')
    .values(members.map((member) => ({ goalId: goal.id, memberId: member.id })))
    .execute();
  const recipients = members.filter((member) => member !== context.viewer);
  notifyMembers(context, recipients, {
    topic: 'goals',
    messageKey: 'goals.notifications.added',
    messageParams: { name: context.viewer.name, title: goal.title },
    deduplicationKey: `goalAdded:${goal.id}`,
  });
}

export async function removePart(
  context: FamilyWriteContext,
  goal: GoalRow,
  part: GoalPartRow,
): Promise<void> {
  returnToSavings(context, goal, [part]);
  await removeStars(context, goal, [part]);
  await context.db
    .deleteFrom('goalParts')
    .where('goalId', '=', goal.id)
    .where('memberId', '=', part.memberId)
    .execute();
}

export async function setSharingMembers(
  context: MemberWriteContext,
  goal: GoalRow,
  sharedWithIds: string[],
): Promise<void> {
  const memberIds = [goal.memberId, ...sharedWithIds];
  const removedParts = goal.parts.filter((part) => !memberIds.includes(part.memberId));
  const addedMemberIds = sharedWithIds.filter((memberId) => !findGoalPart(goal, memberId));
  assertMayReturnCoins(context, removedParts);
  for (const part of removedParts) await removePart(context, goal, part);
  await addParts(context, goal, addedMemberIds);
}

export async function leaveGoal(context: MemberWriteContext, goal: GoalRow): Promise<void> {
  if (goal.memberId === context.viewer.id) throw new RefusalError(goalRefusals.ownerCannotLeave);
  const part = requireFound(findGoalPart(goal, context.viewer.id));
  assertMayReturnCoins(context, [part]);
  await removePart(context, goal, part);
}
