import { test } from 'vitest';

import { generateEmail } from '../support/families';
import {
  enterPin,
  expect,
  fillField,
  getVisibleText,
  saveScreenshot,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';
import { readInviteCode } from './support/members';

const JOURNEY_TIMEOUT_MS = 240_000;

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function confirmNewEmail(page) {
  const email = generateEmail();
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, email)).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.getLatestCode(email));
  await tapButton(page, 'Continue');
}

async function createFamilyAs(name) {
  const page = await openDevice();
  await tapButton(page, 'Continue with e-mail');
  await confirmNewEmail(page);
  await page.getByRole('button', { name: 'Create a family' }).click();
  await fillField(page, 'Family name', 'Flat 4B');
  await fillField(page, 'Your name', name);
  await fillField(page, 'Parent PIN', '1234');
  await tapButton(page, 'Create family');
  return page;
}

async function invitePartner(ownerPage, name) {
  await ownerPage.getByRole('button', { name: 'Add a member' }).click();
  await fillField(ownerPage, 'Name', name);
  await ownerPage.getByRole('radio', { name: 'Adult' }).click();
  await tapButton(ownerPage, 'Add member');
  const inviteCode = await readInviteCode(ownerPage);
  await tapButton(ownerPage, 'Done');

  const page = await openDevice();
  await tapButton(page, 'Join with a code');
  await fillField(page, 'Invite code', inviteCode);
  await tapButton(page, 'Join family');
  await confirmNewEmail(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return page;
}

async function grantParentRights(page, name) {
  await openTab(page, 'More');
  await tapButton(page, 'Members');
  await tapButton(page, `${name}, Adult`);
  const rightsSwitch = page.getByRole('switch', { name: 'Parent rights' });
  await rightsSwitch.click();
  await enterPin(page);
  await expect(rightsSwitch).toBeChecked();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

async function assignTask(page, { title, reward, assigneeName }) {
  await openTab(page, 'Tasks');
  await tapButton(page, 'New task');
  await fillField(page, 'Title', title);
  await fillField(page, 'Reward in coins', reward);
  await page.getByRole('radio', { name: assigneeName }).click();
  await tapButton(page, 'Add task');
  await openTab(page, 'Home');
}

test(
  'a couple with no children both earn, and approve each other',
  { timeout: JOURNEY_TIMEOUT_MS },
  async () => {
    const adaPage = await createFamilyAs('Ada');
    const benPage = await invitePartner(adaPage, 'Ben');
    await grantParentRights(adaPage, 'Ben');
    await assignTask(adaPage, { title: 'Cook dinner', reward: '50', assigneeName: 'Ben' });
    await assignTask(benPage, { title: 'Do the taxes', reward: '100', assigneeName: 'Ada' });

    await tapButton(adaPage, 'Done: Do the taxes');
    await expect(getVisibleText(adaPage, 'Waiting for another parent')).toBeVisible();
    await expect(adaPage.getByRole('button', { name: 'Approve: Do the taxes' })).toHaveCount(0);
    await tapButton(benPage, 'Done: Cook dinner');
    await tapButton(benPage, 'Approve: Do the taxes, Ada');
    await saveScreenshot(benPage, 'couple-home');
    await tapButton(adaPage, 'Approve: Cook dinner, Ben');

    await expect
      .poll(() => server.query('select name, spendable, savings from members order by name'))
      .toEqual([
        { name: 'Ada', spendable: 80, savings: 20 },
        { name: 'Ben', spendable: 40, savings: 10 },
      ]);
  },
);
