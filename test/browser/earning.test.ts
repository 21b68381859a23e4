import { DAY_MS } from '@kaurimi/core/rules/duration';
import { test } from 'vitest';

import { createTask, earnCoins, updateMember } from '../support/families';
import { completeAndApprove, completeTask, createFamilyWithTask, fetchTask } from '../support/tasks';
import {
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

function setUpTaskForMia(fields = {}) {
  return createFamilyWithTask(server, ({ mia }) => ({ assigneeId: mia.id, ...fields }));
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getFigure(page, name) {
  return page.getByRole('group', { name, exact: true }).getByRole('img');
}

function getCelebration(page) {
  return page.getByRole('region', { name: 'New reward' });
}

async function listRequests(parent) {
  return (await parent.get('/requests')).items;
}

test('the first task and its split are visible without scrolling', async () => {
  const { mia } = await setUpTaskForMia();
  const page = await openDevice(mia);
  await expect(getButton(page, 'Done: Feed the cat')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, '40 to spend, 10 saved')).toBeInViewport();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('one tap marks a task done, and one more takes it back', async () => {
  const { parent, mia } = await setUpTaskForMia();
  const page = await openDevice(mia);
  await tapButton(page, 'Done: Feed the cat');
  await expect(getButton(page, '50 coins waiting')).toBeVisible();
  await expect.poll(() => listRequests(parent)).toMatchObject([{ status: 'pending' }]);
  await tapButton(page, 'Take back: Feed the cat');
  await expect(getButton(page, '0 coins waiting')).toBeVisible();
  await expect.poll(() => listRequests(parent)).toMatchObject([{ status: 'cancelled' }]);
});

test('a second tap on the same spot completes no other task', async () => {
  const { parent, mia } = await setUpTaskForMia({ autoApprove: true });
  await createTask(parent, { title: 'Make the bed', assigneeId: mia.id });
  const page = await openDevice(mia);
  const { x, y, width, height } = await getButton(page, 'Done: Feed the cat').boundingBox();
  await tapButton(page, 'Done: Feed the cat');
  await expect(getCelebration(page)).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(getButton(page, 'Done: Make the bed')).toBeVisible();
  expect(await listRequests(parent)).toHaveLength(1);
});

test("a claim takes the task from a sibling's screen until it is given back", async () => {
  const { mia, leo } = await setUpTaskForMia({ assigneeId: null });
  const miaPage = await openDevice(mia);
  const leoPage = await openDevice(leo);
  await expect(getButton(leoPage, 'Done: Feed the cat')).toBeVisible();
  await tapButton(miaPage, 'I’ll do it: Feed the cat');
  await expect(getButton(leoPage, 'Done: Feed the cat')).toBeHidden();
  await tapButton(miaPage, 'Give back: Feed the cat');
  await expect(getButton(leoPage, 'Done: Feed the cat')).toBeVisible();
});

test("an approval is celebrated on the child's open screen, with the praise", async () => {
  const { parent, mia, task } = await setUpTaskForMia();
  const request = await completeTask(mia, task);
  const page = await openDevice(mia, { reducedMotion: 'no-preference' });
  await expect(getButton(page, '50 coins waiting')).toBeVisible();
  await parent.post(`/requests/${request.id}/approve`, { note: 'Great job!' });
  await expect(getCelebration(page).getByRole('img', { name: '40 to spend, 10 saved' })).toBeInViewport();
  await expect(getCelebration(page)).toContainText('Ada says: Great job!');
  await expect(getFigure(page, 'To spend')).toHaveAccessibleName('40 coins');
  await expect(getFigure(page, 'Savings')).toHaveAccessibleName('10 coins');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('approvals that came while the app was closed are celebrated once', async () => {
  const { parent, mia } = await setUpTaskForMia();
  await earnCoins(parent, mia, 50);
  await earnCoins(parent, mia, 10);
  const page = await openDevice(mia);
  await expect(getCelebration(page)).toContainText('You earned 60 coins!');
  await page.goto('about:blank');
  await earnCoins(parent, mia, 5);
  await page.goto('');
  await expect(getCelebration(page)).toContainText('You earned 5 coins!');
});

test('the screen catches up with an approval made during a dropped connection', async () => {
  const { parent, mia, task } = await setUpTaskForMia();
  const request = await completeTask(mia, task);
  const page = await openDevice(mia);
  await expect(getButton(page, '50 coins waiting')).toBeVisible();
  await page.context().setOffline(true);
  for (const socket of server.fastify.websocketServer.clients) socket.terminate();
  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  await parent.post(`/requests/${request.id}/approve`);
  await page.context().setOffline(false);
  await expect(getCelebration(page)).toContainText('You earned 50 coins!');
});

test('a daily task done offline before and after midnight syncs as two occurrences', async () => {
  const { parent, mia } = await setUpTaskForMia({ recurrence: 'daily' });
  const page = await openDevice(mia);
  await expect(getButton(page, 'Done: Feed the cat')).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, 'Done: Feed the cat');
  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  server.clock.advanceBy(DAY_MS);
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + DAY_MS);
  await tapButton(page, 'Done: Feed the cat');
  await page.context().setOffline(false);
  await expect
    .poll(() => listRequests(parent))
    .toMatchObject([{ workDate: '2027-03-02' }, { workDate: '2027-03-01' }]);
});

test('a rejected task shows the reason and can be done again', async () => {
  const { parent, mia, task } = await setUpTaskForMia();
  const request = await completeTask(mia, task);
  await parent.post(`/requests/${request.id}/reject`, { reason: 'The bowl is empty' });
  const page = await openDevice(mia);
  await expect(getVisibleText(page, 'The bowl is empty')).toBeVisible();
  await tapButton(page, 'Done: Feed the cat');
  await expect.poll(() => fetchTask(mia, task)).toMatchObject({ status: 'done' });
});

test('a proposal is listed under Tasks once it is sent', async () => {
  const { mia } = await setUpTaskForMia();
  const page = await openDevice(mia, { path: 'propose-task' });
  await fillField(page, 'What will you do?', 'Wash car');
  await fillField(page, 'For how many coins?', '30');
  await tapButton(page, 'Send my idea');
  await expect(getButton(page, 'Take back: Wash car')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a reward opens a receipt with the approver, the rounding and both rows', async () => {
  const { parent, mia, task } = await setUpTaskForMia({ reward: 7 });
  await updateMember(parent, mia, { savePercent: 15 });
  await completeAndApprove(parent, mia, task);
  const page = await openDevice(mia);
  await tapButton(page, 'See the receipt');
  await expect(page.getByRole('group', { name: 'Approved by' })).toContainText('Ada');
  await expect(getVisibleText(page, /15% of 7 is 1\.05\..*rounded down to 1\./)).toBeVisible();
  await expect(getFigure(page, 'To spend')).toHaveAccessibleName('+6 coins');
  await expect(getFigure(page, 'Savings')).toHaveAccessibleName('+1 coin');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('approvals on 3 consecutive days award the 3-day badge', async () => {
  const { parent, mia } = await setUpTaskForMia({ recurrence: 'daily' });
  const childPage = await openDevice(mia);
  const parentPage = await openDevice(parent);
  for (const streakDays of [1, 2, 3]) {
    server.clock.advanceBy(DAY_MS);
    await childPage.reload();
    await expect(getVisibleText(childPage, `March ${streakDays + 1}`)).toBeVisible();
    await tapButton(childPage, 'Done: Feed the cat');
    await parentPage.getByRole('button', { name: /^Approve\b.*Feed the cat/ }).click();
    await expect(getVisibleText(childPage, `${streakDays}-day streak`)).toBeVisible();
  }
  await childPage.getByRole('button', { name: /^Days in a row: 3/ }).click();
  await expect(childPage.getByRole('img', { name: '3 days in a row, Earned Mar 4' })).toBeVisible();
  await expect(childPage.getByRole('img', { name: '7 days in a row, Not yet' })).toBeVisible();
  expect(await listAccessibilityViolations(childPage)).toEqual([]);
});
