import { test } from 'vitest';

import { addMember, createFamily, signIn } from '../support/families';
import {
  expect,
  fillField,
  getVisibleText,
  listAccessibilityViolations,
  saveScreenshot,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

async function submitMailedCode(page, email) {
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.getLatestCode(email.trim().toLowerCase()));
  await saveScreenshot(page, 'sign-in-code');
  await tapButton(page, 'Continue');
}

test('a new user signs in with an address typed with capitals and spaces', async () => {
  const page = await openDevice();
  await expect(page.getByRole('heading', { name: 'Kaurimi' })).toBeVisible();
  await saveScreenshot(page, 'welcome');
  await tapButton(page, 'Continue with e-mail');
  await submitMailedCode(page, ' Ada@Example.com ');
  await expect(page.getByRole('button', { name: /Create a family/ })).toBeVisible();
  await saveScreenshot(page, 'start');
});

test('a child joins with a code typed in lower case', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const { inviteCode } = await parent.post('/members', { name: 'Mia', role: 'child' });
  const page = await openDevice();
  await tapButton(page, 'Join with a code');
  await fillField(page, 'Invite code', ` ${inviteCode.toLowerCase()}`);
  await tapButton(page, 'Join family');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getVisibleText(page, 'The Okafors')).toBeVisible();
  await saveScreenshot(page, 'more');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('an adult who joined by code confirms an e-mail address before Home opens', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const page = await openDevice(await addMember(server, parent, { name: 'Ben', role: 'adult' }));
  await submitMailedCode(page, 'ben@example.com');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the Create family form names an invalid value and keeps what was typed', async () => {
  const page = await openDevice(await signIn(server), { path: 'create-family' });
  await fillField(page, 'Family name', 'The Okafors');
  await fillField(page, 'Currency code', 'dollars');
  await tapButton(page, 'Create family');
  await expect(getVisibleText(page, 'Use a 3-letter currency code')).toBeVisible();
  await expect(page.getByLabel('Currency code')).toHaveValue('dollars');
  await saveScreenshot(page, 'create-family');
});

test('leaving a form with typed text asks first', async () => {
  const page = await openDevice(await signIn(server), { path: 'create-family', colorScheme: 'dark' });
  await fillField(page, 'Family name', 'The Okafors');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Leave' })).toBeInViewport();
  await saveScreenshot(page, 'discard');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Leave');
  await expect(page.getByRole('button', { name: /Create a family/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
