import { randomUUID } from 'node:crypto';

import { MAX_OPEN_GOALS } from '@kaurimi/core/api/goals';
import { describe, expect, test } from 'vitest';

import { createFamily, earnCoins, getViewer, updateMember } from '../../test/support/families';
import { createGoal, createGoalFamily, depositCoins, getGoal, withdrawCoins } from '../../test/support/goals';
import { uploadPhoto } from '../../test/support/photos';
import { listNotificationKeys } from '../../test/support/spending';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function countNotifications(member, messageKey) {
  return (await listNotificationKeys(server, member)).filter((key) => key === messageKey).length;
}

describe('creating and listing', () => {
  test('a title and a target create an empty, active goal', async () => {
    const { child } = await createFamily(server);
    expect(await child.post('/goals', { title: 'Bike', target: 500 })).toMatchObject({
      memberId: child.id,
      title: 'Bike',
      target: 500,
      saved: 0,
      status: 'active',
    });
  });

  test('a goal keeps the id that the client chose', async () => {
    const { child } = await createFamily(server);
    const id = randomUUID();
    expect(await createGoal(child, { id })).toMatchObject({ id });
  });

  test('an id that is already taken is refused', async () => {
    const { sibling, goal } = await createGoalFamily(server);
    await expect(createGoal(sibling, { id: goal.id })).rejects.toMatchObject({ code: 'already_exists' });
  });

  test.each([0, -5, 2.5, 1e13])('a target of %d is refused', async (target) => {
    const { child } = await createFamily(server);
    await expect(createGoal(child, { target })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a goal beyond the limit of open goals is refused', async () => {
    const { child } = await createFamily(server);
    for (let index = 0; index < MAX_OPEN_GOALS; index += 1) await createGoal(child);
    await expect(createGoal(child)).rejects.toMatchObject({ code: 'goal_limit' });
  });

  test('a parent creates a goal for a child', async () => {
    const { parent, child } = await createFamily(server);
    const goal = await createGoal(parent, { memberId: child.id });
    expect((await child.get('/goals')).items).toMatchObject([{ id: goal.id, memberId: child.id }]);
  });

  test('a child cannot create a goal for a sibling', async () => {
    const { child, sibling } = await createGoalFamily(server);
    await expect(createGoal(child, { memberId: sibling.id })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("Home shows a parent every child's goals", async () => {
    const { parent, sibling } = await createGoalFamily(server);
    await createGoal(sibling, { title: 'Ball' });
    expect((await parent.get('/home')).overview.goals).toMatchObject([{ title: 'Bike' }, { title: 'Ball' }]);
  });

  test("a parent's list has every child's goals, newest first", async () => {
    const { parent, sibling } = await createGoalFamily(server);
    await createGoal(sibling, { title: 'Ball' });
    expect((await parent.get('/goals')).items).toMatchObject([{ title: 'Ball' }, { title: 'Bike' }]);
  });

  test("a sibling's lists leave out a goal that is not shared", async () => {
    const { sibling } = await createGoalFamily(server);
    expect((await sibling.get('/home')).overview.goals).toEqual([]);
    expect((await sibling.get('/goals')).items).toEqual([]);
  });

  test('a sibling cannot read a goal that is not shared', async () => {
    const { sibling, goal } = await createGoalFamily(server);
    await expect(getGoal(sibling, goal)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("another family's parent cannot close a goal", async () => {
    const { goal } = await createGoalFamily(server);
    const { parent: otherParent } = await createFamily(server);
    await expect(otherParent.post(`/goals/${goal.id}/close`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a member's order is stored on their parts", async () => {
    const { child, goal: bike } = await createGoalFamily(server);
    const ball = await createGoal(child, { title: 'Ball' });
    await child.put(`/members/${child.id}/goal-order`, { goalIds: [ball.id, bike.id] });
    expect((await child.get('/home')).overview.goals).toMatchObject([
      { title: 'Bike', parts: [{ sortIndex: 1 }] },
      { title: 'Ball', parts: [{ sortIndex: 0 }] },
    ]);
  });
});

describe('photos', () => {
  test("a goal's photo is still served months later", async () => {
    const { child } = await createFamily(server);
    const goal = await createGoal(child, { photoId: (await uploadPhoto(child)).id });
    server.clock.setTime('2027-06-01T10:00:00Z');
    expect((await child.request('GET', goal.photoUrl)).status).toBe(200);
  });

  test('a removed photo is no longer served', async () => {
    const { child } = await createFamily(server);
    const goal = await createGoal(child, { photoId: (await uploadPhoto(child)).id });
    await child.patch(`/goals/${goal.id}`, { photoId: null });
    expect((await child.request('GET', goal.photoUrl)).status).toBe(404);
  });
});

describe('filling', () => {
  test('a deposit from spendable moves the coins into the goal', async () => {
    const { child, goal } = await createGoalFamily(server);
    expect(await depositCoins(child, goal, 30)).toMatchObject({ saved: 30, status: 'active' });
    expect(await getViewer(child)).toMatchObject({ spendable: 70, goalBalance: 30 });
  });

  test('a deposit from savings leaves spendable unchanged', async () => {
    const { parent, child, goal } = await createGoalFamily(server);
    await earnCoins(parent, child, 50);
    await depositCoins(child, goal, 10, 'savings');
    expect(await getViewer(child)).toMatchObject({ spendable: 140, savings: 0, goalBalance: 10 });
  });

  test("a parent's deposit moves the child's own coins", async () => {
    const { parent, child, goal } = await createGoalFamily(server);
    await depositCoins(parent, goal, 30);
    expect(await getViewer(child)).toMatchObject({ spendable: 70, goalBalance: 30 });
  });

  test('interest that is already due is paid on the savings before a deposit', async () => {
    const { parent, child, goal } = await createGoalFamily(server);
    await updateMember(parent, child, { interestRatePct: 10, interestPeriod: 'weekly' });
    await child.post('/savings/deposit', { coins: 100 });
    server.clock.setTime('2027-03-08T10:00:00Z');
    await depositCoins(child, goal, 100, 'savings');
    expect(await getViewer(child)).toMatchObject({ savings: 10, goalBalance: 100 });
  });

  test('a deposit above the balance is refused', async () => {
    const { child, goal } = await createGoalFamily(server, { target: 500 });
    await expect(depositCoins(child, goal, 101)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  test('a deposit past the target is refused with the number of missing coins', async () => {
    const { child, goal } = await createGoalFamily(server, { target: 50, savedCoins: 45 });
    await expect(depositCoins(child, goal, 6)).rejects.toMatchObject({
      code: 'over_target',
      message: 'This goal needs only 5 more coins.',
    });
  });

  test('parallel deposits stop at the target', async () => {
    const { child, goal } = await createGoalFamily(server, { target: 50 });
    await Promise.allSettled(Array.from({ length: 10 }, () => depositCoins(child, goal, 10)));
    expect(await getViewer(child)).toMatchObject({ spendable: 50, goalBalance: 50 });
  });

  test("a goal that lacks 1 coin is reached with the child's last coin", async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 99 });
    expect(await depositCoins(child, goal, 1)).toMatchObject({ saved: 100, status: 'reached' });
  });
});

describe('reaching', () => {
  test('parents are notified once, even if the goal is refilled', async () => {
    const { parent, child, goal } = await createGoalFamily(server, { savedCoins: 100 });
    await withdrawCoins(child, goal, 1);
    await depositCoins(child, goal, 1, 'savings');
    expect(await countNotifications(parent, 'goals.notifications.reachedBy')).toBe(1);
  });

  test('a refilled goal stays celebrated', async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 100 });
    await child.post(`/goals/${goal.id}/celebrated`);
    await withdrawCoins(child, goal, 1);
    expect(await depositCoins(child, goal, 1, 'savings')).toMatchObject({ parts: [{ isCelebrated: true }] });
  });

  test('raising the target makes the goal active and not yet celebrated', async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 100 });
    await child.post(`/goals/${goal.id}/celebrated`);
    expect(await child.patch(`/goals/${goal.id}`, { target: 200 })).toMatchObject({
      status: 'active',
      reachedAt: null,
      parts: [{ isCelebrated: false }],
    });
  });
});

describe('coins that leave a goal', () => {
  test('a withdrawal goes to savings', async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 80 });
    await withdrawCoins(child, goal, 30);
    expect(await getViewer(child)).toMatchObject({ spendable: 20, savings: 30, goalBalance: 50 });
  });

  test("a withdrawal cannot draw on the member's other goals", async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 10 });
    await depositCoins(child, await createGoal(child), 50);
    await expect(withdrawCoins(child, goal, 11)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  test('a goal that holds 80 and drops to 50 is reached, and 30 go to savings', async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 80 });
    expect(await child.patch(`/goals/${goal.id}`, { target: 50 })).toMatchObject({
      saved: 50,
      status: 'reached',
    });
    expect(await getViewer(child)).toMatchObject({ spendable: 20, savings: 30 });
  });

  test('closing moves everything to savings', async () => {
    const { child, goal } = await createGoalFamily(server, { savedCoins: 80 });
    expect(await child.post(`/goals/${goal.id}/close`)).toMatchObject({ saved: 0, status: 'closed' });
    expect(await getViewer(child)).toMatchObject({ spendable: 20, savings: 80, goalBalance: 0 });
  });

  test('a child is told when a parent closes their goal', async () => {
    const { parent, child, goal } = await createGoalFamily(server);
    await parent.post(`/goals/${goal.id}/close`);
    expect(await countNotifications(child, 'goals.notifications.closed')).toBe(1);
  });

  test('a closed goal takes no deposit', async () => {
    const { child, goal } = await createGoalFamily(server);
    await child.post(`/goals/${goal.id}/close`);
    await expect(depositCoins(child, goal, 1)).rejects.toMatchObject({ code: 'goal_closed' });
  });
});

