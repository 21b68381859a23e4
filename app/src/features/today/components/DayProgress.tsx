import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { useDeferredValue } from 'react';

import { useMatchingTasks } from '@/features/tasks/localTask';
import { getTaskOwnerId, isCompletedTask } from '@/features/tasks/taskPermissions';
import { useViewer } from '@/lib/session/useOverview';

import { DayProgressBar } from './DayProgressBar';

/** An open-to-all task is optional, so it counts only once the viewer has claimed or completed it. */
export function DayProgress({ tasks, today }: { tasks: Task[]; today: CalendarDate }) {
  const viewerId = useViewer().id;
  const ownTasks = useMatchingTasks(tasks, today, (task) => getTaskOwnerId(task) === viewerId);
  const doneCount = useMatchingTasks(ownTasks, today, isCompletedTask).length;
  const taskCount = ownTasks.length || tasks.length;
  // Deferred, so that the tapped task's card renders first.
  const deferredDoneCount = useDeferredValue(doneCount);
  const deferredTaskCount = useDeferredValue(taskCount);
  return <DayProgressBar doneCount={deferredDoneCount} taskCount={deferredTaskCount} />;
}
