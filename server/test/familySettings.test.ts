import { DAY_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import { createFamily, getViewer, submitCompletion, updateFamily } from '../../test/support/families';
import { createFundedFamily } from '../../test/support/spending';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

test('a change leaves the other settings as they were', async () => {
  const { family, parent } = await createFamily(server, { childNames: [] });
  await updateFamily(parent, { currencyCode: ' eur ', coinRate: 2.5 });
  expect(await parent.get('/family')).toEqual({
    ...family,
    currencyCode: 'EUR',
    coinRate: 2.5,
    coinRateScaled: 25_000,
  });
});

test('the reply to a change holds no PIN hash', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  expect(await updateFamily(parent, { name: 'The Martins' })).not.toHaveProperty('pinHash');
});

test.each([
  ['name', ' '],
  ['currencyCode', 'dollars'],
  ['coinRate', 0],
  ['timeZone', 'Mars/Olympus'],
  ['streakBasis', 'weekly'],
])('an invalid %s is refused by name', async (field, value) => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(updateFamily(parent, { [field]: value })).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(field),
  });
});

test('a pending cash-out keeps its money value when the rate changes', async () => {
  const { parent, child } = await createFundedFamily(server);
  await child.post('/cashouts', { coins: 50 });
  await updateFamily(parent, { coinRate: 100 });
  expect((await parent.get('/requests?status=pending')).items).toMatchObject([{ moneyValue: '5.00' }]);
});

test("a new time zone decides the family's date", async () => {
  const { parent, child } = await createFamily(server);
  await updateFamily(parent, { timeZone: 'Pacific/Kiritimati' });
  expect((await child.get('/home')).overview.today).toBe('2027-03-02');
});

test('switching the streak basis recounts work that was approved in one batch', async () => {
  const { parent, child } = await createFamily(server);
  const requests = [];
  for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
    server.clock.advanceBy(DAY_MS);
    requests.push(await submitCompletion(parent, child));
  }
  for (const { id } of requests) await parent.post(`/requests/${id}/approve`);

  await updateFamily(parent, { streakBasis: 'work' });
  expect((await getViewer(child)).streakDays).toBe(3);
  await updateFamily(parent, { streakBasis: 'approval' });
  expect((await getViewer(child)).streakDays).toBe(1);
});
