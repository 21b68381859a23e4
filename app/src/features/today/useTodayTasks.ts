import { isPausedOn } from '@kaurimi/core/rules/pauses';

import { useMatchingTasks } from '@/features/tasks/localTask';
import { isCurrentTaskOf } from '@/features/tasks/taskPermissions';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useStableTaskList } from '@/features/tasks/useStableTaskList';
import { useOverview } from '@/lib/session/useOverview';

export function useTodayTasks() {
  const { viewer, activePauses } = useOverview();
  const { tasks, today } = useCurrentTasks();
  const matchingTasks = useMatchingTasks(tasks, today, (task) => isCurrentTaskOf(task, viewer.id));
  const pause = activePauses.find((activePause) => isPausedOn([activePause], viewer.id, today));
  return { today, pause, tasks: useStableTaskList(tasks, matchingTasks, `${today}:${pause?.id}`) };
}
