import { HOUR_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import { addMember, createFamily, getViewer, giveCoins, updateMember } from '../../test/support/families';
import {
  addChipIn,
  createGoal,
  createGoalFamily,
  createSharedGoalFamily,
  depositCoins,
  getGoal,
  withdrawCoins,
} from '../../test/support/goals';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

/** Mia has 60 coins in the goal and Leo has 20. */
function createSharingFamily() {
  return createSharedGoalFamily(server, { savedCoins: 60, siblingCoins: 20 });
}

async function listSavings(...members) {
  return (await Promise.all(members.map(getViewer))).map(({ savings }) => savings);
}

describe('a shared goal', () => {
  test("shows each member's part", async () => {
    const { child, sibling, goal } = await createSharingFamily();
    expect((await getGoal(sibling, goal)).parts).toMatchObject([
      { memberId: child.id, coins: 60 },
      { memberId: sibling.id, coins: 20 },
    ]);
  });

  test('cannot be shared with a member of another family', async () => {
    const { child, goal } = await createGoalFamily(server);
    const { child: outsider } = await createFamily(server);
    await expect(child.patch(`/goals/${goal.id}`, { sharedWithIds: [outsider.id] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('lets a member withdraw no more than their own part', async () => {
    const { sibling, goal } = await createSharingFamily();
    await expect(withdrawCoins(sibling, goal, 21)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  test("does not let a child deposit a sibling's coins", async () => {
    const { child, sibling, goal } = await createSharingFamily();
    const body = { coins: 5, from: 'spendable', memberId: sibling.id };
    await expect(child.post(`/goals/${goal.id}/deposit`, body)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("lets a member withdraw while only a sibling's savings are locked", async () => {
    const { parent, child, sibling, goal } = await createSharingFamily();
    await updateMember(parent, child, { savingsLocked: true });
    expect(await withdrawCoins(sibling, goal, 20)).toMatchObject({ saved: 60 });
  });

  test("cannot be closed by its owner while a sibling's part is locked", async () => {
    const { parent, child, sibling, goal } = await createSharingFamily();
    await updateMember(parent, sibling, { savingsLocked: true });
    await expect(child.post(`/goals/${goal.id}/close`)).rejects.toMatchObject({ code: 'savings_locked' });
  });

  test('cannot be edited by a member who only shares it', async () => {
    const { sibling, goal } = await createSharingFamily();
    await expect(sibling.patch(`/goals/${goal.id}`, { target: 1 })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('returns each part to its member when it is closed', async () => {
    const { child, sibling, goal } = await createSharingFamily();
    await child.post(`/goals/${goal.id}/close`);
    expect(await listSavings(child, sibling)).toEqual([60, 20]);
  });

  test('returns an overflow in proportion', async () => {
    const { child, sibling, goal } = await createSharingFamily();
    await child.patch(`/goals/${goal.id}`, { target: 40 });
    expect(await listSavings(child, sibling)).toEqual([30, 10]);
  });

  test("returns an unshared member's whole part before the overflow of the same edit", async () => {
    const { child, sibling, goal } = await createSharingFamily();
    await child.patch(`/goals/${goal.id}`, { target: 50, sharedWithIds: [] });
    expect(await listSavings(child, sibling)).toEqual([10, 20]);
  });

  test('returns the part of a member who leaves', async () => {
    const { child, sibling, goal } = await createSharingFamily();
    await sibling.post(`/goals/${goal.id}/leave`);
    expect(await listSavings(child, sibling)).toEqual([0, 20]);
  });

  test('cannot be left by its owner', async () => {
    const { child, goal } = await createSharingFamily();
    await expect(child.post(`/goals/${goal.id}/leave`)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe("a parent's chip-in", () => {
  test('needs the PIN', async () => {
    const { parent, goal } = await createGoalFamily(server);
    server.clock.advanceBy(HOUR_MS);
    await expect(parent.post(`/goals/${goal.id}/chip-in`, { coins: 5 })).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('adds new coins to the goal', async () => {
    const { parent, goal } = await createGoalFamily(server, { savedCoins: 60 });
    expect(await addChipIn(parent, goal, 40)).toMatchObject({
      saved: 100,
      chipInCoins: 40,
      status: 'reached',
    });
  });

  test("counts as nobody's own coins", async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await addChipIn(parent, goal, 20);
    expect(await getViewer(child)).toMatchObject({ goalBalance: 60, lifetimeEarned: 0 });
    expect(await getViewer(parent)).toMatchObject({ spendable: 0, savings: 0, goalBalance: 0 });
  });

  test('cannot exceed the target', async () => {
    const { parent, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await expect(addChipIn(parent, goal, 41)).rejects.toMatchObject({ code: 'over_target' });
  });

  test('cannot be withdrawn', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await addChipIn(parent, goal, 20);
    await expect(withdrawCoins(child, goal, 61)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  test('is cancelled when the goal is closed', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await addChipIn(parent, goal, 20);
    await child.post(`/goals/${goal.id}/close`);
    expect(await listSavings(child, parent)).toEqual([60, 0]);
  });

  test('loses its share of an overflow, which nobody receives', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await addChipIn(parent, goal, 20);
    expect(await child.patch(`/goals/${goal.id}`, { target: 40 })).toMatchObject({ chipInCoins: 10 });
    expect(await listSavings(child, parent)).toEqual([30, 0]);
  });

  test('can be cancelled by a parent', async () => {
    const { parent, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await addChipIn(parent, goal, 40);
    expect(await parent.delete(`/goals/${goal.id}/chip-in`)).toMatchObject({ saved: 60, status: 'active' });
  });

  test('earns no interest where coins in goals do', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { target: 1000, savedCoins: 100 });
    await updateMember(parent, child, {
      interestRatePct: 10,
      interestPeriod: 'weekly',
      interestOnGoals: true,
    });
    await addChipIn(parent, goal, 500);
    server.clock.setTime('2027-03-08T10:00:00Z');
    await server.runJobs();
    expect(await listSavings(child)).toEqual([10]);
  });
});

describe('removing a member', () => {
  test('closes their own goal', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 60 });
    await parent.delete(`/members/${child.id}`);
    expect(await getGoal(parent, goal)).toMatchObject({ status: 'closed', saved: 0 });
  });

  test('passes their shared goal to the sibling, with its chip-in', async () => {
    const { parent, child, sibling, goal } = await createSharingFamily();
    await addChipIn(parent, goal, 5);
    await parent.delete(`/members/${child.id}`);
    expect(await getGoal(sibling, goal)).toMatchObject({ memberId: sibling.id, saved: 25, chipInCoins: 5 });
  });

  test("cancels a sibling's pending redemption of their shared goal", async () => {
    const { parent, child, sibling, goal } = await createSharedGoalFamily(server, {
      savedCoins: 60,
      siblingCoins: 40,
    });
    await child.post(`/goals/${goal.id}/redeem`);
    await parent.delete(`/members/${sibling.id}`);
    expect((await child.get('/home')).overview).toMatchObject({
      pendingRequests: [],
      goals: [{ saved: 60, status: 'active', redemptionRequestId: null }],
    });
  });
});

test.each([
  { action: 'deposit', target: 100, body: { coins: 10, from: 'spendable' } },
  { action: 'withdraw', target: 100, body: { coins: 10 } },
  { action: 'redeem', target: 50, body: {} },
])("a parent cannot $action another adult's coins", async ({ action, target, body }) => {
  const { parent } = await createFamily(server, { childNames: [] });
  const partner = await addMember(server, parent, { name: 'Ben', role: 'parent' });
  await giveCoins(parent, partner, 100);
  const goal = await createGoal(parent, { target, sharedWithIds: [partner.id] });
  await depositCoins(partner, goal, 50);
  const call = parent.post(`/goals/${goal.id}/${action}`, { ...body, memberId: partner.id });
  await expect(call).rejects.toMatchObject({ code: 'forbidden' });
});
