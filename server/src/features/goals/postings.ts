import type { DepositSource } from '@kaurimi/core/api/goals';
import { v7 as createId } from 'uuid';

import type { FamilyWriteContext } from '../../context/types';
import { type LedgerEntry, postEntries } from '../../ledger/postEntries';
import type { GoalPartRow, GoalRow } from './tables';

interface GoalMove {
  memberId: string;
  bucket: DepositSource;
  /** Positive from `bucket` into the goal, negative from the goal into `bucket`. */
  coins: number;
}

export function getChipInCoins(goal: GoalRow): number {
  return goal.parts.reduce((sum, part) => sum + part.chipInCoins, 0);
}

export function buildGoalEntry(goal: GoalRow, fields: Omit<LedgerEntry, 'bucket'>): LedgerEntry {
  return { bucket: 'goal', goalId: goal.id, note: goal.title, ...fields };
}

export function buildMoveEntries(goal: GoalRow, { memberId, bucket, coins }: GoalMove): LedgerEntry[] {
  return [
    { memberId, kind: 'transfer', bucket, coins: -coins, note: goal.title },
    buildGoalEntry(goal, { memberId, kind: 'transfer', coins }),
  ];
}

export function postMove(context: FamilyWriteContext, goal: GoalRow, move: GoalMove): void {
  postEntries(context, { type: 'goalMove', id: goal.id, key: createId() }, buildMoveEntries(goal, move));
}

/** A member's coins never leave a goal for spendable, so a goal is no way around the savings lock. */
export function returnToSavings(
  context: FamilyWriteContext,
  goal: GoalRow,
  returnedParts: Pick<GoalPartRow, 'memberId' | 'coins'>[],
): void {
  for (const { memberId, coins } of returnedParts) {
    postMove(context, goal, { memberId, bucket: 'savings', coins: -coins });
  }
}

/** Positive `coins` are created in the goal. Negative `coins` are cancelled, and nobody receives them. */
export function postChipIn(
  context: FamilyWriteContext,
  goal: GoalRow,
  coins: number,
  parentName: string | null = null,
): void {
  postEntries(context, { type: 'goalChipIn', id: goal.id, key: createId(), isReversal: coins < 0 }, [
    buildGoalEntry(goal, {
      memberId: goal.memberId,
      kind: 'gift',
      coins,
      isChipIn: true,
      counterpartyName: parentName,
    }),
  ]);
}
