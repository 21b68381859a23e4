import { MAX_PENDING_GIFTS_PER_LINK } from '@kaurimi/core/api/familyLinks';
import { expect, test } from 'vitest';

import {
  createLinkedFamily,
  createPremiumFamily,
  lapsePremium,
  linkRelative,
  sendGift,
} from '../../test/support/community';
import { createFamily, getViewer } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function createPendingGift() {
  const clients = await createLinkedFamily(server);
  return { ...clients, gift: await sendGift(clients.relative, clients.child, { message: 'Happy birthday' }) };
}

async function listPendingRequests(client) {
  return (await client.get('/requests?status=pending')).items;
}

test('a gift waits in the queue and changes no balance', async () => {
  const { parent, child } = await createPendingGift();
  expect(await listPendingRequests(parent)).toMatchObject([
    { type: 'gift', memberId: child.id, coins: 25, senderName: 'Grandma', message: 'Happy birthday' },
  ]);
  expect(await getViewer(child)).toMatchObject({ spendable: 0 });
});

test('an approved gift goes whole to spendable and is not earned', async () => {
  const { parent, child, gift } = await createPendingGift();
  await parent.post(`/requests/${gift.id}/approve`);
  expect(await getViewer(child)).toMatchObject({ spendable: 25, savings: 0, lifetimeEarned: 0 });
});

test("an approved gift's row has the sender and the message", async () => {
  const { parent, child, gift } = await createPendingGift();
  await parent.post(`/requests/${gift.id}/approve`);
  expect((await child.get('/transactions')).items).toMatchObject([
    { kind: 'gift', coins: 25, counterpartyName: 'Grandma', note: 'Happy birthday' },
  ]);
});

test('concurrent approvals credit a gift once', async () => {
  const { parent, child, gift } = await createPendingGift();
  await Promise.allSettled(Array.from({ length: 5 }, () => parent.post(`/requests/${gift.id}/approve`)));
  expect(await getViewer(child)).toMatchObject({ spendable: 25 });
});

test('the child learns nothing of a pending gift', async () => {
  const { child } = await createPendingGift();
  expect((await child.get('/home')).overview).toMatchObject({
    pendingRequests: [],
    unreadNotificationCount: 0,
  });
  expect((await child.get('/requests')).items).toEqual([]);
});

test('the child is notified of an approved gift', async () => {
  const { parent, child, gift } = await createPendingGift();
  await parent.post(`/requests/${gift.id}/approve`);
  expect((await child.get('/home')).overview).toMatchObject({ unreadNotificationCount: 1 });
});

test('a rejected gift pays nothing and stays hidden from the child', async () => {
  const { parent, child, gift } = await createPendingGift();
  await parent.post(`/requests/${gift.id}/reject`);
  expect((await child.get('/home')).overview).toMatchObject({
    viewer: { spendable: 0 },
    unreadNotificationCount: 0,
  });
  expect((await child.get('/requests')).items).toEqual([]);
});

test("the relative sees the decision, but not the parent's reason", async () => {
  const { parent, relative, gift } = await createPendingGift();
  await parent.post(`/requests/${gift.id}/reject`, { reason: 'Too generous' });
  expect((await relative.get('/relative/home')).gifts).toEqual([{ ...gift, status: 'rejected' }]);
});

test("a relative does not see another relative's gifts", async () => {
  const { parent, children } = await createPendingGift();
  const { relative: otherRelative } = await linkRelative(server, parent, children);
  expect((await otherRelative.get('/relative/home')).gifts).toEqual([]);
});

test('a relative cannot approve their own gift', async () => {
  const { relative, gift } = await createPendingGift();
  await expect(relative.post(`/requests/${gift.id}/approve`)).rejects.toMatchObject({
    code: 'family_required',
  });
});

test('a gift repeated with one idempotency key is created once', async () => {
  const { parent, child, relative } = await createLinkedFamily(server);
  const headers = { 'idempotency-key': 'gift-1' };
  await Promise.all([sendGift(relative, child, {}, headers), sendGift(relative, child, {}, headers)]);
  expect(await listPendingRequests(parent)).toHaveLength(1);
});

test('a parent of a Free family sends a gift to a Premium family', async () => {
  const { parent, child } = await createPremiumFamily(server);
  const { parent: aunt } = await createFamily(server, { childNames: [] });
  await linkRelative(server, parent, [child], aunt);
  await sendGift(aunt, child);
  expect(await listPendingRequests(parent)).toHaveLength(1);
  expect(await listPendingRequests(aunt)).toEqual([]);
});

test('a member who is not linked is not found', async () => {
  const { parent, relative } = await createLinkedFamily(server);
  await expect(sendGift(relative, parent)).rejects.toMatchObject({ code: 'not_found' });
});

test('an ended link accepts no gift', async () => {
  const { parent, child, relative, link } = await createLinkedFamily(server);
  await parent.delete(`/family-links/${link.id}`);
  await expect(sendGift(relative, child)).rejects.toMatchObject({ code: 'not_found' });
});

test('a lapsed family accepts no new gift', async () => {
  const { family, child, relative } = await createLinkedFamily(server);
  await lapsePremium(server, family);
  await expect(sendGift(relative, child)).rejects.toMatchObject({ code: 'plan_limit' });
});

test('a pending gift can be approved after Premium lapsed and the link ended', async () => {
  const { family, parent, child, link, gift } = await createPendingGift();
  await lapsePremium(server, family);
  await parent.delete(`/family-links/${link.id}`);
  await parent.post(`/requests/${gift.id}/approve`);
  expect(await getViewer(child)).toMatchObject({ spendable: 25 });
});

test.each([0, 2.5, 10_001])('a gift of %d coins is invalid input', async (coins) => {
  const { child, relative } = await createLinkedFamily(server);
  await expect(sendGift(relative, child, { coins })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the number of pending gifts from one relative is limited', async () => {
  const { child, relative } = await createLinkedFamily(server);
  for (let giftCount = 0; giftCount < MAX_PENDING_GIFTS_PER_LINK; giftCount += 1)
    await sendGift(relative, child);
  await expect(sendGift(relative, child)).rejects.toMatchObject({ code: 'limit_reached' });
});
