import { countMissingCoins, findGoalPart } from '@kaurimi/core/rules/goals';

import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { getRemainingCapacity, type LedgerCause, postEntries } from '../../ledger/postEntries';
import { assertNotFrozen } from './guards';
import { buildMoveEntries } from './postings';
import { getGoal } from './queries';
import { updateReachedState } from './reachedState';
import type { GoalRow } from './tables';

/** Negative `coins` reverse the move of the same `paymentCause`. */
async function postAutoSaveMove(
  context: FamilyWriteContext,
  paymentCause: LedgerCause,
  { goal, memberId, coins }: { goal: GoalRow; memberId: string; coins: number },
): Promise<void> {
  postEntries(
    context,
    { ...paymentCause, type: 'goalAutoSave', isReversal: coins < 0 },
    buildMoveEntries(goal, { memberId, bucket: 'savings', coins }),
  );
  await updateReachedState(context, { ...goal, saved: goal.saved + coins });
}

/** Moves a payment's saved part on into the member's starred goal, until it is full. Runs no query without one. */
export async function moveAutoSaveToGoal(
  context: FamilyWriteContext,
  paymentCause: LedgerCause,
  member: MemberRow,
  autoSavedCoins: number,
): Promise<void> {
  if (member.starredGoalId === null || autoSavedCoins === 0) return;
  const goal = await getGoal(context, member.starredGoalId);
  const coins = Math.min(autoSavedCoins, countMissingCoins(goal), getRemainingCapacity(member, 'goal'));
  await postAutoSaveMove(context, paymentCause, { goal, memberId: member.id, coins });
}

/** Returns to savings what `moveAutoSaveToGoal` moved for a payment, so that the payment can be reversed. */
export async function reverseAutoSaveMove(
  context: FamilyWriteContext,
  paymentCause: LedgerCause,
): Promise<void> {
  const move = await context.db
    .selectFrom('transactions')
    .select(['memberId', 'goalId', 'coins'])
    .where('causeId', '=', paymentCause.id)
    .where('causeType', '=', 'goalAutoSave')
    .where('causeKey', '=', paymentCause.key)
    .where('isReversal', '=', false)
    .where('bucket', '=', 'goal')
    .executeTakeFirst();
  if (!move?.goalId) return;

  const goal = await getGoal(context, move.goalId);
  // Coins that were taken out since then are already back in savings.
  const coins = Math.min(move.coins, findGoalPart(goal, move.memberId)?.coins ?? 0);
  if (coins === 0) return;
  assertNotFrozen(goal);
  await postAutoSaveMove(context, paymentCause, { goal, memberId: move.memberId, coins: -coins });
}
