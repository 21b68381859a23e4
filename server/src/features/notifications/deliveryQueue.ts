import type { Language } from '@kaurimi/core/i18n/languages';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';

import type { BaseContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { NotificationContent } from './renderNotification';
import type { DeliveryChannel } from './tables';

const CLAIM_BATCH_SIZE = 10;
/** If a process exits after a claim, another process takes the delivery over after this long. */
const LEASE_MS = 2 * MINUTE_MS;
const IMMEDIATE_RETRY_COUNT = 5;
const MAX_RETRY_DELAY_MS = HOUR_MS;

export interface Delivery extends NotificationContent {
  id: number;
  /** Includes the current attempt. */
  attemptCount: number;
  /** A device id or an e-mail address. null when the member, their user or their family is gone. */
  recipient: string | null;
  language: Language;
  familyName: string;
}

const insertDeliveries = defineStatement(
  'insert_deliveries',
  `with pending as (
     select member_id, id, is_push_pending, is_email_pending from notifications
     where is_push_pending or is_email_pending for no key update skip locked
   ), cleared as (
     update notifications set is_push_pending = false, is_email_pending = false from pending
     where notifications.member_id = pending.member_id and notifications.id = pending.id
   )
   insert into deliveries (member_id, notification_id, channel, device_id, next_attempt_at)
   select pending.member_id, pending.id as notification_id, 'push', devices.id, $1::timestamptz from pending
   join sessions on sessions.member_id = pending.member_id
   join devices on devices.session_id = sessions.id
   where is_push_pending
   union all
   select member_id, id, 'email', null, $1 from pending where is_email_pending
   order by notification_id`,
);

// First attempts come first, so failing deliveries never hold up new ones.
const leaseDeliveries = defineStatement<Delivery>(
  'lease_deliveries',
  `with due as (
     select id from deliveries where channel = $1 and next_attempt_at <= $2
     order by attempt_count, id limit ${CLAIM_BATCH_SIZE} for update skip locked
   ), leased as (
     update deliveries set attempt_count = attempt_count + 1, next_attempt_at = $3
     from due where deliveries.id = due.id returning deliveries.*
   )
   select leased.id, attempt_count as "attemptCount", topic, message_key as "messageKey",
     message_params as "messageParams", detail_lines as "detailLines", members.language,
     families.name as "familyName",
     case when members.removed_at is null and families.deleted_at is null
       then coalesce(device_id::text, users.email) end as recipient
   from leased
   join notifications on notifications.member_id = leased.member_id and notifications.id = notification_id
   join members on members.id = leased.member_id
   join families on families.id = members.family_id
   left join users on users.id = members.user_id
   order by leased.id`,
);

/** Creates one delivery for each device and address of each pending notification. */
export async function enqueueDeliveries(context: BaseContext): Promise<void> {
  await context.runStatement(insertDeliveries, [context.nowIso]);
}

/** Leases a batch of the deliveries that were due at `context.now`. No lock is held while they are sent. */
export function claimDeliveries(context: BaseContext, channel: DeliveryChannel): Promise<Delivery[]> {
  const leaseExpiresAt = addMilliseconds(context.services.clock.now(), LEASE_MS);
  return context.runStatement(leaseDeliveries, [channel, context.nowIso, leaseExpiresAt]);
}

export async function deleteDelivery(context: BaseContext, delivery: Delivery): Promise<void> {
  await context.db.deleteFrom('deliveries').where('id', '=', delivery.id).execute();
}

function getRetryDelayMs(attemptCount: number): number {
  // 1 ms excludes the delivery from the current run and includes it in the next.
  if (attemptCount <= IMMEDIATE_RETRY_COUNT) return 1;
  return Math.min(attemptCount * MINUTE_MS, MAX_RETRY_DELAY_MS);
}

export async function scheduleRetry(context: BaseContext, delivery: Delivery): Promise<void> {
  const nextAttemptAt = addMilliseconds(context.now, getRetryDelayMs(delivery.attemptCount)).toISOString();
  await context.db.updateTable('deliveries').set({ nextAttemptAt }).where('id', '=', delivery.id).execute();
}
