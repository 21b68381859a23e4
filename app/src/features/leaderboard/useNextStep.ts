import { type Task, taskEndpoints } from '@kaurimi/core/api/tasks';
import type { LeaderboardView } from '@kaurimi/core/rules/leaderboardViews';
import {
  getPersonalTarget,
  getPlaceTarget,
  type NextTarget,
  selectTaskForGap,
} from '@kaurimi/core/rules/nextStep';

import { useIsPremium } from '@/features/plan/useIsPremium';
import { canComplete } from '@/features/tasks/taskPermissions';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';

import type { PeriodSelection } from './periodParams';
import { useLeaderboard, usePersonalBests } from './useBoardQueries';

export interface NextStep {
  target: NextTarget;
  task: Task;
}

/** Returns null while loading, and for a viewer who is not on the board. */
function useNextTarget(view: LeaderboardView, selection: PeriodSelection): NextTarget | null {
  const viewer = useViewer();
  const standings = useLeaderboard(selection).data?.rows ?? [];
  const personalBests = usePersonalBests({ enabled: view === 'personalBest' }).data?.rows ?? [];
  if (view === 'personalBest') {
    const progress = personalBests.find(({ memberId }) => memberId === viewer.id);
    return progress ? getPersonalTarget(progress) : null;
  }
  const standing = standings.find(({ memberId }) => memberId === viewer.id);
  if (!standing) return null;
  return view === 'coins' ? getPlaceTarget(standings, standing) : { type: 'keepGoing', gap: 0 };
}

/** Picks, from the viewer's open tasks, the one that best moves them up in `view`. */
export function useNextStep(view: LeaderboardView, selection: PeriodSelection): NextStep | null {
  const viewer = useViewer();
  const { tasks } = useCurrentTasks();
  const isPremium = useIsPremium();
  const target = useNextTarget(view, selection);
  const queuedTaskIds = useUnsyncedInputs(taskEndpoints.complete).map(({ params }) => params.id);
  if (!isPremium || !target) return null;

  const openTasks = tasks.filter((task) => canComplete(task, viewer.id) && !queuedTaskIds.includes(task.id));
  // A task that is open to all does not count for follow-through.
  const candidates =
    view === 'followThrough' ? openTasks.filter(({ assigneeId }) => assigneeId !== null) : openTasks;
  const task = selectTaskForGap(candidates, target.gap);
  return task ? { target, task } : null;
}
