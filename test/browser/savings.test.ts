import { test } from 'vitest';

import { createFamily, getViewer } from '../support/families';
import { createSavingsFamily, runJobsAt, setAllowance } from '../support/savings';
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

function getBalance(page, label) {
  return page.getByRole('main').getByRole('group', { name: label, exact: true }).getByRole('img');
}

test('a weekly allowance of 20, due now, is credited once', async () => {
  const { parent, child } = await createFamily(server);
  const childPage = await openDevice(child, { path: 'savings' });
  const parentPage = await openDevice(parent, { path: 'allowances' });
  await tapButton(parentPage, 'Mia, Set up an allowance');
  await fillField(parentPage, 'Coins each time', '20');
  await tapButton(parentPage, 'Save');
  await enterPin(parentPage);
  await expect(getVisibleText(parentPage, '20 coins a week')).toBeVisible();

  await server.runJobs();
  await expect(getBalance(childPage, 'To spend')).toHaveAccessibleName('16 coins');
  await expect(getBalance(childPage, 'In savings')).toHaveAccessibleName('4 coins');

  await server.runJobs();
  expect(await getViewer(child)).toMatchObject({ spendable: 16, savings: 4 });
});

test('with savings locked, taking coins out is blocked with a message', async () => {
  const { parent, child } = await createSavingsFamily(server, { savings: 100 });
  const parentPage = await openDevice(parent, { path: `savings?memberId=${child.id}` });
  await tapButton(parentPage, 'Savings rules');
  await parentPage.getByRole('switch', { name: 'Lock savings' }).click();
  await tapButton(parentPage, 'Save');
  await expect(getVisibleText(parentPage, 'Locked', { exact: true })).toBeVisible();

  const childPage = await openDevice(child, { path: 'savings' });
  await tapButton(childPage, 'Take out');
  await expect(childPage.getByRole('dialog')).toContainText(
    'Savings are locked. Only a parent can unlock them.',
  );
  await expect(childPage.getByLabel('Number of coins')).toHaveCount(0);
});

test('an offline deposit is pending, then syncs once', async () => {
  const { child } = await createSavingsFamily(server, { spendable: 40 });
  const page = await openDevice(child, { path: 'savings' });
  await tapButton(page, 'Put in');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await tapButton(page, 'Move to savings');
  await expect(getVisibleText(page, '10 coins into savings')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getBalance(page, 'In savings')).toHaveAccessibleName('10 coins');
});

test('a backdated allowance previews what it pays at once', async () => {
  const { parent, child } = await createFamily(server);
  const page = await openDevice(parent, { path: `allowance-form?memberId=${child.id}` });
  await fillField(page, 'Coins each time', '20');
  await fillField(page, 'Start date', '2027-02-15');
  await expect(
    getVisibleText(page, '3 payments since February 15, 2027 go out today: 60 coins in all'),
  ).toBeVisible();
});

test('an interest notification opens Savings', async () => {
  const { child } = await createSavingsFamily(server, { savings: 100, interestRatePct: 15 });
  await runJobsAt(server, '2027-04-01T10:00:00Z');
  const page = await openDevice(child, { path: 'inbox' });
  await page.getByRole('button', { name: 'interest added 15 coins' }).click();
  await expect(getBalance(page, 'In savings')).toHaveAccessibleName('115 coins');
});

test.each([
  ['savings', 'child', 'Added by interest'],
  ['inbox', 'child', 'Your allowance is here'],
  ['savings-settings', 'parent', 'Costs you'],
  ['allowances', 'parent', '20 coins a week'],
  ['allowance-form', 'parent', 'Next payment'],
])('%s has no accessibility violation', async (screenPath, role, loadedText) => {
  const members = await createSavingsFamily(server, {
    savings: 100,
    interestRatePct: 5,
    savingsLocked: true,
  });
  await setAllowance(members.parent, members.child);
  await server.runJobs();
  const page = await openDevice(members[role], { path: `${screenPath}?memberId=${members.child.id}` });
  await expect(getVisibleText(page, loadedText)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
