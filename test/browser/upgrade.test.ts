import { test } from 'vitest';

import { BillingStandIn, registerBillingStandIn } from '../../dev/server/billingStandIn';
import { earnCoins, unlockPin } from '../support/families';
import { createPremiumFamily, earnOnDates } from '../support/leaderboard';
import {
  DEV_WEB_APP,
  enterPin,
  expect,
  getVisibleText,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const billing = new BillingStandIn();
const server = setUpWebServer({
  webAppDirectory: DEV_WEB_APP,
  services: { billing },
  configureServer: (fastify, runtime) => registerBillingStandIn(fastify, runtime, billing),
});
const openDevice = setUpBrowser(server);

/** Mia has already earned 50 coins. */
async function createFreeFamily() {
  const household = await createPremiumFamily(server, { plan: 'free' });
  await earnCoins(household.parent, household.mia, 50);
  return household;
}

async function startPurchase(storeChoice) {
  const { parent } = await createFreeFamily();
  const page = await openDevice(parent, { path: 'leaderboard' });
  await tapButton(page, 'Get Premium');
  await enterPin(page);
  await tapButton(page, storeChoice);
  return page;
}

function getWinnerStep(page) {
  return page.getByRole('img', { name: '1st place, Mia, 50 coins' });
}

test('a purchase opens the board with what the family earned before', async () => {
  const page = await startPurchase('Pay');
  await expect(getWinnerStep(page)).toBeVisible();
});

test('a cancelled purchase changes nothing', async () => {
  const page = await startPurchase('Cancel the purchase');
  await expect(getVisibleText(page, 'The purchase was cancelled')).toBeVisible();
});

test('a failed purchase says what to do', async () => {
  const page = await startPurchase('Decline the card');
  await expect(page.getByRole('alert')).toContainText('Check your payment method');
});

test('Restore finishes a purchase whose reply was lost', async () => {
  const page = await startPurchase('Pay, and lose the reply (to try Restore)');
  await expect(page.getByRole('alert')).toBeVisible();
  await tapButton(page, 'Restore');
  await enterPin(page);
  await expect(getWinnerStep(page)).toBeVisible();
});

test('after a lapse, the board stays as it was on that day', async () => {
  const { family, parent, mia, leo } = await createFreeFamily();
  billing.setPlan(family.id, 'premium');
  await unlockPin(parent);
  await parent.put('/family/plan', { plan: 'premium' });
  const page = await openDevice(mia, { path: 'leaderboard' });
  await expect(getWinnerStep(page)).toBeVisible();

  await parent.put(`/dev/billing/${family.id}`, { plan: 'free' });
  await expect(getVisibleText(page, 'Premium ended on March 1, 2027')).toBeVisible();
  await earnOnDates(server, parent, [['2027-03-02', leo, 90]]);
  await expect(getWinnerStep(await openDevice(leo, { path: 'leaderboard' }))).toBeVisible();
});
