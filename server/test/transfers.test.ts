import { DAY_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, describe, expect, test } from 'vitest';

import { createFamily, getViewer, updateMember } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';
import {
  buyMarketItem,
  createBill,
  createFundedFamily,
  createMarketItem,
  listLedgerRows,
  listNotificationKeys,
  payBill,
  sendCoins,
} from '../../test/support/spending';

const server = setUpTestServer();
let parent, child, sibling;
beforeEach(async () => {
  ({ parent, child, sibling } = await createFundedFamily(server, { timeZone: 'Asia/Kolkata' }));
});

async function buyAtPrice(price) {
  return buyMarketItem(child, await createMarketItem(parent, { price }));
}

async function getSpentCoins() {
  return (await child.get(`/members/${child.id}/daily-spending`)).spentCoins;
}

describe('a transfer', () => {
  test('moves the whole amount to spendable, and is not earned', async () => {
    expect(await sendCoins(child, sibling, 30)).toMatchObject({ id: child.id, spendable: 70 });
    expect(await getViewer(sibling)).toMatchObject({ spendable: 130, savings: 0, lifetimeEarned: 0 });
  });

  test('writes one row for each member that names the other', async () => {
    await sendCoins(child, sibling, 30, { note: 'Thanks' });
    expect(await listLedgerRows(server, child, 'transfer')).toMatchObject([
      { coins: -30, note: 'Thanks', counterpartyName: 'Leo' },
    ]);
    expect(await listLedgerRows(server, sibling, 'transfer')).toMatchObject([
      { coins: 30, note: 'Thanks', counterpartyName: 'Mia' },
    ]);
  });

  test('notifies the recipient', async () => {
    await sendCoins(child, sibling, 30);
    expect(await listNotificationKeys(server, sibling)).toContain('transfers.notifications.received');
  });

  test('above spendable is refused and credits nothing', async () => {
    await expect(sendCoins(child, sibling, 101)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await getViewer(sibling)).toMatchObject({ spendable: 100 });
  });

  test('to the sender is refused', async () => {
    await expect(sendCoins(child, child, 10)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('to a member of another family is refused', async () => {
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    await expect(sendCoins(child, otherParent, 10)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the transfer cap', () => {
  test('applies to each transfer, not to their sum', async () => {
    await updateMember(parent, child, { transferCap: 20 });
    await sendCoins(child, sibling, 20);
    expect(await sendCoins(child, sibling, 20)).toMatchObject({ spendable: 60 });
  });

  test('refuses one coin more, and states the cap', async () => {
    await updateMember(parent, child, { transferCap: 20 });
    await expect(sendCoins(child, sibling, 21)).rejects.toMatchObject({
      code: 'over_cap',
      message: 'That’s over your sending limit of 20 coins at a time.',
    });
  });

  test('of 0 allows no transfer', async () => {
    await updateMember(parent, child, { transferCap: 0 });
    await expect(sendCoins(child, sibling, 1)).rejects.toMatchObject({ code: 'over_cap' });
  });

  test('does not apply to purchases', async () => {
    await updateMember(parent, child, { transferCap: 0 });
    expect(await buyAtPrice(30)).toMatchObject({ status: 'pending' });
  });
});

describe('a daily spend limit of 50', () => {
  beforeEach(async () => {
    await updateMember(parent, child, { dailySpendLimit: 50 });
  });

  test('counts a held purchase, and the refusal states what is left', async () => {
    await buyAtPrice(30);
    await expect(sendCoins(child, sibling, 21)).rejects.toMatchObject({
      code: 'over_cap',
      message: 'That’s over your daily limit. You have 20 coins left to spend today.',
    });
  });

  test('counts a transfer against a later purchase', async () => {
    await sendCoins(child, sibling, 30);
    await expect(buyAtPrice(21)).rejects.toMatchObject({ code: 'over_cap' });
  });

  test('allows spending exactly what is left', async () => {
    await sendCoins(child, sibling, 30);
    expect(await buyAtPrice(20)).toMatchObject({ status: 'pending' });
  });

  test('counts an approved purchase once', async () => {
    const request = await buyAtPrice(30);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getSpentCoins()).toBe(30);
  });

  test("does not count yesterday's purchase that is approved today", async () => {
    const request = await buyAtPrice(30);
    server.clock.advanceBy(DAY_MS);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getSpentCoins()).toBe(0);
  });

  test('stops counting a cancelled purchase', async () => {
    const request = await buyAtPrice(30);
    await child.post(`/requests/${request.id}/cancel`);
    expect(await getSpentCoins()).toBe(0);
  });

  test('is not raised by received coins', async () => {
    await sendCoins(child, sibling, 30);
    await sendCoins(sibling, child, 30);
    expect(await getSpentCoins()).toBe(30);
  });

  test('neither blocks nor counts a bill payment', async () => {
    await payBill(child, await createBill(parent, [child], { total: 60 }));
    expect(await getSpentCoins()).toBe(0);
  });

  test('neither blocks nor counts a cash-out', async () => {
    await child.post('/cashouts', { coins: 60 });
    expect(await getSpentCoins()).toBe(0);
  });

  test("resets at midnight in the family's time zone", async () => {
    await sendCoins(child, sibling, 50);
    server.clock.setTime('2027-03-01T23:50:00+05:30');
    await expect(sendCoins(child, sibling, 1)).rejects.toMatchObject({ code: 'over_cap' });
    server.clock.setTime('2027-03-02T00:00:00+05:30');
    expect(await sendCoins(child, sibling, 50)).toMatchObject({ spendable: 0 });
  });

  test('leaves 0 coins when it is lowered below what was spent', async () => {
    await sendCoins(child, sibling, 40);
    await updateMember(parent, child, { dailySpendLimit: 10 });
    await expect(sendCoins(child, sibling, 1)).rejects.toThrow('You have 0 coins left');
  });

  test('is the stated cause when less is left of it than the transfer cap', async () => {
    await updateMember(parent, child, { transferCap: 20 });
    await buyAtPrice(45);
    await expect(sendCoins(child, sibling, 30)).rejects.toThrow('You have 5 coins left');
  });
});

test('a daily spend limit of 0 allows no purchase', async () => {
  await updateMember(parent, child, { dailySpendLimit: 0 });
  await expect(buyAtPrice(1)).rejects.toMatchObject({ code: 'over_cap' });
});

test("a child cannot read a sibling's daily spending", async () => {
  await expect(sibling.get(`/members/${child.id}/daily-spending`)).rejects.toMatchObject({
    code: 'forbidden',
  });
});