describe('with savings locked', () => {
  async function createLockedGoalFamily(goalFields = { savedCoins: 80 }) {
    const goalFamily = await createGoalFamily(server, goalFields);
    await updateMember(goalFamily.parent, goalFamily.child, { savingsLocked: true });
    return goalFamily;
  }

  test.each(['spendable', 'savings'])('coins still go in from %s', async (source) => {
    const { parent, child, goal } = await createLockedGoalFamily();
    await earnCoins(parent, child, 50);
    expect(await depositCoins(child, goal, 10, source)).toMatchObject({ saved: 90 });
  });

  test.each([
    ['withdraw', (child, goal) => withdrawCoins(child, goal, 1)],
    ['close the goal', (child, goal) => child.post(`/goals/${goal.id}/close`)],
    [
      'lower the target below the saved coins',
      (child, goal) => child.patch(`/goals/${goal.id}`, { target: 79 }),
    ],
  ])('the earner cannot %s', async (_description, takeCoinsOut) => {
    const { child, goal } = await createLockedGoalFamily();
    await expect(takeCoinsOut(child, goal)).rejects.toMatchObject({ code: 'savings_locked' });
    expect(await getGoal(child, goal)).toMatchObject({ saved: 80, target: 100, status: 'active' });
  });

  test('the earner can lower the target to the saved coins', async () => {
    const { child, goal } = await createLockedGoalFamily();
    expect(await child.patch(`/goals/${goal.id}`, { target: 80 })).toMatchObject({ status: 'reached' });
  });

  test('the earner can close an empty goal', async () => {
    const { child, goal } = await createLockedGoalFamily({ savedCoins: 0 });
    expect(await child.post(`/goals/${goal.id}/close`)).toMatchObject({ status: 'closed' });
  });

  test('a parent can close the goal', async () => {
    const { parent, child, goal } = await createLockedGoalFamily();
    await parent.post(`/goals/${goal.id}/close`);
    expect(await getViewer(child)).toMatchObject({ spendable: 20, savings: 80 });
  });
});

describe('database constraints', () => {
  const CHECK_VIOLATION = '23514';

  test.each([
    ['a negative part', 'update goal_parts set coins = -1 where goal_id = $1'],
    ['a negative chip-in', 'update goal_parts set chip_in_coins = -1 where goal_id = $1'],
    ['a goal past its target', 'update goals set target = 10 where id = $1'],
    ['a closed goal that holds coins', 'update goals set closed_at = created_at where id = $1'],
  ])('%s is rejected', async (_description, statement) => {
    const { goal } = await createGoalFamily(server, { savedCoins: 80 });
    await expect(server.query(statement, [goal.id])).rejects.toMatchObject({ code: CHECK_VIOLATION });
  });
});
