import type { Endpoint, EndpointInput, EndpointResponse } from '@kaurimi/core/api/endpoint';

import { useAccountScope } from '@/lib/session/accountScope';
import { requestPinUnlock } from '@/lib/session/pinPromptStore';

import { hasErrorCode } from './errors';

/**
 * For writes that need the server at once and are never queued, such as PIN-protected ones. The returned
 * function prompts for the PIN when the server requires it, and resolves after the visible queries refetch.
 */
export function useServerCall() {
  const { api, cache } = useAccountScope();
  return async function callServer<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const response = await api.call(endpoint, input).catch(async (error) => {
      if (!hasErrorCode(error, 'pin_required')) throw error;
      await requestPinUnlock();
      return api.call(endpoint, input);
    });
    await cache.refetchQueries();
    return response;
  };
}
