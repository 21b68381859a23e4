import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addMember, createFamily, getViewer, giveCoins, submitCompletion } from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { setUpSecondInstance, setUpTestServer } from '../../test/support/testServer';

const REQUEST_COUNT = 10;

const server = setUpTestServer();
const secondServer = setUpSecondInstance(server);

/** Creates REQUEST_COUNT pending 10-coin completions. `secondParent` calls the second instance. */
async function createPendingCompletions() {
  const { parent, child } = await createFamily(server);
  const { token } = await addMember(server, parent, { name: 'Ben', role: 'parent' });
  const requests = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, () => submitCompletion(parent, child, { reward: 10 })),
  );
  const ids = requests.map(({ id }) => id);
  return { parent, child, ids, secondParent: createHttpClient(secondServer.url, token) };
}

/** Sends each `[client, action]` for the request at once. Returns the replies of the successful calls. */
async function raceDecisions(requestId, calls) {
  const responses = await Promise.all(
    calls.map(([client, action]) => client.request('POST', `/requests/${requestId}/${action}`)),
  );
  expect(responses.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
  return responses.filter(({ status }) => status === 200).map(({ body }) => body);
}

test('two parents who approve at once pay once', async () => {
  const { parent, secondParent, child, ids } = await createPendingCompletions();
  for (const id of ids) {
    expect(
      await raceDecisions(id, [
        [parent, 'approve'],
        [secondParent, 'approve'],
      ]),
    ).toHaveLength(1);
  }
  expect(await getViewer(child)).toMatchObject({ spendable: 80, savings: 20, lifetimeEarned: 100 });
});

test.each([
  ['parent', 'reject'],
  ['child', 'cancel'],
])("when an approval races the %s's %s, one decision stands", async (clientName, action) => {
  const { ids, ...clients } = await createPendingCompletions();
  let expectedCoins = 0;
  for (const id of ids) {
    const decisions = await raceDecisions(id, [
      [clients[clientName], action],
      [clients.secondParent, 'approve'],
    ]);
    expect(decisions).toHaveLength(1);
    if (decisions[0].status === 'approved') expectedCoins += 10;
  }
  expect((await getViewer(clients.child)).lifetimeEarned).toBe(expectedCoins);
});

test('two parents who approve all at once, in opposite orders, pay each row once', async () => {
  const { parent, secondParent, child, ids } = await createPendingCompletions();
  const results = await Promise.all([
    parent.post('/requests/approve', { ids }),
    secondParent.post('/requests/approve', { ids: [...ids].reverse() }),
  ]);
  expect(results.flatMap(({ approved }) => approved)).toHaveLength(REQUEST_COUNT);
  expect((await getViewer(child)).lifetimeEarned).toBe(100);
});

test('two parents who undo at once take the coins back once', async () => {
  const { parent, secondParent, child, ids } = await createPendingCompletions();
  await giveCoins(parent, child, 500);
  await parent.post('/requests/approve', { ids });
  for (const id of ids) {
    expect(
      await raceDecisions(id, [
        [parent, 'undo'],
        [secondParent, 'undo'],
      ]),
    ).toHaveLength(1);
  }
  expect(await getViewer(child)).toMatchObject({ spendable: 500, savings: 0, lifetimeEarned: 0 });
});

test('concurrent approvals of different completions lose no coin', async () => {
  const { parent, secondParent, child, ids } = await createPendingCompletions();
  await Promise.all(
    ids.map((id, index) => (index % 2 ? parent : secondParent).post(`/requests/${id}/approve`)),
  );
  expect(await getViewer(child)).toMatchObject({ spendable: 80, savings: 20, rank: 2, streakDays: 1 });
});

test('an approval that is resent to another instance gets the first reply', async () => {
  const { parent, child, ids } = await createPendingCompletions();
  const headers = { 'idempotency-key': randomUUID() };
  const clients = [parent, createHttpClient(secondServer.url, parent.token)];
  const replies = await Promise.all(
    clients.map((client) => client.post(`/requests/${ids[0]}/approve`, {}, headers)),
  );
  expect(replies[1]).toEqual(replies[0]);
  expect((await getViewer(child)).lifetimeEarned).toBe(10);
});
