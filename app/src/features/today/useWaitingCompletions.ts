import { type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints } from '@kaurimi/core/api/tasks';

import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

export interface WaitingCompletion extends Pick<
  ApprovalRequest,
  'id' | 'title' | 'icon' | 'coins' | 'doneAt'
> {
  isPendingSync?: boolean;
}

/** The viewer's undecided completions of every occurrence, oldest first, with unsynced actions applied. */
export function useWaitingCompletions(): WaitingCompletion[] {
  const { viewer, tasks, pendingRequests, recentRewards } = useOverview();
  const cancelledIds = useUnsyncedInputs(requestEndpoints.cancel).map(({ params }) => params.id);
  const syncedIds = new Set([...pendingRequests, ...recentRewards].map(({ id }) => id));

  const syncedCompletions = pendingRequests.filter(
    ({ type, memberId }) => type === 'completion' && memberId === viewer.id,
  );
  const unsyncedCompletions = useUnsyncedInputs(taskEndpoints.complete).flatMap(({ params, body }) => {
    const { requestId: id, doneAt = null } = body;
    const task = tasks.find((candidate) => candidate.id === params.id);
    if (!task || id === undefined || syncedIds.has(id)) return [];
    return [{ id, title: task.title, icon: task.icon, coins: task.reward, doneAt, isPendingSync: true }];
  });
  return [...syncedCompletions, ...unsyncedCompletions].filter(({ id }) => !cancelledIds.includes(id));
}
