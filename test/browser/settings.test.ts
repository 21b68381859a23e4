import { test } from 'vitest';

import { createFamily, signIn } from '../support/families';
import { addConfirmedAdult } from '../support/members';
import {
  enterPin,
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

async function startRenamingFamily() {
  const { parent } = await createFamily(server, { childNames: [] });
  const page = await openDevice(parent, { path: 'settings' });
  await page.getByRole('button', { name: 'Name, coins and streaks' }).click();
  await fillField(page, 'Family name', 'The Martins');
  await tapButton(page, 'Save');
  return { parent, page };
}

async function confirmDeletion(page) {
  await page.getByRole('switch', { name: 'I understand this can’t be undone' }).click();
  await tapButton(page, 'Delete permanently');
}

test('5 wrong PINs count down and then lock the prompt', async () => {
  const { page } = await startRenamingFamily();
  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'locked for 5 min']) {
    await enterPin(page, '0000');
    await expect(getVisibleText(page, message)).toBeVisible();
  }
  await saveScreenshot(page, 'pin-locked');
});

test('a forgotten PIN is reset by e-mail, and the interrupted change is then saved', async () => {
  const { parent, page } = await startRenamingFamily();
  await tapButton(page, 'Forgot it?');
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, `We sent a code to ${parent.email}`)).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.getLatestCode(parent.email));
  await fillField(page, 'New PIN', '9876');
  await fillField(page, 'New PIN again', '9876');
  await saveScreenshot(page, 'reset-pin');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Set the new PIN');
  await tapButton(page, 'Done');

  await tapButton(page, 'Save');
  await enterPin(page, '9876');
  await expect(page.getByRole('heading', { name: 'Parent settings' })).toBeVisible();
  expect(await parent.get('/family')).toMatchObject({ name: 'The Martins' });
});

test('a time zone is found by its city and saved', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const page = await openDevice(parent, { path: 'settings' });
  await tapButton(page, 'Time zone, UTC');
  await fillField(page, 'Search for a city', 'kolk');
  await page.getByRole('radio', { name: 'Kolkata, Asia' }).click();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Save');
  await enterPin(page);
  await expect(page.getByRole('button', { name: 'Time zone, Kolkata, Asia' })).toBeVisible();
});

test("a child's language changes for that child only", async () => {
  const { parent, child } = await createFamily(server);
  const page = await openDevice(child, { path: 'settings' });
  await page.getByRole('radio', { name: 'বাংলা' }).click();
  await expect(page.getByRole('heading', { name: 'সেটিংস' })).toBeVisible();
  await expect
    .poll(async () => (await parent.get('/members')).items)
    .toMatchObject([{ language: 'en' }, { language: 'bn' }]);
});

test("deleting the family returns the parent's and the child's device to Welcome", async () => {
  const { parent, child } = await createFamily(server);
  const childPage = await openDevice(child);
  await expect(childPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  const parentPage = await openDevice(parent, { path: 'settings' });
  await tapButton(parentPage, 'Delete the family');
  await confirmDeletion(parentPage);
  await enterPin(parentPage);
  for (const page of [parentPage, childPage]) {
    await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  }
});

test('an adult without parent rights deletes their account with no PIN', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  const page = await openDevice(adult, { path: 'settings' });
  await tapButton(page, 'Delete my account');
  await confirmDeletion(page);
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  expect(await (await signIn(server, adult.email)).get('/home')).toMatchObject({ overview: null });
});
