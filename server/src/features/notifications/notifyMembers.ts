import type { NotificationTopic } from '@kaurimi/core/api/notifications';
import type { MessageKey, MessageParams } from '@kaurimi/core/i18n/options';

import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import type { NotificationLine } from './tables';

export interface NewNotification {
  topic: NotificationTopic;
  /** Stored untranslated and rendered in the reader's language. A released key must not be renamed. */
  messageKey: MessageKey;
  messageParams?: MessageParams;
  /** Further lines, shown below the message in the inbox and in an e-mail. */
  detailLines?: NotificationLine[];
  /** A member receives at most one notification for each key, until that row is pruned after 90 days. */
  deduplicationKey?: string;
  /** Also e-mails each adult recipient who has an address. */
  sendEmail?: boolean;
}

const insertNotifications = defineStatement(
  'insert_notifications',
  `insert into notifications (member_id, is_email_pending, is_push_pending, topic, message_key, message_params,
     deduplication_key, created_at, detail_lines)
   select member_id, member_id = any($2::uuid[]), $3, $4, $5, $6, $7, $8, $9 from unnest($1::uuid[]) as member_id
   on conflict do nothing`,
);

/** Writes inbox rows in the caller's transaction. Push and e-mail delivery happen after the commit. */
export function notifyMembers(
  context: FamilyWriteContext,
  recipients: MemberRow[],
  notification: NewNotification,
): void {
  if (recipients.length === 0) return;
  const emailRecipients = recipients.filter(
    (member) => notification.sendEmail && member.role !== 'child' && member.userId !== null,
  );
  context.pipelineStatement(insertNotifications, [
    recipients.map((member) => member.id),
    emailRecipients.map((member) => member.id),
    context.services.push !== undefined,
    notification.topic,
    notification.messageKey,
    JSON.stringify(notification.messageParams ?? {}),
    notification.deduplicationKey ?? null,
    context.nowIso,
    JSON.stringify(notification.detailLines ?? []),
  ]);
}
