import { expect, test } from 'vitest';

import { createFamily, earnCoins, getViewer, submitCompletion } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

test('a 50-coin task at 20% pays 40 to spendable and 10 to savings', async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  expect(await getViewer(child)).toMatchObject({ spendable: 40, savings: 10, lifetimeEarned: 50 });
});

test('an approval writes one reward row and one auto-save row', async () => {
  const { parent, child } = await createFamily(server);
  const request = await earnCoins(parent, child, 50);
  const { transactions } = await child.get(`/requests/${request.id}/receipt`);
  expect(transactions).toMatchObject([
    { kind: 'reward', bucket: 'spendable', coins: 40 },
    { kind: 'autosave', bucket: 'savings', coins: 10 },
  ]);
});

test('50 concurrent approvals of one request pay once', async () => {
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child);
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => parent.request('POST', `/requests/${request.id}/approve`)),
  );
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(responses.filter(({ body }) => body.code === 'already_decided')).toHaveLength(49);
  expect(await getViewer(child)).toMatchObject({ spendable: 40, savings: 10 });
});
