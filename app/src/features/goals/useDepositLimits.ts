import { type DepositSource, goalEndpoints } from '@kaurimi/core/api/goals';
import { countMissingCoins } from '@kaurimi/core/rules/goals';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

import type { GoalSaverProps } from './types';
import { useUnsyncedGoalState } from './useUnsyncedGoalState';

/** Queued deposits count as spent, so that the same coins cannot be deposited twice while offline. */
export function useDepositLimits({ goal, saver }: GoalSaverProps) {
  const { coinChange } = useUnsyncedGoalState(goal.id);
  const deposits = useUnsyncedInputs(goalEndpoints.deposit, ({ body }) => body.memberId === saver.id);

  function countAvailableCoins(source: DepositSource): number {
    const queuedCoins = deposits
      .filter(({ body }) => body.from === source)
      .reduce((sum, { body }) => sum + body.coins, 0);
    return Math.max(0, saver[source] - queuedCoins);
  }

  const availableCoins = {
    spendable: countAvailableCoins('spendable'),
    savings: countAvailableCoins('savings'),
  };
  const hasOnlySavings = availableCoins.spendable === 0 && availableCoins.savings > 0;
  const defaultSource: DepositSource = hasOnlySavings ? 'savings' : 'spendable';
  const missingCoins = countMissingCoins({ target: goal.target, saved: goal.saved + coinChange });
  return { availableCoins, defaultSource, missingCoins };
}

export type DepositLimits = ReturnType<typeof useDepositLimits>;
