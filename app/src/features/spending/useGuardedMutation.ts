import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

interface GuardedMutationOptions<Data, Variables> {
  mutationFn(variables: Variables): Promise<Data>;
  /** Not called once the component has unmounted. */
  onSuccess(): void;
  /** Accepts another call after a success. Set it for a form that stays on screen. */
  isRepeatable?: boolean;
}

/**
 * A mutation that ignores calls while it runs and after it succeeds. The second tap of a double tap can
 * arrive before the button renders as disabled, or while its screen is closing.
 */
export function useGuardedMutation<Data, Variables = void>({
  mutationFn,
  onSuccess,
  isRepeatable = false,
}: GuardedMutationOptions<Data, Variables>) {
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
    mutation.mutate(variables, { onSuccess: () => onSuccess() });
  }

  return { ...mutation, mutate };
}
