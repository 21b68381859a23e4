import { test } from 'vitest';

import { createFamily, createTask } from '../support/families';
import {
  expect,
  getVisibleText,
  saveScreenshot,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

const isApiUrl = (url) => !url.pathname.startsWith('/app');

async function openChildDevice() {
  const { parent, child } = await createFamily(server);
  const task = await createTask(parent, { assigneeId: child.id });
  await createTask(parent, { assigneeId: child.id, title: 'Make the bed' });
  const page = await openDevice(child, { height: 1000 });
  await page.waitForFunction(
    (memberId) => localStorage.getItem(`kaurimi:cache:${memberId}`)?.includes('Make the bed'),
    child.id,
  );
  const listPendingTitles = async () =>
    (await parent.get('/home')).overview.pendingRequests.map(({ title }) => title);
  return { parent, child, task, page, listPendingTitles };
}

/** Unlike setOffline, this keeps the bundle loadable, as it is on a phone. */
function blockApi(page) {
  return page.route(isApiUrl, (route) => route.abort());
}

test('a task marked done offline shows "pending sync", then syncs', async () => {
  const { page, listPendingTitles } = await openChildDevice();
  await page.context().setOffline(true);
  await tapButton(page, 'Done: Feed the cat');
  await expect(getVisibleText(page, 'Pending sync', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'offline');
  expect(await listPendingTitles()).toEqual([]);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Pending sync')).toHaveCount(0);
  expect(await listPendingTitles()).toEqual(['Feed the cat']);
});

test('queued actions survive a reload on cached data, and sync in order', async () => {
  const { page, listPendingTitles } = await openChildDevice();
  await blockApi(page);
  await tapButton(page, 'Done: Make the bed');
  await tapButton(page, 'Done: Feed the cat');
  await page.reload();
  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  await expect(getVisibleText(page, 'Pending sync', { exact: true })).toHaveCount(2);

  await page.unrouteAll();
  await expect.poll(listPendingTitles).toEqual(['Make the bed', 'Feed the cat']);
});

test('a write whose reply is lost is sent again and applied once', async () => {
  const { page, listPendingTitles } = await openChildDevice();
  await page.route(
    '**/done',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const secondReply = page.waitForResponse('**/done');
  await tapButton(page, 'Done: Feed the cat');
  expect((await secondReply).status()).toBe(200);
  expect(await listPendingTitles()).toEqual(['Feed the cat']);
});

test('an action refused at sync stays with its reason until it is dismissed, and blocks no other', async () => {
  const { parent, task, page, listPendingTitles } = await openChildDevice();
  await blockApi(page);
  await tapButton(page, 'Done: Feed the cat');
  await tapButton(page, 'Done: Make the bed');
  await parent.delete(`/tasks/${task.id}`);
  await page.unrouteAll();
  await expect.poll(listPendingTitles).toEqual(['Make the bed']);

  await page.reload();
  await expect(page.getByRole('alert')).toContainText(/Feed the cat.*may have been removed/);
  await saveScreenshot(page, 'refused-action');
  await tapButton(page, 'Dismiss');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("signing out warns about unsynced actions, then leaves none of the member's data on the device", async () => {
  const { page } = await openChildDevice();
  await blockApi(page);
  await tapButton(page, 'Done: Feed the cat');
  await page.goto('settings');
  await tapButton(page, 'Sign out');
  await expect(getVisibleText(page, '1 action hasn’t synced yet')).toBeVisible();
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('button', { name: 'Join with a code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Feed the cat|Mia|token/);
});
