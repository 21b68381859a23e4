import { canManageGoal } from '@kaurimi/core/rules/goals';
import { useState } from 'react';

import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { GoalForm } from '../components/GoalForm';
import { GoalUnavailable } from '../components/GoalUnavailable';
import { useOpenGoals } from '../useGoals';

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const { goalId, memberId } = route.params ?? {};
  const { members, viewer } = useOverview();
  const openGoals = useOpenGoals();
  // Fixed at mount, so that typed text stays on screen if another device closes the goal.
  const [goal] = useState(() => openGoals.find(({ id }) => id === goalId));

  if (goalId === undefined) {
    const owner = members.find(({ id }) => id === memberId) ?? members.find(({ role }) => role === 'child');
    return <GoalForm ownerId={(owner ?? viewer).id} />;
  }
  if (!goal || !canManageGoal(goal, viewer)) return <GoalUnavailable />;
  return <GoalForm goal={goal} ownerId={goal.memberId} />;
}
