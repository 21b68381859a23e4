import {
  DEFAULT_GOAL_ICON,
  type Goal,
  type GoalChanges,
  goalEndpoints,
  type NewGoal,
} from '@kaurimi/core/api/goals';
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

/** A target that would move coins or change the status is left for the server to confirm. */
function applyUnsyncedChanges(goal: Goal, changes: GoalChanges): Goal {
  const {
    title = goal.title,
    icon = goal.icon,
    targetDate = goal.targetDate,
    target = goal.target,
  } = changes;
  const staysActive = goal.status === 'active' && target > goal.saved;
  return { ...goal, title, icon, targetDate, target: staysActive ? target : goal.target };
}

/** Lists the open goals that the viewer may see, with the creations and edits that this device has queued. */
export function useOpenGoals(): Goal[] {
  const { goals, viewer } = useOverview();
  const creations = useUnsyncedInputs(goalEndpoints.create);
  const updates = useUnsyncedInputs(goalEndpoints.update);
  return useMemo(() => {
    const unsyncedGoals = creations.flatMap(({ body }) =>
      body.id && !goals.some(({ id }) => id === body.id) ? [buildUnsyncedGoal(body.id, body, viewer.id)] : [],
    );
    return [...goals, ...unsyncedGoals].map((goal) =>
      updates
        .filter(({ params }) => params.id === goal.id)
        .map(({ body }) => body)
        .reduce(applyUnsyncedChanges, goal),
    );
  }, [creations, updates, goals, viewer.id]);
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
