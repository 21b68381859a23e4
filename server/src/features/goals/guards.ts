import { goalRefusals } from '@kaurimi/core/api/goals';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { canManageGoal, findGoalPart } from '@kaurimi/core/rules/goals';
import { canSpendCoinsOf } from '@kaurimi/core/rules/members';

import { getMember, getVisibleMember, requireFound } from '../../context/guards';
import type { MemberContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { getGoal } from './queries';
import type { GoalPartRow, GoalRow } from './tables';

/** Refuses with `not_found` unless the viewer has a part in the goal or has parent rights. */
export async function getVisibleGoal(context: MemberContext, goalId: string): Promise<GoalRow> {
  const goal = await getGoal(context, goalId);
  if (!context.viewer.hasParentRights) requireFound(findGoalPart(goal, context.viewer.id));
  return goal;
}

export function assertOpen({ closedAt, title }: GoalRow): void {
  if (closedAt !== null) throw new RefusalError(goalRefusals.closed, { title });
}

export function assertNotFrozen({ redemptionRequestId, title }: GoalRow): void {
  if (redemptionRequestId !== null) throw new RefusalError(goalRefusals.frozen, { title });
}

/** Returns a visible goal whose coins may move: it is neither closed nor waiting for a redemption. */
export async function getMutableGoal(context: MemberContext, goalId: string): Promise<GoalRow> {
  const goal = await getVisibleGoal(context, goalId);
  assertOpen(goal);
  assertNotFrozen(goal);
  return goal;
}

export function assertOwnerOrParent({ viewer }: MemberContext, goal: GoalRow): void {
  if (!canManageGoal(goal, viewer)) throw new RefusalError(goalRefusals.ownerRequired);
}

/** Returns the member whose part a call acts on. Only parents may act for another member. */
export function getSaver(context: MemberContext, goal: GoalRow, memberId: string | undefined): MemberRow {
  const defaultMemberId = findGoalPart(goal, context.viewer.id) ? context.viewer.id : goal.memberId;
  const saver = getVisibleMember(context, memberId ?? defaultMemberId);
  requireFound(findGoalPart(goal, saver.id));
  return saver;
}

/** Like `getSaver`, for a call that moves or spends the saver's coins. */
export function getSpendingSaver(
  context: MemberContext,
  goal: GoalRow,
  memberId: string | undefined,
): MemberRow {
  const saver = getSaver(context, goal, memberId);
  if (!canSpendCoinsOf(context.viewer, saver)) throw new RefusalError(refusals.forbidden);
  return saver;
}

/** Only a parent's edit or closing may return coins to a member whose savings are locked. */
export function assertMayReturnCoins(
  context: MemberContext,
  returnedParts: Pick<GoalPartRow, 'memberId' | 'coins'>[],
): void {
  const hasLockedCoins = returnedParts.some(
    ({ memberId, coins }) => coins > 0 && getMember(context, memberId).savingsLocked,
  );
  if (hasLockedCoins && !context.viewer.hasParentRights) throw new RefusalError(refusals.savingsLocked);
}
