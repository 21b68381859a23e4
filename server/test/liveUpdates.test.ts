import { LIVE_UNAUTHENTICATED_CLOSE_CODE } from '@kaurimi/core/api/system';
import { expect, test } from 'vitest';

import { createFamily, createTask } from '../../test/support/families';
import { openLiveSocket } from '../../test/support/liveSocket';
import { setUpTestServer, startSecondInstance } from '../../test/support/testServer';

const server = setUpTestServer();

async function waitForNextMessage(subscription, causeMessage) {
  const previousCount = subscription.messageCount;
  await causeMessage();
  await expect.poll(() => subscription.messageCount).toBeGreaterThan(previousCount);
}

test('a write on one server instance reaches a socket on another', async () => {
  const { parent, child } = await createFamily(server);
  const secondInstance = await startSecondInstance(server);
  const subscription = await openLiveSocket(secondInstance, child.token);
  await waitForNextMessage(subscription, () => createTask(parent));
  expect(subscription.closeCode).toBeNull();
});

test("a socket receives nothing for another family's write", async () => {
  const foreignMember = (await createFamily(server)).child;
  const { parent, child } = await createFamily(server);
  const foreignSubscription = await openLiveSocket(server, foreignMember.token);
  await waitForNextMessage(await openLiveSocket(server, child.token), () => createTask(parent));
  expect(foreignSubscription.messageCount).toBe(1);
});

test('signing out closes the socket', async () => {
  const { child } = await createFamily(server);
  const subscription = await openLiveSocket(server, child.token);
  await child.delete('/session');
  await expect.poll(() => subscription.closeCode).toBe(LIVE_UNAUTHENTICATED_CLOSE_CODE);
});

test('sockets are told to refetch after the LISTEN connection drops', async () => {
  const { child } = await createFamily(server);
  await server.runtime.changePublisher.flush();
  const subscription = await openLiveSocket(server, child.token);
  await waitForNextMessage(subscription, () =>
    server.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'kaurimi-listener'`,
    ),
  );
  expect(subscription.closeCode).toBeNull();
});
