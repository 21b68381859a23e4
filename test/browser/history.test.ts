import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { test } from 'vitest';

import { createPremiumFamily } from '../support/community';
import { earnCoins } from '../support/families';
import {
  expect,
  fillField,
  getVisibleText,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

async function exportCsvText(member) {
  const page = await openDevice(member, { path: 'reports' });
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export CSV')]);
  return readFile(await download.path(), 'utf8');
}

test('10 transactions export as a header and 10 rows', async () => {
  const { parent, child } = await createPremiumFamily(server);
  for (const reward of [10, 20, 30, 40, 50]) await earnCoins(parent, child, reward);
  const [header, ...rows] = parse(await exportCsvText(parent), { bom: true });
  expect(header).toEqual(['Date', 'Member', 'Kind', 'Account', 'Coins', 'Description', 'Note']);
  expect(rows).toHaveLength(10);
});

test('the downloaded file keeps its byte order mark', async () => {
  const { parent } = await createPremiumFamily(server, { childNames: [] });
  expect(await exportCsvText(parent)).toMatch(/^\ufeffDate,/);
});

test("a refused export shows the server's message", async () => {
  const { parent } = await createPremiumFamily(server, { childNames: [] });
  const page = await openDevice(parent, { path: 'reports' });
  const refusal = { code: 'rate_limited', message: 'Too many tries.' };
  await page.route('**/transactions.csv', (route) => route.fulfill({ status: 429, json: refusal }));
  await tapButton(page, 'Export CSV');
  await expect(getVisibleText(page, refusal.message)).toBeVisible();
});

test('the date filter of History hides other days', async () => {
  const { parent, child } = await createPremiumFamily(server);
  await earnCoins(parent, child, 4, { title: 'Water the plants' });
  server.clock.setTime('2027-03-03T10:00:00Z');
  await earnCoins(parent, child, 4, { title: 'Walk the dog' });
  const page = await openDevice(parent, { path: 'history' });
  await tapButton(page, 'Any date');
  await fillField(page, 'Last day', '2027-03-02');
  await tapButton(page, 'Show');
  await expect(getVisibleText(page, 'Walk the dog')).toBeHidden();
  await expect(getVisibleText(page, 'Water the plants')).toBeVisible();
});
