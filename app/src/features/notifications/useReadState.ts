import { type InboxNotification, notificationEndpoints } from '@kaurimi/core/api/notifications';
import { useCallback } from 'react';

import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';

/** Inclusive. Without `firstId`, it starts at the oldest notification. */
export interface NotificationRange {
  firstId?: string;
  lastId: string;
}

function isInRange(id: string, { firstId = '0', lastId }: NotificationRange): boolean {
  return Number(firstId) <= Number(id) && Number(id) <= Number(lastId);
}

/** Read state that includes the calls still in the action queue. */
export function useReadState() {
  const { t } = useLocale();
  const queue = useActionQueue();
  const unsyncedInputs = useUnsyncedInputs(notificationEndpoints.markRead);

  const markRead = useCallback(
    (range: NotificationRange) => {
      queue.enqueue(
        notificationEndpoints.markRead,
        { body: range },
        { label: t('notifications.inbox.markRead') },
      );
    },
    [queue, t],
  );

  function isUnread({ id, readAt }: InboxNotification): boolean {
    return readAt === null && !unsyncedInputs.some(({ body }) => isInRange(id, body));
  }

  return { markRead, isUnread };
}
