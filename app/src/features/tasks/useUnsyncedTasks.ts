import { type NewTask, taskEndpoints } from '@kaurimi/core/api/tasks';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

export type UnsyncedTask = Pick<NewTask, 'title' | 'reward' | 'icon' | 'assigneeId'>;

/** Tasks and proposals that were created on this device and have not reached the server. */
export function useUnsyncedTasks(): UnsyncedTask[] {
  return [
    ...useUnsyncedInputs(taskEndpoints.propose).map(({ body }) => body),
    ...useUnsyncedInputs(taskEndpoints.create).map(({ body }) => body),
    ...useUnsyncedInputs(taskEndpoints.createBatch).flatMap(({ body }) => body.tasks),
  ];
}
