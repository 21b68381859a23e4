import { afterAll, beforeAll, test } from 'vitest';

import { startProductionServer } from '../support/productionServer';
import { createTestEnvironment } from '../support/testEnvironment';
import { expect, fillField, getVisibleText, setUpBrowser, tapButton } from './support/browser';

const server = {};
let environment;
beforeAll(async () => {
  environment = await createTestEnvironment();
  Object.assign(server, await startProductionServer(environment));
});
afterAll(async () => {
  await server.stop?.();
  await environment?.close();
});
const openDevice = setUpBrowser(server);

async function signInAndCreateFamily(email) {
  const page = await openDevice();
  await tapButton(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.getLatestCode(email));
  await tapButton(page, 'Continue');

  await page.getByRole('button', { name: 'Create a family' }).click();
  await fillField(page, 'Family name', 'The Okafors');
  await fillField(page, 'Your name', 'Ada');
  await fillField(page, 'Coins per 1 unit of money', '10');
  await fillField(page, 'Parent PIN', '1234');
  await tapButton(page, 'Create family');
  return page;
}

async function inviteChild(parentPage) {
  await parentPage.getByRole('button', { name: 'Add a member' }).first().click();
  await fillField(parentPage, 'Name', 'Mia');
  await tapButton(parentPage, 'Add member');
  const inviteCode = await getVisibleText(parentPage, /^\w{4}-\w{4}$/).textContent();

  const childPage = await openDevice();
  await tapButton(childPage, 'Join with a code');
  await fillField(childPage, 'Invite code', inviteCode);
  await tapButton(childPage, 'Join family');
  return childPage;
}

async function createTaskForChild(parentPage) {
  await parentPage.goto('tasks');
  await tapButton(parentPage, 'New task');
  await fillField(parentPage, 'Title', 'Feed the cat');
  await fillField(parentPage, 'Reward in coins', '50');
  await tapButton(parentPage, 'Add task');
  await parentPage.getByRole('tab', { name: 'Home' }).click();
}

test('a new user creates a family, and Home opens with the first-run prompts', async () => {
  const page = await signInAndCreateFamily('first@example.com');
  await expect(getVisibleText(page, 'Add your first task').first()).toBeVisible();
  await expect(getVisibleText(page, 'Add a member').first()).toBeVisible();
});

test('an approved 50-coin task at 20% gives 40 and 10, with two history rows', async () => {
  const parentPage = await signInAndCreateFamily('second@example.com');
  const childPage = await inviteChild(parentPage);
  await createTaskForChild(parentPage);
  await tapButton(childPage, 'Done: Feed the cat');
  await parentPage.getByRole('button', { name: /^Approve: Feed the cat/ }).click();

  await expect(
    childPage.getByRole('group', { name: 'To spend' }).getByRole('img', { name: '40 coins', exact: true }),
  ).toBeVisible();
  await expect(
    childPage.getByRole('group', { name: 'Savings' }).getByRole('img', { name: '10 coins', exact: true }),
  ).toBeVisible();
  await childPage.getByRole('tab', { name: 'More' }).click();
  await tapButton(childPage, 'History');
  await expect(childPage.getByRole('button', { name: 'Feed the cat' })).toHaveText([/\+10/, /\+40/]);
});
