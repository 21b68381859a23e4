import { HOUR_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import { getViewer, updateMember } from '../../test/support/families';
import {
  addChipIn,
  createGoal,
  createGoalFamily,
  createSharedGoalFamily,
  withdrawCoins,
} from '../../test/support/goals';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function createPendingRedemption() {
  const goalFamily = await createGoalFamily(server, { savedCoins: 100 });
  return { ...goalFamily, request: await goalFamily.child.post(`/goals/${goalFamily.goal.id}/redeem`) };
}

function listSpendRows(goal) {
  return server.query(
    `select member_id, bucket, coins, is_chip_in from transactions where goal_id = $1 and kind = 'spend' order by id`,
    [goal.id],
  );
}

test('a goal that is not reached cannot be redeemed', async () => {
  const { child, goal } = await createGoalFamily(server, { savedCoins: 99 });
  await expect(child.post(`/goals/${goal.id}/redeem`)).rejects.toMatchObject({ code: 'goal_not_reached' });
});

test("redeeming puts a purchase request in the parent's queue", async () => {
  const { parent, goal } = await createPendingRedemption();
  expect((await parent.get('/requests?status=pending')).items).toMatchObject([
    { type: 'purchase', refType: 'goal', refId: goal.id, coins: 100, title: 'Bike' },
  ]);
});

test.each([
  ['a withdrawal', (child, goal) => withdrawCoins(child, goal, 1)],
  ['an edit', (child, goal) => child.patch(`/goals/${goal.id}`, { target: 50 })],
  ['closing', (child, goal) => child.post(`/goals/${goal.id}/close`)],
  ['a second redemption', (child, goal) => child.post(`/goals/${goal.id}/redeem`)],
])('a pending redemption blocks %s', async (_description, changeGoal) => {
  const { child, goal } = await createPendingRedemption();
  await expect(changeGoal(child, goal)).rejects.toMatchObject({ code: 'goal_frozen' });
});

test.each(['reject', 'cancel'])('the goal is unfrozen by POST /requests/:id/%s', async (decision) => {
  const { parent, child, goal, request } = await createPendingRedemption();
  await parent.post(`/requests/${request.id}/${decision}`);
  expect(await withdrawCoins(child, goal, 1)).toMatchObject({ saved: 99 });
});

test('parallel approvals write one spend row on the goal bucket', async () => {
  const { parent, goal, request } = await createPendingRedemption();
  await Promise.allSettled([1, 2, 3].map(() => parent.post(`/requests/${request.id}/approve`)));
  expect(await listSpendRows(goal)).toMatchObject([{ bucket: 'goal', coins: -100 }]);
});

test('approval pays nothing out', async () => {
  const { parent, child, request } = await createPendingRedemption();
  await parent.post(`/requests/${request.id}/approve`);
  expect(await getViewer(child)).toMatchObject({ spendable: 0, savings: 0, goalBalance: 0 });
});

test('the redeemed list leaves out goals that were only closed', async () => {
  const { parent, child, goal, request } = await createPendingRedemption();
  await parent.post(`/requests/${request.id}/approve`);
  await child.post(`/goals/${(await createGoal(child)).id}/close`);
  expect((await child.get('/goals?status=redeemed')).items).toMatchObject([
    { id: goal.id, status: 'closed' },
  ]);
});

test('approval spends every part and the chip-in', async () => {
  const { parent, child, sibling, goal } = await createSharedGoalFamily(server, {
    savedCoins: 50,
    siblingCoins: 30,
  });
  await addChipIn(parent, goal, 20);
  const request = await sibling.post(`/goals/${goal.id}/redeem`);
  await parent.post(`/requests/${request.id}/approve`);
  expect(await listSpendRows(goal)).toMatchObject([
    { member_id: child.id, coins: -50, is_chip_in: false },
    { member_id: child.id, coins: -20, is_chip_in: true },
    { member_id: sibling.id, coins: -30, is_chip_in: false },
  ]);
});

test('approval needs no PIN while savings are unlocked', async () => {
  const { parent, request } = await createPendingRedemption();
  server.clock.advanceBy(HOUR_MS);
  expect(await parent.post(`/requests/${request.id}/approve`)).toMatchObject({ status: 'approved' });
});

test('approval needs the PIN while savings are locked', async () => {
  const { parent, child, request } = await createPendingRedemption();
  await updateMember(parent, child, { savingsLocked: true });
  server.clock.advanceBy(HOUR_MS);
  await expect(parent.post(`/requests/${request.id}/approve`)).rejects.toMatchObject({
    code: 'pin_required',
  });
});

test("approval needs the PIN while a sharing sibling's savings are locked", async () => {
  const { parent, child, sibling, goal } = await createSharedGoalFamily(server, {
    savedCoins: 50,
    siblingCoins: 50,
  });
  await updateMember(parent, sibling, { savingsLocked: true });
  const request = await child.post(`/goals/${goal.id}/redeem`);
  server.clock.advanceBy(HOUR_MS);
  await expect(parent.post(`/requests/${request.id}/approve`)).rejects.toMatchObject({
    code: 'pin_required',
  });
});
