import { HOUR_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createFamily, giveCoins, signIn } from '../../test/support/families';
import { runJobsConcurrently } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';
import { createContext, runFamilyTransaction } from '../src/context/transaction';
import { claimDeliveries, enqueueDeliveries } from '../src/features/notifications/deliveryQueue';
import { notifyMembers } from '../src/features/notifications/notifyMembers';

const push = { send: vi.fn() };
const server = setUpTestServer({ services: { push } });

beforeEach(async () => {
  push.send.mockReset();
  await server.query('delete from notifications');
});

function registerDevice(member, pushToken = `token-${member.id}`) {
  return member.put('/session/device', { pushToken, platform: 'ios' });
}

/** The child has a device and one pending push. */
async function createPushFamily() {
  const members = await createFamily(server);
  const device = await registerDevice(members.child);
  await giveCoins(members.parent, members.child, 5);
  return { ...members, device };
}

/** Every member has one notification with `sendEmail` set. */
async function createEmailFamily(fields = {}) {
  const members = await createFamily(server);
  server.inbox.messages.length = 0;
  await runFamilyTransaction(server.runtime, members.family.id, async (context) =>
    notifyMembers(context, context.members, {
      topic: 'birthdays',
      messageKey: 'notifications.birthday.today',
      messageParams: { name: 'Leo' },
      sendEmail: true,
      ...fields,
    }),
  );
  return members;
}

function listPushedDeviceIds() {
  return push.send.mock.calls.map(([deviceId]) => deviceId);
}

describe('devices', () => {
  test('a child, who has no user, can register', async () => {
    const { child } = await createFamily(server);
    expect(await registerDevice(child, 'abc')).toMatchObject({
      userId: null,
      pushToken: 'abc',
      platform: 'ios',
    });
  });

  test('a user without a family can register', async () => {
    const user = await signIn(server);
    expect(await registerDevice(user)).toMatchObject({ userId: user.id });
  });

  test.each(['', 'a\0b', 'a'.repeat(2049)])('malformed token %# is invalid input', async (pushToken) => {
    await expect(registerDevice(await signIn(server), pushToken)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('registering the same token again keeps the device', async () => {
    const { child, device } = await createPushFamily();
    expect((await registerDevice(child)).id).toBe(device.id);
  });

  test("a new token replaces the session's previous one", async () => {
    const { child } = await createPushFamily();
    const newDevice = await registerDevice(child, 'rotated');
    await server.runJobs();
    expect(listPushedDeviceIds()).toEqual([newDevice.id]);
  });

  test("a phone that another member takes over gets none of the first member's pushes", async () => {
    const { parent, device } = await createPushFamily();
    await enqueueDeliveries(createContext(server.runtime));
    await registerDevice(parent, device.pushToken);
    await server.runJobs();
    expect(push.send).not.toHaveBeenCalled();
  });

  test.each(['/session', '/session/device'])('DELETE %s stops pushes', async (path) => {
    const { child } = await createPushFamily();
    await child.delete(path);
    await server.runJobs();
    expect(push.send).not.toHaveBeenCalled();
  });
});

describe('push', () => {
  test('concurrent processes send it once', async () => {
    const { device } = await createPushFamily();
    await runJobsConcurrently(server, { push });
    expect(push.send.mock.calls).toEqual([[device.id, 'Coins', 'Ada gave you a bonus of 5 coins: Birthday']]);
  });

  test("it is in the reader's language", async () => {
    const { child, device } = await createPushFamily();
    await child.put('/session/language', { language: 'hi' });
    await server.runJobs();
    expect(push.send).toHaveBeenCalledWith(device.id, 'सिक्के', expect.stringContaining('बोनस'));
  });

  test('only the failed push is sent again', async () => {
    const { device: failingDevice } = await createPushFamily();
    const { device: workingDevice } = await createPushFamily();
    push.send.mockRejectedValueOnce(new Error('Service unavailable'));
    for (let runIndex = 0; runIndex < 3; runIndex += 1) await server.runJobs();
    expect(listPushedDeviceIds()).toEqual([failingDevice.id, workingDevice.id, failingDevice.id]);
  });

  test('it survives a 12-hour outage', async () => {
    await createPushFamily();
    push.send.mockRejectedValue(new Error('Service unavailable'));
    for (let hourIndex = 0; hourIndex < 12; hourIndex += 1) {
      await server.runJobs();
      server.clock.advanceBy(HOUR_MS);
    }
    push.send.mockReset();
    await server.runJobs();
    expect(push.send).toHaveBeenCalledOnce();
  });

  test('the family can write while a send is in progress', async () => {
    const { child } = await createPushFamily();
    const { items } = await child.get('/notifications');
    push.send.mockImplementation(() => child.post('/notifications/read', { lastId: items[0].id }));
    await server.runJobs();
    expect((await child.get('/home')).overview.unreadNotificationCount).toBe(0);
  });

  test('a claim by a process that exited is taken over when its lease expires', async () => {
    await createPushFamily();
    const exitedContext = createContext(server.runtime);
    await enqueueDeliveries(exitedContext);
    await claimDeliveries(exitedContext, 'push');
    await server.runJobs();
    expect(push.send).not.toHaveBeenCalled();
    server.clock.advanceBy(3 * MINUTE_MS);
    await server.runJobs();
    expect(push.send).toHaveBeenCalledOnce();
  });
});

describe('e-mail', () => {
  test('concurrent processes send it once, to adults only', async () => {
    const { parent } = await createEmailFamily();
    await runJobsConcurrently(server, { push });
    expect(server.inbox.messages).toMatchObject([{ to: parent.email, subject: 'Today is Leo’s birthday!' }]);
  });

  test('the body lists the detail lines', async () => {
    const detailLines = [1, 2].map((count) => ({ messageKey: 'common.coins', messageParams: { count } }));
    await createEmailFamily({ detailLines });
    await server.runJobs();
    expect(server.inbox.messages[0].text).toContain('birthday!\n\n1 coin\n2 coins\n');
  });

  test('a line break in a name stays in the subject', async () => {
    const { parent } = await createEmailFamily({ messageParams: { name: 'Zoé\r\nBcc: other@example.com' } });
    await server.runJobs();
    expect(server.inbox.messages).toMatchObject([
      { to: parent.email, subject: 'Today is Zoé Bcc: other@example.com’s birthday!' },
    ]);
  });

  test('a failing mail server delays it without losing it', async () => {
    await createEmailFamily();
    const send = vi
      .spyOn(server.runtime.services.mail, 'send')
      .mockRejectedValueOnce(new Error('ECONNREFUSED'));
    onTestFinished(() => send.mockRestore());
    await server.runJobs();
    expect(server.inbox.messages).toHaveLength(0);
    await server.runJobs();
    expect(server.inbox.messages).toHaveLength(1);
  });

  test('a deleted family gets none', async () => {
    const { family } = await createEmailFamily();
    await server.query('update families set deleted_at = created_at where id = $1', [family.id]);
    await server.runJobs();
    expect(server.inbox.messages).toEqual([]);
  });
});
