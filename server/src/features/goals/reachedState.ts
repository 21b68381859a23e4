import { findGoalPart } from '@kaurimi/core/rules/goals';

import { getMember, listParents } from '../../context/guards';
import type { FamilyState, FamilyWriteContext, MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { type NewNotification, notifyMembers } from '../notifications/notifyMembers';
import { getGoal, updateGoalRow } from './queries';
import type { GoalRow } from './tables';

export function listSavers(state: FamilyState, goal: GoalRow): MemberRow[] {
  return state.members.filter((member) => findGoalPart(goal, member.id));
}

/** Tells the goal's other members what the viewer did. The message also receives `name` and `title`. */
export function notifyOtherSavers(
  context: MemberWriteContext,
  goal: GoalRow,
  { messageKey, messageParams }: Pick<NewNotification, 'messageKey' | 'messageParams'>,
): void {
  const recipients = listSavers(context, goal).filter((saver) => saver !== context.viewer);
  notifyMembers(context, recipients, {
    topic: 'goals',
    messageKey,
    messageParams: { ...messageParams, name: context.viewer.name, title: goal.title },
  });
}

function notifyGoalReached(context: FamilyWriteContext, goal: GoalRow): void {
  const savers = listSavers(context, goal);
  const otherParents = listParents(context).filter((parent) => !savers.includes(parent));
  // Taking a coin out and putting it back notifies nobody a second time.
  const deduplicationKey = `goalReached:${goal.id}:${goal.target}`;
  notifyMembers(context, savers, {
    topic: 'goals',
    messageKey: 'goals.notifications.reached',
    messageParams: { title: goal.title },
    deduplicationKey,
  });
  notifyMembers(context, otherParents, {
    topic: 'goals',
    messageKey: savers.length > 1 ? 'goals.notifications.reachedTogether' : 'goals.notifications.reachedBy',
    messageParams: { title: goal.title, name: getMember(context, goal.memberId).name },
    deduplicationKey,
  });
}

/** Call after `saved` or `target` changed, with their new values in `goal`. */
export async function updateReachedState(context: FamilyWriteContext, goal: GoalRow): Promise<GoalRow> {
  const isReached = goal.saved === goal.target;
  const wasReached = goal.reachedAt !== null;
  if (isReached === wasReached) return goal;

  const reachedAt = isReached ? context.nowIso : null;
  await updateGoalRow(context, goal.id, { reachedAt });
  if (isReached) notifyGoalReached(context, goal);
  return { ...goal, reachedAt };
}

/** Reads a goal again after a change, and updates its reached state. */
export async function refreshGoal(context: FamilyWriteContext, goalId: string): Promise<GoalRow> {
  return updateReachedState(context, await getGoal(context, goalId));
}

export async function markCelebrated(context: MemberWriteContext, goal: GoalRow): Promise<void> {
  if (goal.reachedAt === null) return;
  await context.db
    .updateTable('goalParts')
    .set({ celebratedTarget: goal.target })
    .where('goalId', '=', goal.id)
    .where('memberId', '=', context.viewer.id)
    .where('celebratedTarget', '<', goal.target)
    .execute();
}
