import { expect, test } from 'vitest';

import { createPremiumFamily, lapsePremium } from '../../test/support/community';
import { createFamily, earnCoins, giveCoins, submitCompletion } from '../../test/support/families';
import { postLedgerEntries } from '../../test/support/ledgerEntries';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function getTotals(client, query = '') {
  return (await client.get(`/reports?${query}`)).totals;
}

test('a reward counts whole as earned, and its auto-saved part as saved', async () => {
  const { parent, child } = await createPremiumFamily(server);
  await earnCoins(parent, child, 50);
  expect(await getTotals(parent)).toEqual({ earned: 50, spent: 0, saved: 10 });
});

test('an undone reward counts for nothing', async () => {
  const { parent, child } = await createPremiumFamily(server);
  const request = await earnCoins(parent, child, 50);
  await parent.post(`/requests/${request.id}/undo`);
  expect(await getTotals(parent)).toEqual({ earned: 0, spent: 0, saved: 0 });
});

test('spent counts purchases, bills and cash-outs, but not transfers or deductions', async () => {
  const { family, parent, child } = await createPremiumFamily(server);
  await postLedgerEntries(server, family, child, [
    { coins: 100 },
    { kind: 'spend', coins: -1 },
    { kind: 'bill', coins: -2 },
    { kind: 'cashout', coins: -4 },
    { kind: 'transfer', coins: -8 },
    { kind: 'adjustment', coins: -16 },
  ]);
  expect(await getTotals(parent)).toEqual({ earned: 0, spent: 7, saved: 0 });
});

test('a withdrawal lowers saved', async () => {
  const { parent, child } = await createPremiumFamily(server);
  await earnCoins(parent, child, 50);
  await child.post('/savings/withdraw', { coins: 4 });
  expect(await getTotals(parent)).toMatchObject({ saved: 6 });
});

test('a redeemed goal counts as spent and still as saved', async () => {
  const { parent, child } = await createPremiumFamily(server);
  await giveCoins(parent, child, 30);
  const goal = await child.post('/goals', { title: 'Kite', target: 30 });
  await child.post(`/goals/${goal.id}/deposit`, { coins: 30, from: 'spendable' });
  await child.post(`/goals/${goal.id}/redeem`);
  const [request] = (await parent.get('/requests?status=pending')).items;
  await parent.post(`/requests/${request.id}/approve`);
  expect(await getTotals(parent)).toEqual({ earned: 0, spent: 30, saved: 30 });
});

test("earnings count in the week of the work and savings in the week of approval, by the family's zone", async () => {
  const { parent, child } = await createPremiumFamily(server, { timeZone: 'Asia/Kolkata' });
  server.clock.setTime('2027-03-07T23:00:00+05:30');
  const request = await submitCompletion(parent, child);
  server.clock.setTime('2027-03-08T00:30:00+05:30');
  await parent.post(`/requests/${request.id}/approve`);
  expect((await parent.get('/reports?period=weekly')).periods.slice(-2)).toEqual([
    { startDate: '2027-03-01', earned: 50, spent: 0, saved: 0 },
    { startDate: '2027-03-08', earned: 0, spent: 0, saved: 10 },
  ]);
});

test('a report excludes what happened before its range', async () => {
  const { parent, child } = await createPremiumFamily(server);
  await earnCoins(parent, child, 50);
  server.clock.setTime('2027-03-08T10:00:00Z');
  expect(await getTotals(parent, 'period=daily')).toEqual({ earned: 0, spent: 0, saved: 0 });
});

test('a report covers the family for a parent, and only themselves for an earner', async () => {
  const { parent, children } = await createPremiumFamily(server, { childNames: ['Mia', 'Leo'] });
  for (const child of children) await earnCoins(parent, child, 50);
  expect(await getTotals(parent)).toMatchObject({ earned: 100, saved: 20 });
  expect(await getTotals(children[0])).toMatchObject({ earned: 50, saved: 10 });
});

test("an earner is refused another member's report", async () => {
  const { parent, child } = await createPremiumFamily(server);
  await expect(getTotals(child, `memberId=${parent.id}`)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a family that never had Premium is refused', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(getTotals(parent)).rejects.toMatchObject({ code: 'plan_limit' });
});

test('a lapsed family still reads its report', async () => {
  const { family, parent, child } = await createPremiumFamily(server);
  await earnCoins(parent, child, 50);
  await lapsePremium(server, family);
  expect(await getTotals(parent)).toMatchObject({ earned: 50 });
});
