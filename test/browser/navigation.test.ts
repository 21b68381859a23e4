import { beforeAll, test } from 'vitest';

import { createFamily } from '../support/families';
import { expect, setUpBrowser, setUpWebServer } from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);
let household;
beforeAll(async () => {
  household = await createFamily(server, { plan: 'premium' });
});

// Each row has a tab and at most two buttons, so at most three taps from Home.
test.each([
  ['Tasks', 'child', 'Tasks'],
  ['Goals', 'child', 'Goals'],
  ['Savings', 'child', 'Goals', 'Savings'],
  ['Leaderboard', 'child', 'Board'],
  ...['Bills', 'Market', 'Cash out', 'Achievements', 'History'].map((name) => [name, 'child', 'More', name]),
  ...['Members', 'Allowances', 'Challenges', 'Family links', 'Reports', 'Settings'].map((name) => [
    name,
    'parent',
    'More',
    name,
  ]),
  ['Upgrade', 'parent', 'More', 'Settings', 'Subscription'],
])('%s opens within three taps of Home for a %s', async (title, role, tabName, ...buttonNames) => {
  const page = await openDevice(household[role]);
  await page.getByRole('tab', { name: tabName }).click();
  for (const name of buttonNames) await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
});
