import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';

import { CelebrationSheet } from './CelebrationSheet';

/** Celebrates each of `goals` once, when it is reached and the viewer has a part in it. */
export function GoalCelebration({ goals }: { goals: Goal[] }) {
  const { t } = useLocale();
  const viewer = useViewer();
  const queue = useActionQueue();
  const isFocused = useIsFocused();
  const unsyncedMarks = useUnsyncedInputs(goalEndpoints.markCelebrated);
  // Keeps the sheet closed even if its `markCelebrated` action fails.
  const [dismissedGoals, setDismissedGoals] = useState<Goal[]>([]);

  function needsCelebration(goal: Goal): boolean {
    const isDismissed =
      unsyncedMarks.some(({ params }) => params.id === goal.id) ||
      dismissedGoals.some(({ id, target }) => id === goal.id && target === goal.target);
    return goal.status === 'reached' && findGoalPart(goal, viewer.id)?.isCelebrated === false && !isDismissed;
  }

  function dismissCelebration(goal: Goal): void {
    setDismissedGoals([...dismissedGoals, goal]);
    const label = t('goals.queued.celebrate', { title: goal.title });
    queue.enqueue(goalEndpoints.markCelebrated, { params: { id: goal.id } }, { label });
  }

  const reachedGoal = goals.find(needsCelebration);
  if (!isFocused || !reachedGoal) return null;
  return (
    <CelebrationSheet
      key={reachedGoal.id}
      goal={reachedGoal}
      saver={viewer}
      onClose={() => dismissCelebration(reachedGoal)}
    />
  );
}
