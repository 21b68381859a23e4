import { type Task, taskEndpoints } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

/**
 * Returns the task with its latest unsynced edit applied, so that a second offline edit keeps the first. A task
 * that is deleted meanwhile is still returned, so that its open form keeps what was typed.
 */
export function useEditableTask(taskId: string | undefined): Task | undefined {
  const currentTask = useCurrentTasks().tasks.find(
    ({ id, status }) => id === taskId && status !== 'proposed',
  );
  const unsyncedEdit = useUnsyncedInputs(taskEndpoints.update, ({ params }) => params.id === taskId).at(-1);
  const [task, setTask] = useState(currentTask);
  if (currentTask && currentTask.id !== task?.id) setTask(currentTask);
  return task && task.id === taskId ? { ...task, ...unsyncedEdit?.body } : undefined;
}
