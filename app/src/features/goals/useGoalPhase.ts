import type { Goal } from '@kaurimi/core/api/goals';

import { useUnsyncedGoalState } from './useUnsyncedGoalState';

/** Returns the state of an open goal, queued actions included. Its coins can move only in the first two. */
export function useGoalPhase(goal: Goal): 'saving' | 'reached' | 'redeeming' | 'closing' {
  const { isClosing, isRedeeming } = useUnsyncedGoalState(goal.id);
  if (isClosing) return 'closing';
  if (isRedeeming || goal.redemptionRequestId !== null) return 'redeeming';
  return goal.status === 'reached' ? 'reached' : 'saving';
}
