import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useIsMounted } from './useIsMounted';

export interface MutationState {
  isPending: boolean;
  isSuccess: boolean;
  error: unknown;
}

interface GuardedMutationOptions<Data, Variables> {
  mutationFn(variables: Variables): Promise<Data>;
  onSuccess?(data: Data, variables: Variables): void;
  onError?(error: Error): void;
  /** Accepts another call after a success. Set it for a control that stays on screen. */
  isRepeatable?: boolean;
}

/**
 * Use it instead of `useMutation`. `mutate` is ignored while the mutation runs and after it succeeds, because
 * the second tap of a double tap can arrive before the button renders as disabled. `onSuccess` and `onError`
 * are skipped after an unmount, so that a slow reply cannot close another screen.
 */
export function useGuardedMutation<Data, Variables = void>({
  mutationFn,
  onSuccess,
  onError,
  isRepeatable = false,
}: GuardedMutationOptions<Data, Variables>) {
  const isMounted = useIsMounted();
  const isLocked = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSettled(_data, error) {
      if (error || isRepeatable) isLocked.current = false;
    },
  });

  function mutate(variables: Variables): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutation.mutate(variables, {
      onSuccess: (data) => isMounted() && onSuccess?.(data, variables),
      onError: (error) => isMounted() && onError?.(error),
    });
  }

  return { ...mutation, mutate };
}
