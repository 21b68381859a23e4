import { DEFAULT_GOAL_ICON, type Goal, goalEndpoints, type NewGoal } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';
import { useMemo } from 'react';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

function buildUnsyncedGoal(id: string, input: NewGoal, viewerId: string): Goal {
  const ownerId = input.memberId ?? viewerId;
  return {
    id,
    memberId: ownerId,
    title: input.title,
    icon: input.icon ?? DEFAULT_GOAL_ICON,
    photoUrl: null,
    target: input.target,
    targetDate: input.targetDate ?? null,
    saved: 0,
    chipInCoins: 0,
    parts: [ownerId, ...(input.sharedWithIds ?? [])].map((memberId) => ({
      memberId,
      coins: 0,
      isStarred: memberId === ownerId && input.isStarred === true,
      sortIndex: null,
      isCelebrated: false,
    })),
    status: 'active',
    redemptionRequestId: null,
    createdAt: new Date().toISOString(),
    reachedAt: null,
    redeemedAt: null,
  };
}

/** Lists the open goals that the viewer may see, including those created on this device and not yet synced. */
export function useOpenGoals(): Goal[] {
  const { goals, viewer } = useOverview();
  const creations = useUnsyncedInputs(goalEndpoints.create);
  return useMemo(() => {
    const unsyncedGoals = creations.flatMap(({ body }) =>
      body.id && !goals.some(({ id }) => id === body.id) ? [buildUnsyncedGoal(body.id, body, viewer.id)] : [],
    );
    return [...goals, ...unsyncedGoals];
  }, [creations, goals, viewer.id]);
}

/** Lists a member's open goals in their chosen order. A null `memberId` lists all, grouped by owner. */
export function useOrderedGoals(memberId: string | null): Goal[] {
  const goals = useOpenGoals();
  const { profiles } = useOverview();
  const unsyncedOrder = useUnsyncedInputs(goalEndpoints.setOrder, ({ params }) => params.id === memberId).at(
    -1,
  );
  if (memberId === null) return profiles.flatMap(({ id }) => goals.filter((goal) => goal.memberId === id));

  const getSortIndex = (goal: Goal): number => {
    if (unsyncedOrder?.body.goalIds.includes(goal.id)) return unsyncedOrder.body.goalIds.indexOf(goal.id);
    return findGoalPart(goal, memberId)?.sortIndex ?? Number.MAX_SAFE_INTEGER;
  };
  return goals
    .filter((goal) => findGoalPart(goal, memberId))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
}
