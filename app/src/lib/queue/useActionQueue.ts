import type { Endpoint, EndpointInput } from '@kaurimi/core/api/endpoint';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccountScope } from '@/lib/session/accountScope';
import { useIsMounted } from '@/lib/useIsMounted';

import type { ActionOptions, ActionQueue, QueuedAction } from './actionQueue';

export function useActionQueue(): Omit<ActionQueue, 'submit'> {
  return useAccountScope().queue;
}

/** Returns `ActionQueue.submit` bound to the calling form, so that a refusal after it closes is still shown. */
export function useSubmitAction() {
  const { queue } = useAccountScope();
  const isMounted = useIsMounted();
  return function submitAction<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: ActionOptions,
  ) {
    return queue.submit(endpoint, input, options, isMounted);
  };
}

/** Re-renders only when the selected value changes (compared shallowly). */
export function useQueuedActions<Selection>(selectValue: (actions: QueuedAction[]) => Selection): Selection {
  return useStore(
    useActionQueue().store,
    useShallow(({ actions }) => selectValue(actions)),
  );
}

/** Returns the input of `action` if it calls `endpoint` and was not refused, or else null. */
export function getUnsyncedInput<E extends Endpoint>(
  action: QueuedAction,
  endpoint: E,
): EndpointInput<E> | null {
  const isMatch =
    action.status !== 'refused' && action.method === endpoint.method && action.path === endpoint.path;
  return isMatch ? (action.input as EndpointInput<E>) : null;
}

/**
 * Lists the inputs of queued calls to `endpoint`, oldest first. An input stays listed until the refetch after
 * its confirmation ends, so cached data may briefly show its effect too.
 */
export function useUnsyncedInputs<E extends Endpoint>(
  endpoint: E,
  predicate: (input: EndpointInput<E>) => boolean = () => true,
): EndpointInput<E>[] {
  return useQueuedActions((actions) =>
    actions.flatMap((action) => {
      const input = getUnsyncedInput(action, endpoint);
      return input && predicate(input) ? [input] : [];
    }),
  );
}
