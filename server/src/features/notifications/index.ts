import { notificationEndpoints } from '@kaurimi/core/api/notifications';

import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { birthdayRemindersJob } from './birthdayReminders';
import { deliverNotifications } from './deliverNotifications';
import { registerDevice, unregisterDevice } from './devices';
import { deleteExpiredNotifications, listNotifications, markNotificationsRead } from './inbox';
import { taskRemindersJob } from './taskReminders';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(notificationEndpoints.list, (context, { query }) => listNotifications(context, query.cursor)),
    defineRoute(notificationEndpoints.markRead, (context, { body }) => markNotificationsRead(context, body)),
    defineRoute(notificationEndpoints.registerDevice, (context, { body }) => registerDevice(context, body)),
    defineRoute(notificationEndpoints.unregisterDevice, unregisterDevice),
  ],
  jobs: [
    taskRemindersJob,
    birthdayRemindersJob,
    { name: 'deliver-notifications', run: deliverNotifications },
    { name: 'delete-expired-notifications', run: deleteExpiredNotifications },
  ],
};
