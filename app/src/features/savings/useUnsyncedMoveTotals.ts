import { savingsEndpoints } from '@kaurimi/core/api/savings';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

export const MOVE_DIRECTIONS = ['deposit', 'withdraw'] as const;
export type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

function sumCoins(inputs: { body: { coins: number } }[]): number {
  return inputs.reduce((total, { body }) => total + body.coins, 0);
}

/** Returns the coins in the viewer's queued savings moves, by direction. */
export function useUnsyncedMoveTotals(): Record<MoveDirection, number> {
  const deposits = useUnsyncedInputs(savingsEndpoints.deposit);
  const withdrawals = useUnsyncedInputs(savingsEndpoints.withdraw);
  return { deposit: sumCoins(deposits), withdraw: sumCoins(withdrawals) };
}
