import { goalEndpoints } from '@kaurimi/core/api/goals';

import type { QueuedAction } from '@/lib/queue/actionQueue';
import { getUnsyncedInput, useQueuedActions } from '@/lib/queue/useActionQueue';

const { create, update, deposit, withdraw, close, leave, redeem, setStarred } = goalEndpoints;

function sumQueuedCoins(
  actions: QueuedAction[],
  endpoint: typeof deposit | typeof withdraw,
  goalId: string,
): number {
  return actions.reduce((sum, action) => {
    const input = getUnsyncedInput(action, endpoint);
    return input?.params.id === goalId ? sum + input.body.coins : sum;
  }, 0);
}

/** Summarizes the queued actions on one goal. The caller re-renders only when that summary changes. */
export function useUnsyncedGoalState(goalId: string) {
  return useQueuedActions((actions) => {
    const isQueued = (endpoint: typeof update | typeof close | typeof leave | typeof redeem) =>
      actions.some((action) => getUnsyncedInput(action, endpoint)?.params.id === goalId);
    const depositedCoins = sumQueuedCoins(actions, deposit, goalId);
    const withdrawnCoins = sumQueuedCoins(actions, withdraw, goalId);
    const isCreating = actions.some((action) => getUnsyncedInput(action, create)?.body.id === goalId);
    const isClosing = isQueued(close) || isQueued(leave);
    const isRedeeming = isQueued(redeem);
    const isEditing =
      isQueued(update) ||
      actions.some((action) => getUnsyncedInput(action, setStarred)?.body.goalId === goalId);
    return {
      /** Deposits minus withdrawals. */
      coinChange: depositedCoins - withdrawnCoins,
      isCreating,
      isClosing,
      isRedeeming,
      hasChanges: isCreating || isClosing || isRedeeming || isEditing || depositedCoins + withdrawnCoins > 0,
    };
  });
}
