import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { DAY_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import { createChallenge, linkRelative } from '../../test/support/community';
import { createTask, earnCoins, unlockPin, updateMember } from '../../test/support/families';
import { removeMember } from '../../test/support/members';
import { uploadPhoto } from '../../test/support/photos';
import {
  buyMarketItem,
  createBill,
  createFundedFamily,
  createMarketItem,
  payBill,
  sendCoins,
} from '../../test/support/spending';
import { setUpTestServer } from '../../test/support/testServer';

// A failing push sender keeps rows in the delivery table.
const failingPushSender = { send: () => Promise.reject(new Error('Push service unavailable')) };
const server = setUpTestServer({
  services: { push: failingPushSender, billing: { getPlan: async () => 'premium' } },
  variables: { LOG_LEVEL: 'silent' },
});

/** Reads the table list from the database, so a table added later is included. */
async function countRowsByTable() {
  const tables = await server.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely_migration%'`,
  );
  const rowCounts = [];
  for (const { tablename } of tables) {
    const [{ count }] = await server.query(`select count(*) from "${tablename}"`);
    rowCounts.push({ tableName: tablename, rowCount: count });
  }
  return rowCounts;
}

async function createFamilyWithEveryFeature() {
  const { parent, child, sibling } = await createFundedFamily(server);
  await parent.put('/family/plan', { plan: 'premium' });
  await parent.post(`/members/${child.id}/invite`);
  await child.put('/session/device', { pushToken: 'push-token', platform: 'ios' });
  const avatar = await uploadPhoto(parent);
  await updateMember(parent, child, { birthday: '2019-03-04', avatarPhotoId: avatar.id, interestRatePct: 5 });
  await parent.put(`/members/${child.id}/allowance`, {
    amount: 20,
    period: 'daily',
    startDate: '2027-03-01',
    paused: false,
  });

  await createChallenge(parent);
  await earnCoins(parent, child, 150);
  await createTask(parent, { assigneeId: child.id, recurrence: 'daily', dueAt: '2027-03-01T18:00:00Z' });
  await child.get('/leaderboard/wins?period=week');
  const goal = await child.post('/goals', { title: 'Bike', target: 500 });
  await child.post(`/goals/${goal.id}/deposit`, { coins: 10, from: 'spendable' });

  await buyMarketItem(child, await createMarketItem(parent, { stock: 2 }));
  await payBill(child, await createBill(parent, [child, sibling]));
  await child.post('/cashouts', { coins: 5 }, { 'idempotency-key': randomUUID() });
  await sendCoins(sibling, child, 5);
  await removeMember(parent, sibling);

  const { relative } = await linkRelative(server, parent, [child]);
  await relative.post(
    '/relative/gifts',
    { memberId: child.id, coins: 25 },
    { 'idempotency-key': randomUUID() },
  );
  await parent.post('/family/pin/reset-code');
  await server.runJobs();
  return { parent, relative };
}

test('a day after a family is deleted, every table and the photo directory are empty', async () => {
  const { parent, relative } = await createFamilyWithEveryFeature();
  const unusedTables = (await countRowsByTable()).filter(({ rowCount }) => rowCount === 0);
  expect(unusedTables, 'Extend createFamilyWithEveryFeature to write to these tables').toEqual([]);

  await unlockPin(parent);
  await parent.delete('/family', {}, { 'idempotency-key': randomUUID() });
  await server.runJobs();
  server.clock.advanceBy(DAY_MS);
  await server.runJobs();

  // The relative's account is their own, and outlives the family.
  await relative.delete('/account');
  expect((await countRowsByTable()).filter(({ rowCount }) => rowCount > 0)).toEqual([]);
  expect(await readdir(server.environment.variables.PHOTO_DIR)).toEqual([]);
});
