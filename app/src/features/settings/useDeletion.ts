import type { deletionEndpoints } from '@kaurimi/core/api/deletion';
import { useMutation } from '@tanstack/react-query';

import { useServerCall } from '@/features/auth/useServerCall';
import { useAccountScope } from '@/lib/session/accountScope';

export type DeletionEndpoint = (typeof deletionEndpoints)[keyof typeof deletionEndpoints];

/** Deletes on the server, then removes this device's queued actions, cache and token. */
export function useDeletion(endpoint: DeletionEndpoint) {
  const callServer = useServerCall();
  const { queue, closeSession } = useAccountScope();
  return useMutation({
    async mutationFn() {
      await callServer(endpoint, {});
      await Promise.all(queue.store.getState().actions.map((action) => queue.discard(action)));
      await closeSession();
    },
  });
}
