import { useQueuedActions } from './useActionQueue';

/** True while a queued action that was not refused has `recordId` as its `:id` path parameter. */
export function useHasUnsyncedAction(recordId: string): boolean {
  return useQueuedActions((actions) =>
    actions.some(({ status, input }) => status !== 'refused' && input.params?.id === recordId),
  );
}
