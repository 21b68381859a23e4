import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedAction } from '@/lib/queue/actionQueue';
import { useActionQueue } from '@/lib/queue/useActionQueue';

/** `request` has the status that the action gives it. `actionId` is null if the server already applied it. */
export type RetainRequest = (request: ApprovalRequest, actionId: string | null) => void;

interface RetainedEntry {
  request: ApprovalRequest;
  actionId: string | null;
}

/** A refused action makes an entry wrong, and after a synced undo the server's own list is accurate. */
function isEntryValid({ request, actionId }: RetainedEntry, actions: QueuedAction[]): boolean {
  const action = actions.find(({ id }) => id === actionId);
  return action ? action.status !== 'refused' : request.status !== 'pending';
}

/**
 * Adds the requests that were decided on this screen to `pendingRequests`, until the user leaves it. Removing
 * a row at once would move the next row's Approve button under the second tap of a double tap.
 */
export function useRetainedRequests(pendingRequests: ApprovalRequest[]) {
  const queue = useActionQueue();
  const [entries, setEntries] = useState<RetainedEntry[]>([]);

  const clearRetainedRequests = useCallback(() => setEntries([]), []);
  const retainRequest: RetainRequest = useCallback((request, actionId) => {
    setEntries((current) => [
      ...current.filter((entry) => entry.request.id !== request.id),
      { request, actionId },
    ]);
  }, []);

  useEffect(
    () =>
      queue.store.subscribe(({ actions }) =>
        setEntries((current) => {
          const validEntries = current.filter((entry) => isEntryValid(entry, actions));
          return validEntries.length === current.length ? current : validEntries;
        }),
      ),
    [queue],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') clearRetainedRequests();
      });
      return () => {
        subscription.remove();
        clearRetainedRequests();
      };
    }, [clearRetainedRequests]),
  );

  // The array keeps its identity while a decided request is still listed as pending.
  const selectRequests = useShallow((currentEntries: RetainedEntry[]) => {
    const pendingIds = new Set(pendingRequests.map(({ id }) => id));
    const retainedRequests = currentEntries
      .map(({ request }) => request)
      .filter(({ id }) => !pendingIds.has(id));
    return [...pendingRequests, ...retainedRequests];
  });

  return { requests: selectRequests(entries), retainRequest, clearRetainedRequests };
}
