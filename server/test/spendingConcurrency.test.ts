import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, expect, test } from 'vitest';

import { getViewer, updateMember } from '../../test/support/families';
import { countOutcomes, createHttpClient } from '../../test/support/httpClient';
import { setUpSecondInstance, setUpTestServer } from '../../test/support/testServer';
import {
  buyMarketItem,
  createBill,
  createFundedFamily,
  createMarketItem,
  payBill,
  sendCoins,
} from '../../test/support/spending';

const CALL_COUNT = 10;

const server = setUpTestServer();
const secondServer = setUpSecondInstance(server);

let parent, child, sibling;
beforeEach(async () => {
  ({ parent, child, sibling } = await createFundedFamily(server));
});

/** Starts CALL_COUNT calls as `member` at once, alternating between the two servers. */
function startConcurrentCalls(member, sendCall) {
  return Array.from({ length: CALL_COUNT }, (_, index) => {
    const { url } = index % 2 === 0 ? server : secondServer;
    return sendCall({ ...member, ...createHttpClient(url, member.token) });
  });
}

test('the last item has one buyer', async () => {
  const item = await createMarketItem(parent, { price: 30, stock: 1 });
  const calls = [child, sibling].flatMap((member) =>
    startConcurrentCalls(member, (buyer) => buyMarketItem(buyer, item)),
  );
  expect(await countOutcomes(calls)).toEqual({ ok: 1, out_of_stock: 19 });
  expect((await getViewer(child)).held + (await getViewer(sibling)).held).toBe(30);
});

test('concurrent rejections and cancellations of a purchase return its coins and stock once', async () => {
  const request = await buyMarketItem(child, await createMarketItem(parent, { stock: 1 }));
  const calls = [
    ...startConcurrentCalls(parent, (client) => client.post(`/requests/${request.id}/reject`)),
    ...startConcurrentCalls(child, (client) => client.post(`/requests/${request.id}/cancel`)),
  ];
  expect(await countOutcomes(calls)).toEqual({ ok: 1, already_decided: 19 });
  expect(await getViewer(child)).toMatchObject({ spendable: 100, held: 0 });
  expect((await child.get('/market/items')).items).toMatchObject([{ stock: 1 }]);
});

test('concurrent cash-outs hold no more than spendable', async () => {
  const calls = startConcurrentCalls(child, (client) => client.post('/cashouts', { coins: 30 }));
  expect(await countOutcomes(calls)).toEqual({ ok: 3, insufficient_balance: 7 });
  expect(await getViewer(child)).toMatchObject({ spendable: 10, held: 90 });
});

test('a cash-out that is approved and cancelled at once is settled one way only', async () => {
  const { id } = await child.post('/cashouts', { coins: 50 });
  const calls = [
    ...startConcurrentCalls(parent, (client) => client.post(`/requests/${id}/approve`)),
    ...startConcurrentCalls(child, (client) => client.post(`/requests/${id}/cancel`)),
  ];
  expect(await countOutcomes(calls)).toEqual({ ok: 1, already_decided: 19 });
  const { request } = await child.get(`/requests/${id}/receipt`);
  const expectedSpendable = { approved: 50, cancelled: 100 }[request.status];
  expect(await getViewer(child)).toMatchObject({ spendable: expectedSpendable, held: 0 });
});

test('concurrent payments pay one period although three are owed', async () => {
  const bill = await createBill(parent, [child], { total: 20, recurrence: 'daily' });
  server.clock.advanceBy(2 * DAY_MS);
  const calls = startConcurrentCalls(child, (payer) => payBill(payer, bill));
  expect(await countOutcomes(calls)).toEqual({ ok: 1, already_paid: 9 });
  expect(await getViewer(child)).toMatchObject({ spendable: 80 });
});

test('concurrent purchases and transfers stay within the daily spend limit', async () => {
  await updateMember(parent, child, { dailySpendLimit: 50 });
  const item = await createMarketItem(parent, { price: 20 });
  const calls = [
    ...startConcurrentCalls(child, (buyer) => buyMarketItem(buyer, item)),
    ...startConcurrentCalls(child, (sender) => sendCoins(sender, sibling, 20)),
  ];
  expect(await countOutcomes(calls)).toEqual({ ok: 2, over_cap: 18 });
});

test('concurrent transfers in opposite directions all apply', async () => {
  const calls = [
    ...startConcurrentCalls(child, (sender) => sendCoins(sender, sibling, 7)),
    ...startConcurrentCalls(sibling, (sender) => sendCoins(sender, child, 3)),
  ];
  expect(await countOutcomes(calls)).toEqual({ ok: 20 });
  expect(await getViewer(child)).toMatchObject({ spendable: 60 });
  expect(await getViewer(sibling)).toMatchObject({ spendable: 140 });
});

test('concurrent retries of a transfer with one Idempotency-Key apply once', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const body = { recipientId: sibling.id, coins: 10 };
  const calls = startConcurrentCalls(child, (sender) => sender.post('/transfers', body, headers));
  expect(await countOutcomes(calls)).toEqual({ ok: 10 });
  expect(await getViewer(sibling)).toMatchObject({ spendable: 110 });
});
