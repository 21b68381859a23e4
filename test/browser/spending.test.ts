import { HOUR_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, test } from 'vitest';

import { getViewer } from '../support/families';
import { createFundedFamily } from '../support/spending';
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

let parent, child, sibling;
beforeEach(async () => {
  ({ parent, child, sibling } = await createFundedFamily(server));
});

function expectTileCoins(page, label, coins) {
  const tile = page.getByRole('group', { name: label, exact: true });
  return expect(tile.getByRole('img')).toHaveAccessibleName(`${coins} coins`);
}

async function auditScreen(page, screenshotName) {
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await saveScreenshot(page, screenshotName);
}

async function requestCashout(page) {
  await fillField(page, 'Coins to cash out', '50');
  await expect(page.getByRole('group', { name: 'In real money' })).toContainText('$5.00');
  await tapButton(page, 'Ask to cash out');
  await expectTileCoins(page, 'To spend', 50);
}

async function submitTransfer(page, coinsText) {
  await page.getByRole('radio', { name: 'Leo' }).click();
  await fillField(page, 'Coins to send', coinsText);
  await tapButton(page, 'Send');
}

test('a cash-out is held, restored on rejection and logged on approval', async () => {
  const childPage = await openDevice(child, { path: 'cashout' });
  const parentPage = await openDevice(parent);
  await requestCashout(childPage);
  await auditScreen(childPage, 'cashout');

  await parentPage.getByRole('button', { name: /^Reject: / }).click();
  await tapButton(parentPage.getByRole('dialog'), 'Reject');
  await expectTileCoins(childPage, 'To spend', 100);

  await requestCashout(childPage);
  await parentPage.getByRole('button', { name: /^Approve: / }).click();
  await expect(childPage.getByRole('button', { name: 'Cancel: $5.00' })).toBeHidden();
  const { items } = await child.get('/transactions?kind=cashout');
  expect(items).toMatchObject([{ kind: 'cashout', coins: -50 }]);
});

test('a parent lists one item, a child buys it, and it sells out for the sibling', async () => {
  const parentPage = await openDevice(parent, { path: 'market' });
  await tapButton(parentPage, 'New item');
  await fillField(parentPage, 'Name', 'Movie night');
  await fillField(parentPage, 'Price in coins', '40');
  await fillField(parentPage, 'Stock (optional)', '1');
  await auditScreen(parentPage, 'market-item-form');
  await tapButton(parentPage, 'Save');
  await expect(getVisibleText(parentPage, '1 left')).toBeVisible();

  const childPage = await openDevice(child, { path: 'market' });
  await tapButton(childPage, 'Buy: Movie night');
  await expectTileCoins(childPage, 'Left afterwards', 60);
  await auditScreen(childPage, 'market-purchase');
  await tapButton(childPage, 'Buy');
  await expectTileCoins(childPage, 'To spend', 60);

  const siblingPage = await openDevice(sibling, { path: 'market' });
  await expect(getVisibleText(siblingPage, 'Sold out')).toBeVisible();
  await auditScreen(childPage, 'market');

  await tapButton(parentPage, 'Back');
  await tapButton(parentPage, 'Approve: Movie night, Mia');
  await expect(childPage.getByRole('button', { name: 'Cancel: Movie night' })).toBeHidden();
  expect(await getViewer(child)).toMatchObject({ spendable: 60, held: 0 });
});

test('a parent splits a holiday fund 70/30, and a child pays their share offline', async () => {
  const parentPage = await openDevice(parent, { path: 'bills' });
  await tapButton(parentPage, 'New bill');
  await parentPage.getByRole('radio', { name: 'Holiday fund' }).click();
  await fillField(parentPage, 'Total in coins', '90');
  await parentPage.getByRole('radio', { name: 'Every week' }).click();
  await parentPage.getByRole('checkbox', { name: 'Mia' }).click();
  await parentPage.getByRole('checkbox', { name: 'Leo' }).click();
  await parentPage.getByRole('radio', { name: 'Custom shares' }).click();
  await fillField(parentPage, 'Parts for Mia', '70');
  await fillField(parentPage, 'Parts for Leo', '30');
  await auditScreen(parentPage, 'bill-form');
  await tapButton(parentPage, 'Save');
  await expect(getVisibleText(parentPage, 'Owes 27')).toBeVisible();

  const childPage = await openDevice(child, { path: 'bills' });
  await expectTileCoins(childPage, 'You owe', 63);
  await auditScreen(childPage, 'bills');
  await childPage.context().setOffline(true);
  await tapButton(childPage, 'Pay 63 coins: Holiday fund');
  await tapButton(childPage, 'Pay');
  await expect(getVisibleText(childPage, 'Pending sync', { exact: true })).toBeVisible();

  await childPage.context().setOffline(false);
  await expectTileCoins(childPage, 'To spend', 37);
  await expectTileCoins(parentPage, 'In the pot', 63);
});

test('a parent sets limits, and a child sends coins up to them', async () => {
  // The setup left the PIN unlocked.
  server.clock.advanceBy(HOUR_MS);
  const parentPage = await openDevice(parent, { path: `spending-limits?memberId=${child.id}` });
  await fillField(parentPage, 'Coins a day', '30');
  await fillField(parentPage, 'Coins a transfer', '20');
  await auditScreen(parentPage, 'spending-limits');
  await tapButton(parentPage, 'Save');
  await enterPin(parentPage);

  const childPage = await openDevice(child, { path: 'send-coins' });
  await expectTileCoins(childPage, 'Left today', 30);
  await submitTransfer(childPage, '25');
  await expect(getVisibleText(childPage, 'over your sending limit of 20 coins')).toBeVisible();

  await submitTransfer(childPage, '20');
  await expect(getVisibleText(childPage, 'Leo got your 20 coins.')).toBeVisible();

  await submitTransfer(childPage, '20');
  await expect(getVisibleText(childPage, 'You have 10 coins left to spend today.')).toBeVisible();
  await auditScreen(childPage, 'send-coins');
  expect(await getViewer(sibling)).toMatchObject({ spendable: 120 });
});
