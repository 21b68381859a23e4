import { type DepositSource, goalRefusals } from '@kaurimi/core/api/goals';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { countMissingCoins, findGoalPart } from '@kaurimi/core/rules/goals';

import type { MemberWriteContext } from '../../context/types';
import { getSpendingSaver } from './guards';
import { getChipInCoins, postChipIn, postMove, returnToSavings } from './postings';
import { notifyOtherSavers } from './reachedState';
import type { GoalRow } from './tables';

function assertWithinTarget(goal: GoalRow, coins: number): void {
  const missingCoins = countMissingCoins(goal);
  if (missingCoins === 0) throw new RefusalError(goalRefusals.alreadyFull, { title: goal.title });
  if (coins > missingCoins) throw new RefusalError(goalRefusals.overTarget, { count: missingCoins });
}

/** Locked savings may fill a goal: the coins stay locked there, and redeeming them takes the PIN. */
export function depositCoins(
  context: MemberWriteContext,
  goal: GoalRow,
  { memberId, coins, from }: { memberId?: string; coins: number; from: DepositSource },
): void {
  const saver = getSpendingSaver(context, goal, memberId);
  assertWithinTarget(goal, coins);
  postMove(context, goal, { memberId: saver.id, bucket: from, coins });
}

export function withdrawCoins(
  context: MemberWriteContext,
  goal: GoalRow,
  { memberId, coins }: { memberId?: string; coins: number },
): void {
  const saver = getSpendingSaver(context, goal, memberId);
  if (saver.savingsLocked) throw new RefusalError(refusals.savingsLocked);
  const available = findGoalPart(goal, saver.id)?.coins ?? 0;
  if (coins > available) throw new RefusalError(refusals.insufficientBalance, { required: coins, available });
  returnToSavings(context, goal, [{ memberId: saver.id, coins }]);
}

export function addChipIn(context: MemberWriteContext, goal: GoalRow, coins: number): void {
  assertWithinTarget(goal, coins);
  postChipIn(context, goal, coins, context.viewer.name);
  notifyOtherSavers(context, goal, {
    messageKey: 'goals.notifications.chippedIn',
    messageParams: { count: coins },
  });
}

export function cancelChipIn(context: MemberWriteContext, goal: GoalRow): void {
  const coins = getChipInCoins(goal);
  if (coins === 0) return;
  postChipIn(context, goal, -coins, context.viewer.name);
  notifyOtherSavers(context, goal, { messageKey: 'goals.notifications.chipInCancelled' });
}
