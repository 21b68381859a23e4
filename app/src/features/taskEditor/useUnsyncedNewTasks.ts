import { taskEndpoints } from '@kaurimi/core/api/tasks';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

/** Lists the tasks that this device created and that the cache may not contain yet. */
export function useUnsyncedNewTasks() {
  const singleInputs = useUnsyncedInputs(taskEndpoints.create);
  const batchInputs = useUnsyncedInputs(taskEndpoints.createBatch);
  return [...singleInputs.map(({ body }) => body), ...batchInputs.flatMap(({ body }) => body.tasks)];
}
