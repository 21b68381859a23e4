import { test } from 'vitest';

import { createTask, earnCoins, submitCompletion } from '../support/families';
import { createPremiumFamily, earnOnDates, setDate, setPlan } from '../support/leaderboard';
import {
  enterPin,
  expect,
  getVisibleText,
  listAccessibilityViolations,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

function getBoardRows(page) {
  return page.getByRole('list', { name: 'Leaderboard' }).getByRole('button');
}

test('the board re-orders live when a parent approves and undoes', async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnCoins(parent, mia, 20);
  const request = await submitCompletion(parent, leo, { reward: 50 });
  const page = await openDevice(leo, { path: 'leaderboard', reducedMotion: 'no-preference' });
  await expect(getBoardRows(page).last()).toHaveAccessibleName(/^Leo, You, 0 coins, \+50 waiting/);

  await parent.post(`/requests/${request.id}/approve`);
  await expect(getBoardRows(page).first()).toHaveAccessibleName(/^Leo, You, 1st place, 50 coins/);
  await parent.post(`/requests/${request.id}/undo`);
  await expect(getBoardRows(page).first()).toHaveAccessibleName(/^Mia, 1st place, 20 coins/);
});

test('rows move to their new places with an animation', async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnCoins(parent, mia, 20);
  const request = await submitCompletion(parent, leo, { reward: 50 });
  const page = await openDevice(leo, { path: 'leaderboard', reducedMotion: 'no-preference' });
  const list = page.getByRole('list', { name: 'Leaderboard' });
  await list.evaluate((element) =>
    element.addEventListener('animationstart', () => element.setAttribute('data-animated', 'true')),
  );
  await parent.post(`/requests/${request.id}/approve`);
  await expect(list).toHaveAttribute('data-animated', 'true');
});

test('a row opens the tasks and days behind its number', async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnCoins(parent, mia, 20, { title: 'Water the plants' });
  await earnOnDates(server, parent, [['2027-03-03', mia, 15]]);
  const page = await openDevice(leo, { path: 'leaderboard' });
  await getBoardRows(page).first().click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Wednesday, March 3', 'Monday, March 1']);
  await expect(page.getByRole('img', { name: '35 coins', exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'Water the plants')).toBeVisible();
});

test('one tap on the next step opens its task', async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnCoins(parent, mia, 22);
  await earnCoins(parent, leo, 10);
  const task = await createTask(parent, { title: 'Walk the dog', reward: 15, assigneeId: leo.id });
  const page = await openDevice(leo, { path: 'leaderboard' });
  await tapButton(page, '12 coins behind 1st place: Walk the dog pays 15');
  await expect(page).toHaveURL(new RegExp(`/task\\?taskId=${task.id}`));
});

test('a member pages back through past weeks', async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnOnDates(server, parent, [
    ['2027-03-02', mia, 20],
    ['2027-03-09', leo, 30],
  ]);
  setDate(server, '2027-03-15');
  const page = await openDevice(leo, { path: 'leaderboard' });
  await tapButton(page, 'Past winners');
  await tapButton(page, 'Mar 8 – Mar 14, Leo won with 30 coins');
  await tapButton(page, 'Earlier');
  await expect(getVisibleText(page, 'Mia earned the most coins: 20.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Earlier' })).toBeDisabled();
});

test('a parent takes a member off the board with the PIN', async () => {
  const { parent } = await createPremiumFamily(server);
  const page = await openDevice(parent, { path: 'leaderboard' });
  await tapButton(page, 'Board settings');
  await page.getByRole('switch', { name: 'Mia' }).click();
  await tapButton(page, 'Save');
  await enterPin(page);
  await expect(getBoardRows(page)).toHaveText([/Leo/]);
});

test('the board appears live when the operator upgrades a Free family', async () => {
  const { family, parent } = await createPremiumFamily(server, { plan: 'free' });
  const page = await openDevice(parent, { path: 'leaderboard' });
  await expect(getVisibleText(page, family.id)).toBeVisible();
  await setPlan(server, family, 'premium');
  await expect(getBoardRows(page)).toHaveCount(2);
});

test.each([
  ['leaderboard', 'The week’s highlights'],
  ['leaderboard-history', 'Weeks won'],
  ['leaderboard-period?date=2027-03-01', 'Most coins'],
  ['leaderboard-member?memberId=:id', 'Waiting for approval'],
  ['leaderboard-settings', 'Who is on the board'],
  ['upgrade', 'Your family has Premium'],
])('%s has no accessibility violation', async (path, loadedText) => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnOnDates(server, parent, [
    ['2027-03-02', leo, 20],
    ['2027-03-09', mia, 30],
  ]);
  await submitCompletion(parent, mia);
  const page = await openDevice(parent, { path: path.replace(':id', mia.id) });
  await expect(getVisibleText(page, loadedText, { exact: true })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
