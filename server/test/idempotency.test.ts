import { expect, test } from 'vitest';

import { createFamily, getViewer, signIn, submitCompletion, unlockPin } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
const HEADERS = { 'idempotency-key': 'key-1' };
const BONUS = { coins: 5, note: 'Kindness' };

async function createUnlockedFamily() {
  const { parent, child } = await createFamily(server);
  await unlockPin(parent);
  return { child, giveBonus: (body) => parent.post(`/members/${child.id}/adjustments`, body, HEADERS) };
}

test('a repeated write returns the first reply', async () => {
  const { parent, child } = await createFamily(server);
  const { id } = await submitCompletion(parent, child);
  const firstReply = await parent.post(`/requests/${id}/approve`, {}, HEADERS);
  expect(await parent.post(`/requests/${id}/approve`, {}, HEADERS)).toEqual(firstReply);
});

test('concurrent writes with one key apply once', async () => {
  const { child, giveBonus } = await createUnlockedFamily();
  await Promise.all(Array.from({ length: 10 }, () => giveBonus(BONUS)));
  expect(await getViewer(child)).toMatchObject({ spendable: 5 });
});

test('the same key with another body is refused', async () => {
  const { giveBonus } = await createUnlockedFamily();
  await giveBonus(BONUS);
  await expect(giveBonus({ ...BONUS, coins: 6 })).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

test('two callers can use the same key', async () => {
  const families = [await createUnlockedFamily(), await createUnlockedFamily()];
  for (const { giveBonus } of families) await giveBonus(BONUS);
  expect(await getViewer(families[1].child)).toMatchObject({ spendable: 5 });
});

test('creating a family twice with one key returns the same family', async () => {
  const user = await signIn(server);
  const body = {
    name: 'Roy',
    parentName: 'Mita',
    currencyCode: 'INR',
    coinRate: 1,
    language: 'bn',
    timeZone: 'Asia/Kolkata',
    pin: '1234',
  };
  const [first, second] = await Promise.all([
    user.post('/family', body, HEADERS),
    user.post('/family', body, HEADERS),
  ]);
  expect([second, await user.post('/family', body, HEADERS)]).toEqual([first, first]);
});
