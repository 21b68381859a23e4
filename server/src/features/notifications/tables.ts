import type { DevicePlatform } from '@kaurimi/core/api/auth';
import type { NotificationTopic } from '@kaurimi/core/api/notifications';
import type { MessageKey, MessageParams } from '@kaurimi/core/i18n/options';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NotificationLine {
  messageKey: MessageKey;
  messageParams?: MessageParams;
}

export interface NotificationTable {
  id: GeneratedAlways<number>;
  memberId: string;
  topic: NotificationTopic;
  messageKey: MessageKey;
  messageParams: MessageParams;
  detailLines: NotificationLine[];
  deduplicationKey: string | null;
  /** Both flags are cleared when the notification's delivery rows are created. */
  isPushPending: boolean;
  isEmailPending: boolean;
  createdAt: string;
  readAt: string | null;
}

export type DeliveryChannel = 'push' | 'email';

/** One message to one device or address. The row is deleted when the message is sent. */
interface DeliveryTable {
  id: GeneratedAlways<number>;
  memberId: string;
  notificationId: number;
  channel: DeliveryChannel;
  deviceId: string | null;
  attemptCount: Generated<number>;
  nextAttemptAt: string;
}

declare module '../../db/tables' {
  interface Tables {
    notifications: NotificationTable;
    deliveries: DeliveryTable;
    devices: { id: string; sessionId: string; pushToken: string; platform: DevicePlatform };
    birthdayReminders: { memberId: string; lastSentDate: CalendarDate };
    /** Database triggers insert a row for each task with a deadline, and reset `checkAt` after an edit. */
    taskReminders: { taskId: string; familyId: string; checkAt: string };
  }
}
