import { DAY_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import { createFamily, earnCoins, giveCoins } from '../../test/support/families';
import { listInboxTexts } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

/** The child has one notification for each of the bonuses 1, 2, … `notificationCount`. */
async function createNotifiedFamily(notificationCount) {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 1);
  for (let coins = 2; coins <= notificationCount; coins += 1) {
    await parent.post(`/members/${child.id}/adjustments`, { coins, note: 'Birthday' });
  }
  return { parent, child, page: await child.get('/notifications') };
}

async function listReadFlags(member) {
  return (await member.get('/notifications')).items.map(({ readAt }) => readAt !== null);
}

test('the inbox is paged, newest first', async () => {
  const { child, page } = await createNotifiedFamily(101);
  expect(page.items[0].text).toBe('Ada gave you a bonus of 101 coins: Birthday');
  expect(await child.get(`/notifications?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ text: 'Ada gave you a bonus of 1 coin: Birthday' }],
    nextCursor: null,
  });
});

test("an earlier notification follows the reader's new language", async () => {
  const { child } = await createNotifiedFamily(1);
  await child.put('/session/language', { language: 'fr' });
  expect((await listInboxTexts(child, 'coins'))[0]).toContain('Ada t’a donné un bonus');
});

test("message syntax in a user's text is shown as typed", async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 5, { title: '$t(common.appName) {{name}}' });
  expect(await listInboxTexts(child, 'coins')).toEqual([
    'You earned 5 coins for “$t(common.appName) {{name}}”.',
  ]);
});

test('marking one notification leaves the others unread', async () => {
  const { child, page } = await createNotifiedFamily(3);
  const { id } = page.items[1];
  await child.post('/notifications/read', { firstId: id, lastId: id });
  expect(await listReadFlags(child)).toEqual([false, true, false]);
});

test('marking all leaves a later notification unread', async () => {
  const { parent, child, page } = await createNotifiedFamily(2);
  await giveCoins(parent, child, 3);
  await child.post('/notifications/read', { lastId: page.items[0].id });
  expect(await listReadFlags(child)).toEqual([false, true, true]);
});

test('the badge counts unread notifications', async () => {
  const { child, page } = await createNotifiedFamily(3);
  await child.post('/notifications/read', { lastId: page.items[2].id });
  expect((await child.get('/home')).overview.unreadNotificationCount).toBe(2);
});

test("a member cannot mark another member's notifications", async () => {
  const { parent, child, page } = await createNotifiedFamily(1);
  await parent.post('/notifications/read', { lastId: page.items[0].id });
  expect(await listReadFlags(child)).toEqual([false]);
});

test('a notification is deleted after 90 days', async () => {
  const { parent, child } = await createNotifiedFamily(1);
  server.clock.advanceBy(2 * DAY_MS);
  await giveCoins(parent, child, 2);
  server.clock.advanceBy(89 * DAY_MS);
  await server.runJobs();
  expect(await listInboxTexts(child, 'coins')).toEqual(['Ada gave you a bonus of 2 coins: Birthday']);
});
