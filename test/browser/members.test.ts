import { test } from 'vitest';

import { createFamily } from '../support/families';
import { joinWithCode } from '../support/members';
import { createImage } from '../support/photos';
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
import { readInviteCode } from './support/members';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

test('a Free family of 5 that adds a sixth member sees Upgrade', async () => {
  const { parent } = await createFamily(server, { childNames: ['Zoé', 'Zoe', 'आरव', 'মিতা'] });
  const page = await openDevice(parent);
  await page.getByRole('tab', { name: 'More' }).click();
  await tapButton(page, 'Members');
  await expect(page.getByRole('heading', { name: '5 members' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Add member');
  await expect(page.getByRole('heading', { name: 'Upgrade', exact: true })).toBeVisible();
});

test('Upgrade opens when another parent adds the fifth member first', async () => {
  const { parent } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Ivy'] });
  const page = await openDevice(parent, { path: 'add-member' });
  await fillField(page, 'Name', 'Zed');
  await parent.post('/members', { name: 'Sam', role: 'child' });
  await tapButton(page, 'Add member');
  await expect(page.getByRole('heading', { name: 'Upgrade', exact: true })).toBeVisible();
});

test('a member added with a birthday and a photo joins with the code that is shown', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const page = await openDevice(parent, { path: 'add-member' });
  await fillField(page, 'Name', 'Mia');
  await fillField(page, 'Birthday', '2020-02-29');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'mia.png', mimeType: 'image/png', buffer: await createImage().png().toBuffer() });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await saveScreenshot(page, 'add-member');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Add member');

  const child = await joinWithCode(server, await readInviteCode(page));
  await saveScreenshot(page, 'invite-code');
  const { viewer } = (await child.get('/home')).overview;
  expect(viewer).toMatchObject({ name: 'Mia', birthday: '2020-02-29' });
  expect((await child.request('GET', viewer.avatarUrl)).status).toBe(200);
});

test('a device that a parent signs out returns to Welcome', async () => {
  const { parent, child } = await createFamily(server);
  const childPage = await openDevice(child);
  await expect(childPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  const parentPage = await openDevice(parent, { path: `member?memberId=${child.id}` });
  await tapButton(parentPage, 'Sign out: Other device');
  await tapButton(parentPage, 'Sign out');
  await expect(childPage.getByRole('button', { name: 'Join with a code' })).toBeVisible();
});

test('a forgotten PIN during a removal opens the reset with no sheet above it', async () => {
  const { parent, child } = await createFamily(server);
  const page = await openDevice(parent, { path: `member?memberId=${child.id}` });
  await tapButton(page, 'Remove from family');
  await tapButton(page, 'Remove');
  await tapButton(page, 'Forgot it?');
  await expect(page.getByRole('heading', { name: 'Reset the PIN' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a member is removed after a confirmation and the PIN', async () => {
  const { parent } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  const page = await openDevice(parent, { path: 'members' });
  await tapButton(page, 'Mia, Child');
  await tapButton(page, 'Remove from family');
  await tapButton(page, 'Remove');
  await enterPin(page);
  await expect(page.getByRole('heading', { name: '2 members' })).toBeVisible();
  await expect(getVisibleText(page, 'Mia')).toHaveCount(0);
});
