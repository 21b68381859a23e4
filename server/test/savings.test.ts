import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

import { createFamily, getViewer, updateMember } from '../../test/support/families';
import { createSavingsFamily, runJobsAt } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

describe('moving coins', () => {
  test('a deposit moves coins from spendable to savings', async () => {
    const { child } = await createSavingsFamily(server, { spendable: 100 });
    expect(await child.post('/savings/deposit', { coins: 30 })).toMatchObject({ spendable: 70, savings: 30 });
  });

  test('a withdrawal moves coins from savings to spendable', async () => {
    const { child } = await createSavingsFamily(server, { savings: 100 });
    expect(await child.post('/savings/withdraw', { coins: 100 })).toMatchObject({
      spendable: 100,
      savings: 0,
    });
  });

  test('a move writes one transfer row for each bucket', async () => {
    const { child } = await createSavingsFamily(server, { spendable: 100 });
    await child.post('/savings/deposit', { coins: 30 });
    expect((await child.get('/transactions?kind=transfer')).items).toMatchObject([
      { bucket: 'savings', coins: 30 },
      { bucket: 'spendable', coins: -30 },
    ]);
  });

  test.each(['deposit', 'withdraw'])('/savings/%s refuses more than the balance', async (direction) => {
    const { child } = await createSavingsFamily(server, { spendable: 10, savings: 10 });
    await expect(child.post(`/savings/${direction}`, { coins: 11 })).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });

  test.each([0, -5, 2.5, '5', MAX_BALANCE + 1])('%j coins is invalid input', async (coins) => {
    const { child } = await createSavingsFamily(server, { spendable: 10, savings: 10 });
    await expect(child.post('/savings/deposit', { coins })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('held coins cannot be deposited', async () => {
    const { child } = await createSavingsFamily(server, { spendable: 100 });
    await child.post('/cashouts', { coins: 60 });
    await expect(child.post('/savings/deposit', { coins: 50 })).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });

  test('a deposit past the balance cap is refused', async () => {
    const { child } = await createSavingsFamily(server, { spendable: 1, savings: MAX_BALANCE });
    await expect(child.post('/savings/deposit', { coins: 1 })).rejects.toMatchObject({
      code: 'balance_limit',
    });
  });

  test('concurrent withdrawals never overdraw savings', async () => {
    const { child } = await createSavingsFamily(server, { savings: 100 });
    await Promise.all(
      Array.from({ length: 20 }, () => child.request('POST', '/savings/withdraw', { coins: 30 })),
    );
    expect(await getViewer(child)).toMatchObject({ spendable: 90, savings: 10 });
  });
});

describe('the lock', () => {
  test('refuses a withdrawal', async () => {
    const { child } = await createSavingsFamily(server, { savings: 100, savingsLocked: true });
    await expect(child.post('/savings/withdraw', { coins: 1 })).rejects.toMatchObject({
      code: 'savings_locked',
    });
  });

  test('allows a deposit', async () => {
    const { child } = await createSavingsFamily(server, { spendable: 10, savingsLocked: true });
    expect(await child.post('/savings/deposit', { coins: 10 })).toMatchObject({ savings: 10 });
  });

  test('can be opened by a parent', async () => {
    const { parent, child } = await createSavingsFamily(server, { savings: 100, savingsLocked: true });
    await updateMember(parent, child, { savingsLocked: false });
    expect(await child.post('/savings/withdraw', { coins: 1 })).toMatchObject({ spendable: 1 });
  });

  test('cannot be opened by the child', async () => {
    const { child } = await createSavingsFamily(server, { savingsLocked: true });
    await expect(child.patch(`/members/${child.id}`, { savingsLocked: false })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('settings', () => {
  test('a new member saves 20%, at 0% interest monthly, unlocked', async () => {
    const { child } = await createFamily(server);
    expect(await getViewer(child)).toMatchObject({
      savePercent: 20,
      interestRatePct: 0,
      interestPeriod: 'monthly',
      interestOnGoals: false,
      savingsLocked: false,
    });
  });

  test('a change needs the PIN', async () => {
    const { parent, child } = await createFamily(server);
    await expect(parent.patch(`/members/${child.id}`, { interestRatePct: 5 })).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test.each([{ interestRatePct: 20.01 }, { interestRatePct: 1.005 }, { savePercent: 101 }])(
    '%j is invalid input',
    async (changes) => {
      const { parent, child } = await createFamily(server);
      await expect(updateMember(parent, child, changes)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );
});

describe('history', () => {
  test('separates principal from interest at the end of each of 6 weeks', async () => {
    const { child } = await createSavingsFamily(server, {
      spendable: 40,
      savings: 100,
      interestRatePct: 10,
      interestPeriod: 'weekly',
    });
    await runJobsAt(server, '2027-03-08T00:00:00Z');
    await child.post('/savings/deposit', { coins: 40 });
    await runJobsAt(server, '2027-03-15T00:00:00Z');
    expect((await child.get('/savings/history?period=weekly')).items).toEqual([
      { startDate: '2027-02-08', principal: 0, interest: 0 },
      { startDate: '2027-02-15', principal: 0, interest: 0 },
      { startDate: '2027-02-22', principal: 0, interest: 0 },
      { startDate: '2027-03-01', principal: 100, interest: 0 },
      { startDate: '2027-03-08', principal: 140, interest: 10 },
      { startDate: '2027-03-15', principal: 140, interest: 25 },
    ]);
  });

  test('includes coins saved before its first period', async () => {
    const { child } = await createSavingsFamily(server, { savings: 100 });
    server.clock.setTime('2027-06-01T10:00:00Z');
    expect((await child.get('/savings/history?period=weekly')).items[0].principal).toBe(100);
  });

  test('counts own coins in goals but not a chip-in', async () => {
    const { parent, child } = await createSavingsFamily(server, { savings: 100 });
    const goal = await child.post('/goals', { title: 'Bike', target: 500 });
    await child.post(`/goals/${goal.id}/deposit`, { coins: 60, from: 'savings' });
    await parent.post(`/goals/${goal.id}/chip-in`, { coins: 25 });
    const { items } = await child.get('/savings/history');
    expect(items.map(({ principal }) => principal)).toEqual([0, 0, 0, 0, 0, 100]);
  });
});

describe.each(['/savings/interest', '/savings/history'])('%s', (path) => {
  test('refuses a sibling', async () => {
    const { children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
    await expect(children[1].get(`${path}?memberId=${children[0].id}`)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("refuses another family's parent", async () => {
    const { child } = await createFamily(server);
    const { parent: otherParent } = await createFamily(server);
    await expect(otherParent.get(`${path}?memberId=${child.id}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
