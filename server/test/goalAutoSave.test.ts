import { describe, expect, test } from 'vitest';

import { earnCoins, getViewer } from '../../test/support/families';
import { createGoal, createGoalFamily, getGoal, withdrawCoins } from '../../test/support/goals';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

/** Mia starts with 100 spendable coins, then earns 50, of which 10 are auto-saved. */
async function earnWithStarredGoal(goalFields = {}) {
  const goalFamily = await createGoalFamily(server, { isStarred: true, ...goalFields });
  return { ...goalFamily, request: await earnCoins(goalFamily.parent, goalFamily.child, 50) };
}

function starGoal(member, goal) {
  return member.put(`/members/${member.id}/starred-goal`, { goalId: goal.id });
}

describe('a starred goal', () => {
  test("receives the saved part through its own transfer rows, after the reward's two", async () => {
    const { child, goal, request } = await earnWithStarredGoal();
    expect((await child.get(`/requests/${request.id}/receipt`)).transactions).toMatchObject([
      { kind: 'reward', bucket: 'spendable', coins: 40 },
      { kind: 'autosave', bucket: 'savings', coins: 10 },
      { kind: 'transfer', bucket: 'savings', coins: -10 },
      { kind: 'transfer', bucket: 'goal', coins: 10, goalId: goal.id },
    ]);
  });

  test('takes only what it lacks, and the rest stays in savings', async () => {
    const { child } = await earnWithStarredGoal({ target: 7 });
    expect(await getViewer(child)).toMatchObject({ savings: 3, goalBalance: 7 });
  });

  test('records when auto-save reached it', async () => {
    const { child, goal, request } = await earnWithStarredGoal({ target: 10 });
    expect(await getGoal(child, goal)).toMatchObject({ status: 'reached', reachedAt: request.decidedAt });
  });

  test('does not block a reward while it is frozen', async () => {
    const { parent, child, goal } = await earnWithStarredGoal({ target: 10 });
    await child.post(`/goals/${goal.id}/redeem`);
    await earnCoins(parent, child, 50);
    expect(await getViewer(child)).toMatchObject({ savings: 10, goalBalance: 10 });
  });

  test('receives nothing once it is closed', async () => {
    const { parent, child, goal } = await earnWithStarredGoal();
    await child.post(`/goals/${goal.id}/close`);
    await earnCoins(parent, child, 50);
    expect(await getViewer(child)).toMatchObject({ savings: 20, goalBalance: 0 });
  });

  test('receives nothing once it is redeemed', async () => {
    const { parent, child, goal } = await earnWithStarredGoal({ target: 10 });
    const redemption = await child.post(`/goals/${goal.id}/redeem`);
    await parent.post(`/requests/${redemption.id}/approve`);
    await earnCoins(parent, child, 50);
    expect(await getViewer(child)).toMatchObject({ savings: 10, goalBalance: 0 });
  });

  test('receives nothing once another goal has the star', async () => {
    const { parent, child, goal } = await earnWithStarredGoal();
    await starGoal(child, await createGoal(child));
    await earnCoins(parent, child, 50);
    expect(await getGoal(child, goal)).toMatchObject({ saved: 10, parts: [{ isStarred: false }] });
  });
});

test("a sibling's goal cannot be starred", async () => {
  const { sibling, goal } = await createGoalFamily(server);
  await expect(starGoal(sibling, goal)).rejects.toMatchObject({ code: 'not_found' });
});

test('a closed goal cannot be starred', async () => {
  const { child, goal } = await createGoalFamily(server);
  await child.post(`/goals/${goal.id}/close`);
  await expect(starGoal(child, goal)).rejects.toMatchObject({ code: 'goal_closed' });
});

describe('undoing an approval', () => {
  const INITIAL_BALANCES = { spendable: 100, savings: 0, goalBalance: 0 };

  test('takes the saved part back out of the goal', async () => {
    const { parent, child, request } = await earnWithStarredGoal();
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getViewer(child)).toMatchObject(INITIAL_BALANCES);
  });

  test('makes a goal that the reward reached active again', async () => {
    const { parent, child, goal, request } = await earnWithStarredGoal({ target: 7 });
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getGoal(child, goal)).toMatchObject({ saved: 0, status: 'active', reachedAt: null });
  });

  test.each([
    ['some were withdrawn', (child, goal) => withdrawCoins(child, goal, 4)],
    ['the goal was closed', (child, goal) => child.post(`/goals/${goal.id}/close`)],
    ['the star moved', (child) => createGoal(child, { isStarred: true })],
  ])('takes back the saved coins after %s', async (_description, changeGoal) => {
    const { parent, child, goal, request } = await earnWithStarredGoal();
    await changeGoal(child, goal);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getViewer(child)).toMatchObject(INITIAL_BALANCES);
  });

  test('and approving again fills the goal once', async () => {
    const { parent, child, request } = await earnWithStarredGoal();
    await parent.post(`/requests/${request.id}/undo`);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getViewer(child)).toMatchObject({ spendable: 140, savings: 0, goalBalance: 10 });
  });

  test('is refused while the goal is frozen', async () => {
    const { parent, child, goal, request } = await earnWithStarredGoal({ target: 10 });
    await child.post(`/goals/${goal.id}/redeem`);
    await expect(parent.post(`/requests/${request.id}/undo`)).rejects.toMatchObject({ code: 'goal_frozen' });
  });

  test('is refused once the coins were spent on the goal', async () => {
    const { parent, child, goal, request } = await earnWithStarredGoal({ target: 10 });
    const redemption = await child.post(`/goals/${goal.id}/redeem`);
    await parent.post(`/requests/${redemption.id}/approve`);
    await expect(parent.post(`/requests/${request.id}/undo`)).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });
});
