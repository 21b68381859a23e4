import type { deletionEndpoints } from '@kaurimi/core/api/deletion';

import { useServerCall } from '@/lib/api/useServerCall';
import { useAccountScope } from '@/lib/session/accountScope';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export type DeletionEndpoint = (typeof deletionEndpoints)[keyof typeof deletionEndpoints];

/** Deletes on the server, then removes this device's queued actions, cache and token. */
export function useDeletion(endpoint: DeletionEndpoint) {
  const callServer = useServerCall();
  const { queue, closeSession } = useAccountScope();
  return useGuardedMutation({
    async mutationFn() {
      await callServer(endpoint, {});
      await Promise.all(queue.store.getState().actions.map((action) => queue.discard(action)));
      await closeSession();
    },
  });
}
