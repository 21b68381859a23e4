import { requestEndpoints, type RequestStatus } from '@kaurimi/core/api/requests';

import type { QueuedAction } from '@/lib/queue/actionQueue';
import { getUnsyncedInput, useQueuedActions } from '@/lib/queue/useActionQueue';

function getResultingStatus(action: QueuedAction, requestId: string): RequestStatus | null {
  const { approve, approveBatch, reject, undo } = requestEndpoints;
  if (getUnsyncedInput(action, approve)?.params.id === requestId) return 'approved';
  if (getUnsyncedInput(action, approveBatch)?.body.ids.includes(requestId)) return 'approved';
  if (getUnsyncedInput(action, reject)?.params.id === requestId) return 'rejected';
  if (getUnsyncedInput(action, undo)?.params.id === requestId) return 'pending';
  return null;
}

/** Returns the status that the request has once `actions` sync, or null if none of them concerns it. */
export function getUnsyncedStatus(actions: QueuedAction[], requestId: string): RequestStatus | null {
  return actions.reduce<RequestStatus | null>(
    (status, action) => getResultingStatus(action, requestId) ?? status,
    null,
  );
}

export function hasUnsyncedDecision(actions: QueuedAction[], requestId: string): boolean {
  return (getUnsyncedStatus(actions, requestId) ?? 'pending') !== 'pending';
}

export function useUnsyncedStatus(requestId: string): RequestStatus | null {
  return useQueuedActions((actions) => getUnsyncedStatus(actions, requestId));
}
