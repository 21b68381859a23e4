import { getTranslator } from '@kaurimi/core/i18n/translator';
import { MINUTE_MS } from '@kaurimi/core/rules/duration';

import type { BaseContext } from '../../context/types';
import type { MailService, PushSender } from '../../services/types';
import {
  claimDeliveries,
  deleteDelivery,
  type Delivery,
  enqueueDeliveries,
  scheduleRetry,
} from './deliveryQueue';
import { renderNotification } from './renderNotification';
import type { DeliveryChannel } from './tables';

const PUSH_TIMEOUT_MS = 10_000;
/** Jobs run one after another, so a backlog must not postpone the next payment run for longer. */
const MAX_RUN_DURATION_MS = 2 * MINUTE_MS;
/** About one week of retries. */
const MAX_ATTEMPT_COUNT = 200;

type SendMessage = (recipient: string, delivery: Delivery) => Promise<void>;

async function sendPush(push: PushSender, deviceId: string, delivery: Delivery): Promise<void> {
  const title = getTranslator(delivery.language)(`notifications.topics.${delivery.topic}`);
  const { text, details } = renderNotification(delivery, delivery.language);
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`push.send timed out after ${PUSH_TIMEOUT_MS} ms`)),
      PUSH_TIMEOUT_MS,
    );
  });
  try {
    await Promise.race([push.send(deviceId, title, [text, ...details].join('\n')), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function sendEmail(mail: MailService, address: string, delivery: Delivery): Promise<void> {
  const footer = getTranslator(delivery.language)('notifications.emailFooter', {
    familyName: delivery.familyName,
  });
  const { text, details } = renderNotification(delivery, delivery.language);
  await mail.send({
    to: address,
    // `text` contains user input, and a line break in a header would start another header.
    subject: text.replace(/\p{Control}+/gu, ' '),
    text: [text, details.join('\n'), footer].filter(Boolean).join('\n\n'),
  });
}

async function attemptDelivery(
  context: BaseContext,
  delivery: Delivery,
  sendMessage: SendMessage,
): Promise<void> {
  const { id: deliveryId, recipient, attemptCount } = delivery;
  try {
    if (recipient !== null) await sendMessage(recipient, delivery);
  } catch (error) {
    const willRetry = attemptCount < MAX_ATTEMPT_COUNT;
    context.log.warn({ err: error, deliveryId, attemptCount, willRetry }, 'Notification delivery failed');
    if (willRetry) return scheduleRetry(context, delivery);
  }
  await deleteDelivery(context, delivery);
}

async function deliverChannel(
  context: BaseContext,
  channel: DeliveryChannel,
  sendMessage: SendMessage,
): Promise<void> {
  const deadline = performance.now() + MAX_RUN_DURATION_MS;
  while (performance.now() < deadline) {
    const deliveries = await claimDeliveries(context, channel);
    if (deliveries.length === 0) return;
    await Promise.all(deliveries.map((delivery) => attemptDelivery(context, delivery, sendMessage)));
  }
}

/** Sends pending pushes and e-mails. A failed send is retried on a later run and does not fail the job. */
export async function deliverNotifications(context: BaseContext): Promise<void> {
  const { mail, push } = context.services;
  await enqueueDeliveries(context);
  await Promise.all([
    deliverChannel(context, 'email', (address, delivery) => sendEmail(mail, address, delivery)),
    push && deliverChannel(context, 'push', (deviceId, delivery) => sendPush(push, deviceId, delivery)),
  ]);
}
