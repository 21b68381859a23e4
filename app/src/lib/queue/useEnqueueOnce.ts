import type { Endpoint, EndpointInput } from '@kaurimi/core/api/endpoint';
import { useRef } from 'react';

import { useActionQueue } from './useActionQueue';

/** Returns a function that queues an action on its first call only. For a component that then unmounts. */
export function useEnqueueOnce(onQueued?: () => void) {
  const queue = useActionQueue();
  const isQueued = useRef(false);
  return function enqueueOnce<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, label: string): void {
    if (isQueued.current) return;
    isQueued.current = true;
    queue.enqueue(endpoint, input, { label });
    onQueued?.();
  };
}
