import { isActionableStatus, type Task } from '@kaurimi/core/api/tasks';
import { isPausedOn } from '@kaurimi/core/rules/pauses';

import { useMatchingTasks } from '@/features/tasks/localTask';
import { isAvailableTo } from '@/features/tasks/taskPermissions';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useStableTaskList } from '@/features/tasks/useStableTaskList';
import { useOverview } from '@/lib/session/useOverview';

export function isCompletedTask({ status }: Task): boolean {
  return status === 'done' || status === 'approved';
}

/** The viewer's own and open-to-all tasks of the current occurrence, completed ones included. */
export function useTodayTasks() {
  const { viewer, activePauses } = useOverview();
  const { tasks, today } = useCurrentTasks();
  const matchingTasks = useMatchingTasks(
    tasks,
    today,
    (task) => isAvailableTo(task, viewer.id) && (isActionableStatus(task.status) || isCompletedTask(task)),
  );
  const pause = activePauses.find((activePause) => isPausedOn([activePause], viewer.id, today));
  return { today, pause, tasks: useStableTaskList(tasks, matchingTasks, `${today}:${pause?.id}`) };
}
