import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { expect, test } from 'vitest';

import { createFamily, earnCoins, getViewer, unlockPin } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function createUnlockedFamily() {
  const { parent, child } = await createFamily(server);
  await unlockPin(parent);
  const adjustBalance = (coins, note = 'Helped Grandma') =>
    parent.post(`/members/${child.id}/adjustments`, { coins, note });
  return { parent, child, adjustBalance };
}

test('a bonus goes whole to spendable and is not earned', async () => {
  const { adjustBalance } = await createUnlockedFamily();
  expect(await adjustBalance(150)).toMatchObject({
    spendable: 150,
    savings: 0,
    lifetimeEarned: 0,
    streakDays: 0,
  });
});

test('a deduction lowers neither earned coins nor rank', async () => {
  const { parent, child, adjustBalance } = await createUnlockedFamily();
  await earnCoins(parent, child, 100);
  expect(await adjustBalance(-80)).toMatchObject({ spendable: 0, savings: 20, lifetimeEarned: 100, rank: 2 });
});

test("the note and the parent's name are in the child's history", async () => {
  const { child, adjustBalance } = await createUnlockedFamily();
  await adjustBalance(5);
  expect((await child.get('/transactions')).items).toMatchObject([
    { kind: 'adjustment', coins: 5, note: 'Helped Grandma', counterpartyName: 'Ada' },
  ]);
});

test('a deduction cannot take held or saved coins', async () => {
  const { parent, child, adjustBalance } = await createUnlockedFamily();
  await earnCoins(parent, child, 100);
  await child.post('/cashouts', { coins: 70 });
  await expect(adjustBalance(-11)).rejects.toMatchObject({ code: 'insufficient_balance' });
  expect(await getViewer(child)).toMatchObject({ spendable: 10, held: 70, savings: 20 });
});

test('held coins count toward the balance limit', async () => {
  const { child, adjustBalance } = await createUnlockedFamily();
  await adjustBalance(MAX_BALANCE);
  await child.post('/cashouts', { coins: 10 });
  await expect(adjustBalance(1)).rejects.toMatchObject({ code: 'balance_limit' });
});

test.each([
  [0, 'Nothing'],
  [2.5, 'Fraction'],
  [5, '  '],
])('coins=%d with note="%s" is invalid', async (coins, note) => {
  const { adjustBalance } = await createUnlockedFamily();
  await expect(adjustBalance(coins, note)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('an adjustment requires the PIN', async () => {
  const { parent, child } = await createFamily(server);
  await expect(
    parent.post(`/members/${child.id}/adjustments`, { coins: 5, note: 'Bonus' }),
  ).rejects.toMatchObject({
    code: 'pin_required',
  });
});
