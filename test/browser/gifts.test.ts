import { test } from 'vitest';

import { createLinkedFamily, createPremiumFamily } from '../support/community';
import { generateEmail, getViewer } from '../support/families';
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

async function issueLinkCode(parentPage) {
  await parentPage.getByRole('tab', { name: 'More' }).click();
  await tapButton(parentPage, 'Family links');
  await tapButton(parentPage, 'Link a relative');
  await fillField(parentPage, 'Relative’s name', 'Grandma Rose');
  await tapButton(parentPage, 'Create link code');
  const code = await getVisibleText(parentPage, /^\w{4}-\w{4}$/).textContent();
  await tapButton(parentPage, 'Done');
  return code;
}

async function signInFromWelcome(page, email) {
  await tapButton(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.getLatestCode(email));
  await tapButton(page, 'Continue');
}

async function sendGiftToMia(relativePage) {
  await tapButton(relativePage, 'Send gift to Mia');
  await fillField(relativePage, 'Coins', '25');
  await fillField(relativePage, 'Message (optional)', 'Happy birthday!');
  await tapButton(relativePage, 'Send gift');
  await expect(getVisibleText(relativePage, 'Waiting for a parent')).toBeVisible();
}

function approveQueuedRequest(parentPage) {
  return parentPage.getByRole('button', { name: /^Approve: / }).click();
}

test('a gift of 25 coins is credited only when a parent approves it', async () => {
  const { parent, child, relative } = await createLinkedFamily(server);
  const childPage = await openDevice(child);
  const spendableTile = childPage.getByRole('group', { name: 'To spend' });
  await sendGiftToMia(await openDevice(relative));
  expect(await getViewer(child)).toMatchObject({ spendable: 0 });

  await approveQueuedRequest(await openDevice(parent));
  await expect(spendableTile.getByRole('img', { name: '25 coins' })).toBeVisible();
});

test('a grandparent with no family goes from Welcome to a received gift', async () => {
  const { parent } = await createPremiumFamily(server);
  const email = generateEmail();
  const parentPage = await openDevice(parent);
  const code = await issueLinkCode(parentPage);

  const relativePage = await openDevice();
  await signInFromWelcome(relativePage, email);
  await relativePage.getByRole('button', { name: /Send gifts as a relative/ }).click();
  await fillField(relativePage, 'Link code', code.toLowerCase());
  await tapButton(relativePage, 'Use code');
  await expect(getVisibleText(parentPage, email)).toBeVisible();
  await expect(relativePage.getByRole('button', { name: 'Create or join a family' })).toBeVisible();
  await sendGiftToMia(relativePage);

  await tapButton(parentPage, 'Back');
  await parentPage.getByRole('tab', { name: 'Home' }).click();
  await approveQueuedRequest(parentPage);
  await expect(getVisibleText(relativePage, 'Received')).toBeVisible();
  expect(await listAccessibilityViolations(relativePage)).toEqual([]);
});

test('a relative who ends their only link returns to the Start screen', async () => {
  const { relative } = await createLinkedFamily(server);
  const page = await openDevice(relative);
  await tapButton(page, 'End the link with The Okafors');
  await tapButton(page, 'End link');
  await expect(getVisibleText(page, 'How would you like to start?')).toBeVisible();
});
