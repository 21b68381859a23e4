import { z } from 'zod';

import { platformSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { createPageSchema, cursorSchema, pageQuerySchema } from './fields';

const MAX_PUSH_TOKEN_LENGTH = 2048;
const PRINTABLE_ASCII = /^[ -~]+$/;

/** The area of the app that a notification is about. It selects the icon and the screen that a tap opens. */
export const notificationTopicSchema = z.enum([
  'approvals',
  'tasks',
  'goals',
  'coins',
  'savings',
  'achievements',
  'leaderboard',
  'challenges',
  'bills',
  'market',
  'family',
  'birthdays',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

const inboxNotificationSchema = z.object({
  /** A decimal integer. A later notification has a greater id. */
  id: z.string(),
  topic: notificationTopicSchema,
  /** In the reader's language, like `details`. */
  text: z.string(),
  details: z.array(z.string()),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

const deviceSchema = z.object({
  id: z.string(),
  /** null on a device that joined by invite code. */
  userId: z.string().nullable(),
  pushToken: z.string(),
  platform: platformSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const notificationEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(inboxNotificationSchema),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark the caller's notifications with ids from firstId (default 0) to lastId as read",
    access: 'member',
    body: z.object({ firstId: cursorSchema.default('0'), lastId: cursorSchema }),
  }),
  registerDevice: defineEndpoint({
    method: 'PUT',
    path: '/session/device',
    summary: 'Store the push token of this session',
    access: 'session',
    isSensitive: true,
    body: z.object({
      pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH).regex(PRINTABLE_ASCII),
      platform: platformSchema,
    }),
    response: deviceSchema,
  }),
  unregisterDevice: defineEndpoint({
    method: 'DELETE',
    path: '/session/device',
    summary: 'Delete the push token of this session',
    access: 'session',
  }),
};
