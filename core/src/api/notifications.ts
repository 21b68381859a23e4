import { z } from 'zod';

/** The area of the app that a notification is about. It selects the icon and the screen that a tap opens. */
export const notificationTopicSchema = z.enum([
  'approvals',
  'tasks',
  'goals',
  'coins',
  'achievements',
  'leaderboard',
  'challenges',
  'bills',
  'market',
  'family',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;
