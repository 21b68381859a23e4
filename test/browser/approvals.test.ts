import { test } from 'vitest';

import {
  addMember,
  createFamily,
  createTask,
  earnCoins,
  getViewer,
  giveCoins,
  submitCompletion,
  updateMember,
} from '../support/families';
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
import { startCountingTaps } from './support/tapCounter';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

test("one tap approves a row, and the child's open screen shows the reward", async () => {
  const { parent, child } = await createFamily(server);
  await submitCompletion(parent, child);
  const [parentPage, childPage] = await Promise.all([openDevice(parent), openDevice(child)]);
  await expect(getVisibleText(childPage, 'Waiting for approval')).toBeVisible();
  const getTapCount = await startCountingTaps(parentPage);

  await tapButton(parentPage, 'Approve: Feed the cat, Mia');

  await expect(getVisibleText(childPage, 'You earned 50 coins!')).toBeVisible();
  await expect(parentPage.getByRole('group', { name: 'If everyone cashed out' })).toContainText('$5.00');
  expect(await getTapCount()).toBe(1);
});

test('a slow double tap does not approve the next row or undo the first', async () => {
  const { parent, child } = await createFamily(server);
  await submitCompletion(parent, child);
  await submitCompletion(parent, child, { title: 'Make the bed', reward: 5 });
  const page = await openDevice(parent);
  const { x, y, width, height } = await page
    .getByRole('button', { name: 'Approve: Feed the cat' })
    .boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page.getByRole('button', { name: 'Mia, To spend: 40' })).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getVisibleText(page, '1 waiting for you')).toBeVisible();
  expect((await getViewer(child)).lifetimeEarned).toBe(50);
});

test('two taps approve the rows shown, report one decided elsewhere, and leave a later one waiting', async () => {
  const { parent, child } = await createFamily(server);
  const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
  const requests = [];
  for (const title of ['Bed', 'Dishes', 'Cat', 'Plants', 'Bins']) {
    requests.push(await submitCompletion(parent, child, { title, reward: 10 }));
  }
  const page = await openDevice(parent);
  const getTapCount = await startCountingTaps(page);

  await tapButton(page, 'Approve all');
  await submitCompletion(parent, child, { title: 'Late', reward: 10 });
  await expect(getVisibleText(page, '6 waiting for you')).toBeVisible();
  await secondParent.post(`/requests/${requests[1].id}/reject`);
  await tapButton(page, 'Approve 5');

  const report = page.getByRole('dialog', { name: '1 couldn’t be approved' });
  await expect(report).toContainText('Ben already rejected this.');
  await expect(page.getByRole('button', { name: 'Approve: Late, Mia' })).toBeVisible();
  expect((await getViewer(child)).lifetimeEarned).toBe(40);
  expect(await getTapCount()).toBe(2);
});

test('the approval sheet previews the split of a changed amount and pays it', async () => {
  const { parent, child } = await createFamily(server);
  await submitCompletion(parent, child);
  const page = await openDevice(parent);
  await page.getByRole('button', { name: /^Feed the cat/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Feed the cat' });
  await fillField(sheet, 'Reward in coins', '70');
  await expect(sheet.getByRole('group', { name: 'Savings (20%)' })).toContainText('+14');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(sheet, 'Approve');
  await expect(page.getByRole('button', { name: 'Mia, To spend: 56, Savings: 14' })).toBeVisible();
});

test("a child's proposal appears in the queue, and approving it opens a task", async () => {
  const { parent, child } = await createFamily(server);
  const [parentPage, childPage] = await Promise.all([
    openDevice(parent),
    openDevice(child, { path: 'tasks' }),
  ]);
  await tapButton(childPage, 'Propose a task');
  await fillField(childPage, 'What will you do?', 'Wash car');
  await fillField(childPage, 'For how many coins?', '30');
  await tapButton(childPage, 'Send my idea');

  await expect(parentPage.getByRole('button', { name: /^Wash car, 30 coins, Task idea/ })).toBeVisible();
  await tapButton(parentPage, 'Approve: Wash car, Mia');

  await expect(childPage.getByRole('button', { name: 'Done: Wash car' })).toBeVisible();
});

test('approving a goal redemption under locked savings asks for the PIN', async () => {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 30);
  await updateMember(parent, child, { savingsLocked: true });
  const goal = await child.post('/goals', { title: 'Kite', target: 30 });
  await child.post(`/goals/${goal.id}/deposit`, { coins: 30, from: 'spendable' });
  await child.post(`/goals/${goal.id}/redeem`);
  server.clock.setTime('2027-03-01T11:00:00Z');
  const page = await openDevice(parent);

  await tapButton(page, 'Approve: Kite, Mia');
  await enterPin(page);

  await expect(page.getByRole('button', { name: 'Mia, To spend: 0, Savings: 0', exact: true })).toBeVisible();
});

test('an approval is undone from Recently approved, and waits on Home again', async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  const page = await openDevice(parent);
  await page.getByRole('button', { name: 'Recently approved' }).click();
  await tapButton(page, 'Undo: Feed the cat, Mia');
  await tapButton(page, 'Undo approval');
  await expect(getVisibleText(page, 'Nothing to undo')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Approve: Feed the cat, Mia' })).toBeVisible();
});

test('a task marked done for a child with no device is paid and shows in the week grid', async () => {
  const { parent, child } = await createFamily(server);
  await createTask(parent, { assigneeId: child.id, recurrence: 'daily' });
  server.clock.setTime('2027-03-02T10:00:00Z');
  const page = await openDevice(parent);
  await page.getByRole('button', { name: 'Mia, To spend: 0, Savings: 0', exact: true }).click();
  await tapButton(page, 'Done: Feed the cat');
  await expect(page.getByRole('img', { name: 'Feed the cat, Monday: Missed, Tuesday: Done' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'To spend' })).toContainText('40');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a bonus is paid after the PIN is entered', async () => {
  const { parent, child } = await createFamily(server);
  const page = await openDevice(parent, { path: `member-overview?memberId=${child.id}` });
  await tapButton(page, 'Give a bonus');
  await fillField(page, 'Coins', '15');
  await fillField(page, 'What is it for?', 'Helped Grandma');
  await tapButton(page, 'Give coins');
  await enterPin(page);
  await expect(page.getByRole('group', { name: 'To spend' })).toContainText('15');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("a holiday pause from Home hides the child's tasks until it is resumed", async () => {
  const { parent, child } = await createFamily(server);
  await createTask(parent, { assigneeId: child.id, recurrence: 'daily' });
  const [parentPage, childPage] = await Promise.all([openDevice(parent), openDevice(child)]);
  await parentPage.getByRole('button', { name: 'Holiday pause' }).click();
  await tapButton(parentPage, 'Pause tasks');
  await expect(getVisibleText(childPage, 'Holiday time!')).toBeVisible();
  await tapButton(parentPage, 'Resume tasks');
  await expect(childPage.getByRole('button', { name: 'Done: Feed the cat' })).toBeVisible();
});

test("the amount owed leaves out a parent's chip-in, which cannot be cashed out", async () => {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 30);
  const goal = await child.post('/goals', { title: 'Kite', target: 100 });
  await parent.post(`/goals/${goal.id}/chip-in`, { coins: 50 });
  const page = await openDevice(parent);
  await expect(page.getByRole('group', { name: 'If everyone cashed out' })).toContainText('$3.00');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
