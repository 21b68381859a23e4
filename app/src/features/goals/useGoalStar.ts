import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';

import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';

export function useGoalStar(goal: Goal, memberId: string) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const unsyncedChoice = useUnsyncedInputs(
    goalEndpoints.setStarred,
    ({ params }) => params.id === memberId,
  ).at(-1);
  const isStarred = unsyncedChoice
    ? unsyncedChoice.body.goalId === goal.id
    : findGoalPart(goal, memberId)?.isStarred === true;

  function setStarred(shouldStar: boolean): void {
    queue.enqueue(
      goalEndpoints.setStarred,
      { params: { id: memberId }, body: { goalId: shouldStar ? goal.id : null } },
      { label: t('goals.queued.star', { title: goal.title }) },
    );
  }

  return { isStarred, setStarred };
}
