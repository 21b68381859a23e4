import { requestEndpoints } from '@kaurimi/core/api/requests';
import { type CompletionInput, type Task, taskEndpoints } from '@kaurimi/core/api/tasks';
import { randomUUID } from 'expo-crypto';

import { playTapHaptic } from '@/lib/haptics';
import { useLocale } from '@/lib/i18n/useLocale';
import type { LocalPhoto } from '@/lib/photos/types';
import { useAccountScope } from '@/lib/session/accountScope';

interface CompletionOptions extends Pick<CompletionInput, 'photoId' | 'memberId' | 'approve'> {
  /** The file of `photoId`, when the queue still has to upload it. */
  photo?: LocalPhoto;
}

/** One-tap task actions. Each is queued, so it works offline. */
export function useTaskActions() {
  const { t } = useLocale();
  const { api, queue } = useAccountScope();
  return {
    completeTask({ id, title }: Task, { photo, ...fields }: CompletionOptions = {}): void {
      const body = { ...fields, requestId: randomUUID(), doneAt: api.getServerTime().toISOString() };
      const label = t('tasks.actions.doneLabel', { title });
      queue.enqueue(taskEndpoints.complete, { params: { id }, body }, { label, photo });
      playTapHaptic();
    },
    cancelRequest(requestId: string, title: string): void {
      const label = t('tasks.actions.takeBackLabel', { title });
      queue.enqueue(requestEndpoints.cancel, { params: { id: requestId } }, { label });
    },
    claimTask({ id, title }: Task): void {
      const body = { claimedAt: api.getServerTime().toISOString() };
      const label = t('tasks.actions.claimLabel', { title });
      queue.enqueue(taskEndpoints.claim, { params: { id }, body }, { label });
    },
    releaseClaim({ id, title }: Task): void {
      const label = t('tasks.actions.giveBackLabel', { title });
      queue.enqueue(taskEndpoints.releaseClaim, { params: { id } }, { label });
    },
  };
}
