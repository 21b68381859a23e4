import { DAY_MS, HOUR_MS } from '@kaurimi/core/rules/duration';
import sharp from 'sharp';
import { test } from 'vitest';

import { createFamily, createTask, getViewer, giveCoins, updateMember } from '../support/families';
import { createGoalFamily, createSharedGoalFamily, depositCoins, getGoal } from '../support/goals';
import {
  enterPin,
  expect,
  fillField,
  getVisibleText,
  listAccessibilityViolations,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

async function submitNewGoal(page, title, coins) {
  await fillField(page, 'What is it?', title);
  await fillField(page, 'Price in coins', String(coins));
  await tapButton(page, 'Start saving');
}

test('a child creates, fills, reaches and redeems a goal', async () => {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 60);
  const page = await openDevice(child, { path: 'goals' });

  await tapButton(page, 'New goal');
  await submitNewGoal(page, 'Kite', 50);
  await tapButton(page, 'Add to Kite: 10');
  await tapButton(page, 'Add 10 coins');
  await expect(getVisibleText(page, '40 coins to go ($4.00)')).toBeVisible();
  await expect(getVisibleText(page, 'Pending sync')).toHaveCount(0);

  await tapButton(page, 'Add to Kite: Finish it');
  await tapButton(page, 'Add 40 coins');
  await tapButton(page.getByRole('dialog', { name: 'You did it!' }), 'Ask to get it: Kite');

  const parentPage = await openDevice(parent);
  await parentPage.getByRole('button', { name: /^Approve: .*Kite/ }).click();

  await expect(getVisibleText(page, 'On the trophy shelf since March 1, 2027.')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Kite, 50 coins, Saved on day one' })).toBeVisible();
  expect(await getViewer(child)).toMatchObject({ spendable: 10, savings: 0, goalBalance: 0 });
});

test('a goal that is created and filled offline syncs in order', async () => {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 60);
  const page = await openDevice(child, { path: 'goals' });
  await tapButton(page, 'New goal');

  await page.context().setOffline(true);
  await submitNewGoal(page, 'Kite', 50);
  await tapButton(page, 'Add to Kite: 10');
  await tapButton(page, 'Add 10 coins');
  await expect(getVisibleText(page, 'Pending sync: 2')).toBeVisible();
  await expect(getVisibleText(page, '50 coins to go')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, '40 coins to go')).toBeVisible();
  expect((await child.get('/goals')).items).toMatchObject([{ title: 'Kite', saved: 10 }]);
});

test('a photo from the library is uploaded with the goal', async () => {
  const { child } = await createFamily(server);
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
  const page = await openDevice(child, { path: 'goal-form' });

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Use a photo')]);
  await fileChooser.setFiles({
    name: 'kite.png',
    mimeType: 'image/png',
    buffer: await image.png().toBuffer(),
  });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await submitNewGoal(page, 'Kite', 50);
  await expect(getVisibleText(page, '50 coins to go')).toBeVisible();

  const [goal] = (await child.get('/goals')).items;
  expect((await child.request('GET', goal.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('closing a goal returns to the previous screen and moves its coins to savings', async () => {
  const { child } = await createGoalFamily(server, { savedCoins: 30 });
  const page = await openDevice(child, { path: 'goals' });
  await page.getByRole('button', { name: /^Bike,/ }).click();
  await tapButton(page, 'Close this goal');
  await tapButton(page, 'Close goal');
  await expect(getVisibleText(page, 'No goal right now')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Savings, 30 coins/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a parent chips in after entering the PIN', async () => {
  const { parent, goal } = await createGoalFamily(server);
  server.clock.advanceBy(HOUR_MS);
  const page = await openDevice(parent, { path: `goal?goalId=${goal.id}` });
  await tapButton(page, 'Chip in');
  await fillField(page, 'How many coins?', '25');
  await tapButton(page, 'Chip in 25 coins ($2.50)');
  await enterPin(page);
  await expect(getVisibleText(page, '75 coins to go')).toBeVisible();
});

test("approving a shared goal asks for the PIN when a sibling's savings are locked", async () => {
  const { parent, child, sibling, goal } = await createSharedGoalFamily(server, {
    savedCoins: 50,
    siblingCoins: 50,
  });
  await updateMember(parent, sibling, { savingsLocked: true });
  await child.post(`/goals/${goal.id}/redeem`);
  server.clock.advanceBy(HOUR_MS);
  const page = await openDevice(parent);
  await page.getByRole('button', { name: /^Approve: .*Bike/ }).click();
  await enterPin(page);
  await expect.poll(() => getGoal(child, goal)).toMatchObject({ status: 'closed' });
});

test('the what-if slider moves the forecast date', async () => {
  const { child, goal } = await createGoalFamily(server);
  server.clock.advanceBy(7 * DAY_MS);
  await depositCoins(child, goal, 10);
  const page = await openDevice(child, { path: `goal?goalId=${goal.id}` });
  await expect(page.getByRole('heading', { name: 'Around May 10' })).toBeVisible();
  // A click lands on the middle of the track, which is 10 more coins a week.
  await page.getByRole('slider', { name: 'Extra coins a week' }).click();
  await expect(getVisibleText(page, 'Around April 9: 31 days sooner')).toBeVisible();
});

test.each([
  ['goals', 'A full goal lands here'],
  ['goal', 'No date yet'],
  ['goal-form', 'Save together with'],
])('the %s screen has no accessibility violation', async (screenPath, loadedText) => {
  const { parent, child, goal } = await createSharedGoalFamily(server, { savedCoins: 30, siblingCoins: 20 });
  await createTask(parent, { assigneeId: child.id });
  const page = await openDevice(child, { path: `${screenPath}?goalId=${goal.id}` });
  await expect(getVisibleText(page, loadedText)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
