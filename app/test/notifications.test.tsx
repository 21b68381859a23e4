import { notificationEndpoints } from '@kaurimi/core/api/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createPushStandIn } from '../../dev/app/pushStandIn';
import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, NOW } from './support/records';
import { NEW_USER, pressControl, renderApp } from './support/renderApp';

let backend;
let notifications;

function buildNotification(id, fields = {}) {
  return { id, topic: 'tasks', text: `Message ${id}`, details: [], createdAt: NOW, readAt: null, ...fields };
}

function listCallBodies(endpoint) {
  return backend.listCalls(endpoint).map(({ body }) => body);
}

beforeEach(() => {
  backend = createMemoryBackend();
  notifications = [buildNotification('12'), buildNotification('9')];
  backend.handle(notificationEndpoints.list, () => buildPage(notifications));
  backend.handle(notificationEndpoints.markRead, () => undefined);
  backend.handle(notificationEndpoints.registerDevice, ({ body }) => ({
    ...body,
    id: 'device-id',
    userId: null,
  }));
  backend.handle(notificationEndpoints.unregisterDevice, () => undefined);
});

describe('Inbox', () => {
  const renderInbox = () => renderApp(backend, backend.child, { path: 'inbox' });

  test("Home's bell states the unread count and opens it", async () => {
    backend.state.overview.unreadNotificationCount = 2;
    await renderApp(backend, backend.child);
    await pressControl('Inbox, new: 2');
    expect(await screen.findByText('Message 12')).toBeVisible();
  });

  test('has an empty state', async () => {
    notifications = [];
    await renderInbox();
    expect(await screen.findByText('No messages yet')).toBeVisible();
  });

  test('shows detail lines', async () => {
    notifications[0].details = ['Mia earned 40 coins.'];
    await renderInbox();
    expect(await screen.findByText('Mia earned 40 coins.')).toBeVisible();
  });

  test('a tap opens the screen of the topic', async () => {
    await renderInbox();
    await pressControl(/Message 9/);
    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeVisible();
  });

  test('a tap marks only that notification', async () => {
    await renderInbox();
    await pressControl(/Message 9/);
    await waitFor(() =>
      expect(listCallBodies(notificationEndpoints.markRead)).toEqual([{ firstId: '9', lastId: '9' }]),
    );
  });

  test('marking all as read shows at once while offline', async () => {
    await renderInbox();
    expect(await screen.findAllByText('New')).toHaveLength(2);
    backend.isReachable = false;
    await pressControl('Mark all as read');
    expect(screen.queryAllByText('New')).toHaveLength(0);
  });

  test('loads an older page', async () => {
    backend.handle(notificationEndpoints.list, ({ query }) =>
      query.cursor === '9' ? buildPage([buildNotification('3')]) : { items: notifications, nextCursor: '9' },
    );
    await renderInbox();
    await pressControl('Show older messages');
    expect(await screen.findByText('Message 3')).toBeVisible();
  });
});

describe('push', () => {
  const renderSettings = (push = undefined) => renderApp(backend, backend.child, { path: 'settings', push });

  test('the token is stored on the server', async () => {
    const push = createPushStandIn();
    await renderSettings(push);
    await screen.findByText('Push notifications are on for this device.');
    expect(listCallBodies(notificationEndpoints.registerDevice)).toEqual([
      { pushToken: await push.register(), platform: Platform.OS },
    ]);
  });

  test('a user without a family is not asked for permission', async () => {
    const push = createPushStandIn();
    const register = jest.spyOn(push, 'register');
    await renderApp(backend, NEW_USER, { path: 'create-family', push });
    await screen.findByLabelText('Family name');
    expect(register).not.toHaveBeenCalled();
  });

  test('a received push refetches the inbox', async () => {
    const push = createPushStandIn();
    await renderApp(backend, backend.child, { path: 'inbox', push });
    await screen.findByText('Message 12');
    notifications.unshift(buildNotification('13'));
    await act(async () => push.deliver({ title: 'Tasks', body: 'Message 13' }));
    expect(await screen.findByText('Message 13')).toBeVisible();
  });

  test("with permission denied, Settings opens the phone's settings", async () => {
    jest.mocked(openSettings).mockResolvedValue();
    await renderSettings(createPushStandIn({ isPermissionGranted: false }));
    await pressControl('Open phone settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('checking again picks up a permission that was granted later', async () => {
    const push = createPushStandIn({ isPermissionGranted: false });
    await renderSettings(push);
    await screen.findByText('Push notifications are off on this device');
    jest.spyOn(push, 'register').mockResolvedValue('abc');
    await pressControl('Check again');
    expect(await screen.findByText('Push notifications are on for this device.')).toBeVisible();
  });

  test('without a push service, Settings says so', async () => {
    await renderSettings();
    expect(await screen.findByText(/doesn’t send push notifications/)).toBeVisible();
  });
});
