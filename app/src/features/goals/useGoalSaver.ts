import type { Goal } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';
import { useState } from 'react';

import { useOverview } from '@/lib/session/useOverview';

/** Chooses whose part the Goal screen acts on. Only a parent on a shared goal has several `savers`. */
export function useGoalSaver(goal: Goal) {
  const { members, viewer } = useOverview();
  const [selectedId, selectSaver] = useState(viewer.id);
  const savers = members.filter(({ id }) => findGoalPart(goal, id));
  const saver = savers.find(({ id }) => id === selectedId) ?? savers.find(({ id }) => id === goal.memberId);
  return { saver: saver ?? viewer, savers, selectSaver };
}
