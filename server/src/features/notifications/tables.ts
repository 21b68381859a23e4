import type { NotificationTopic } from '@kaurimi/core/api/notifications';
import type { MessageKey, MessageParams } from '@kaurimi/core/i18n/options';
import type { GeneratedAlways } from 'kysely';

export interface NotificationTable {
  id: GeneratedAlways<number>;
  memberId: string;
  topic: NotificationTopic;
  messageKey: MessageKey;
  messageParams: MessageParams;
  deduplicationKey: string | null;
  isPushPending: boolean;
  isEmailPending: boolean;
  createdAt: string;
  readAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    notifications: NotificationTable;
  }
}
