import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { addMember, createFamily, getViewer, giveCoins, updateMember } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';
import { createFundedFamily, listLedgerRows, listNotificationKeys } from '../../test/support/spending';

const server = setUpTestServer();
let family, parent, child, sibling;
beforeEach(async () => {
  ({ family, parent, child, sibling } = await createFundedFamily(server));
});

test('50 coins at rate 10 make a pending request worth 5.00', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  expect(request).toMatchObject({ type: 'cashout', status: 'pending', coins: 50, moneyValue: '5.00' });
});

test('a request holds its coins and writes no ledger row', async () => {
  await child.post('/cashouts', { coins: 50 });
  expect(await getViewer(child)).toMatchObject({ spendable: 50, held: 50 });
  expect(await listLedgerRows(server, child, 'cashout')).toEqual([]);
});

test('approval replaces the hold with one cashout row', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  await parent.post(`/requests/${request.id}/approve`);
  expect(await getViewer(child)).toMatchObject({ spendable: 50, held: 0 });
  expect(await listLedgerRows(server, child, 'cashout')).toMatchObject([{ coins: -50, bucket: 'spendable' }]);
});

test('approval debits the held amount even if the body names another', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  await parent.post(`/requests/${request.id}/approve`, { coins: 80 });
  expect(await getViewer(child)).toMatchObject({ spendable: 50, held: 0 });
});

test('rejection returns the held coins', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  await parent.post(`/requests/${request.id}/reject`);
  expect(await getViewer(child)).toMatchObject({ spendable: 100, held: 0 });
});

test('cancellation returns the held coins', async () => {
  const request = await child.post('/cashouts', { coins: 100 });
  await child.post(`/requests/${request.id}/cancel`);
  expect(await getViewer(child)).toMatchObject({ spendable: 100, held: 0 });
});

test('a rate change leaves the value of a pending request as it was', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  await server.query('update families set coin_rate_scaled = 1000000 where id = $1', [family.id]);
  expect(await parent.post(`/requests/${request.id}/approve`)).toMatchObject({ moneyValue: '5.00' });
});

test('held coins cannot be cashed out again', async () => {
  await child.post('/cashouts', { coins: 60 });
  await expect(child.post('/cashouts', { coins: 41 })).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
});

test('locked savings do not block a cash-out from spendable', async () => {
  await updateMember(parent, child, { savingsLocked: true });
  expect(await child.post('/cashouts', { coins: 100 })).toMatchObject({ status: 'pending' });
});

test.each([0, -5, 2.5, '50'])('coins=%j is refused as invalid input', async (coins) => {
  await expect(child.post('/cashouts', { coins })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a repeated requestId holds no more coins', async () => {
  const body = { coins: 30, requestId: randomUUID() };
  await child.post('/cashouts', body);
  await expect(child.post('/cashouts', body)).rejects.toMatchObject({ code: 'already_exists' });
  expect(await getViewer(child)).toMatchObject({ spendable: 70, held: 30 });
});

test("a parent's request for a child holds the child's coins", async () => {
  await parent.post('/cashouts', { coins: 40, memberId: child.id });
  expect(await getViewer(child)).toMatchObject({ spendable: 60, held: 40 });
});

test('a child cannot file a request for a sibling', async () => {
  const call = child.post('/cashouts', { coins: 40, memberId: sibling.id });
  await expect(call).rejects.toMatchObject({ code: 'forbidden' });
});

test('a parent cannot file a request for another adult', async () => {
  const adult = await addMember(server, parent, { name: 'Sam', role: 'adult' });
  await giveCoins(parent, adult, 100);
  const call = parent.post('/cashouts', { coins: 40, memberId: adult.id });
  await expect(call).rejects.toMatchObject({ code: 'forbidden' });
});

test("a parent cannot file a request for another family's child", async () => {
  const { parent: otherParent } = await createFamily(server, { childNames: [] });
  const call = otherParent.post('/cashouts', { coins: 40, memberId: child.id });
  await expect(call).rejects.toMatchObject({ code: 'not_found' });
});

test('the parent is notified of a request', async () => {
  await child.post('/cashouts', { coins: 50 });
  expect(await listNotificationKeys(server, parent)).toContain('events.requested.cashout');
});

test('the child is notified of an approval', async () => {
  const request = await child.post('/cashouts', { coins: 50 });
  await parent.post(`/requests/${request.id}/approve`);
  expect(await listNotificationKeys(server, child)).toContain('cashouts.notifications.approved');
});
