import fc from 'fast-check';
import { expect, test } from 'vitest';

import { submitCompletion } from '../../test/support/families';
import { createGoal, createGoalFamily } from '../../test/support/goals';
import { setUpTestServer } from '../../test/support/testServer';
import { listLedgerViolations } from '../src/features/audit/ledgerChecks';

const server = setUpTestServer();
const SEED = 20270301;
const RUN_COUNT = 6;
const BATCHES_PER_RUN = 50;
const INITIAL_COINS_PER_CHILD = 100;

/** Each sends one write and resolves to its reply, refusals included. */
const OPERATIONS = {
  depositFromSpendable: ({ child, goal, coins }) =>
    child.request('POST', `/goals/${goal.id}/deposit`, { coins, from: 'spendable' }),
  depositFromSavings: ({ child, goal, coins }) =>
    child.request('POST', `/goals/${goal.id}/deposit`, { coins, from: 'savings' }),
  withdrawFromGoal: ({ child, goal, coins }) =>
    child.request('POST', `/goals/${goal.id}/withdraw`, { coins }),
  changeTarget: ({ caller, goal, coins }) =>
    caller.request('PATCH', `/goals/${goal.id}`, { target: coins * 2 }),
  closeGoal: ({ caller, goal }) => caller.request('POST', `/goals/${goal.id}/close`),
  leaveGoal: ({ child, goal }) => child.request('POST', `/goals/${goal.id}/leave`),
  starGoal: ({ child, goal }) =>
    child.request('PUT', `/members/${child.id}/starred-goal`, { goalId: goal.id }),
  addChipIn: ({ parent, goal, coins }) => parent.request('POST', `/goals/${goal.id}/chip-in`, { coins }),
  depositToSavings: ({ child, coins }) => child.request('POST', '/savings/deposit', { coins }),
  withdrawFromSavings: ({ child, coins }) => child.request('POST', '/savings/withdraw', { coins }),
  lockSavings: ({ parent, child }) =>
    parent.request('PATCH', `/members/${child.id}`, { savingsLocked: true }),
  unlockSavings: ({ parent, child }) =>
    parent.request('PATCH', `/members/${child.id}`, { savingsLocked: false }),
  async earnReward({ parent, child, coins }) {
    const request = await submitCompletion(parent, child, { reward: coins });
    return parent.request('POST', `/requests/${request.id}/approve`);
  },
};

const operationArbitrary = fc.record({
  // Deposits are more frequent, so that the other operations find coins in the goals.
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'depositFromSpendable',
    'depositFromSpendable',
    'depositFromSavings',
  ),
  childIndex: fc.nat(1),
  goalIndex: fc.nat(2),
  coins: fc.integer({ min: 1, max: 25 }),
  isCalledByParent: fc.boolean(),
});
// The operations of one batch run in parallel.
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: BATCHES_PER_RUN,
  maxLength: BATCHES_PER_RUN,
});

/** Returns three open goals: Mia's, Leo's and a shared one. Creates those that are missing. */
async function ensureOpenGoals(openGoals, [child, sibling]) {
  const templates = [
    { owner: child, title: 'Bike' },
    { owner: sibling, title: 'Ball' },
    { owner: child, title: 'Console', sharedWithIds: [sibling.id] },
  ];
  return Promise.all(
    templates.map(
      ({ owner, ...fields }) =>
        openGoals.find(({ title }) => title === fields.title) ?? createGoal(owner, fields),
    ),
  );
}

function expectCoinsConserved(members) {
  const earners = members.filter(({ role }) => role === 'child');
  for (const { spendable, savings, goalBalance, lifetimeEarned } of earners) {
    expect(spendable + savings + goalBalance).toBe(INITIAL_COINS_PER_CHILD + lifetimeEarned);
  }
}

/** A member who was locked for the whole batch has at least as many coins in savings and goals as before it. */
function expectLockedCoinsKept(membersBefore, membersAfter, unlockedMemberIds) {
  for (const [index, before] of membersBefore.entries()) {
    if (!before.savingsLocked || unlockedMemberIds.includes(before.id)) continue;
    const after = membersAfter[index];
    expect(after.savings + after.goalBalance).toBeGreaterThanOrEqual(before.savings + before.goalBalance);
  }
}

test('random goal, savings and lock operations keep every coin, and keep locked coins locked', async () => {
  const appliedOperationNames = new Set();

  async function runBatches(batches) {
    const { parent, child, sibling } = await createGoalFamily(server);
    const children = [child, sibling];
    let { overview } = await parent.get('/home');
    for (const batch of batches) {
      const goals = await ensureOpenGoals(overview.goals, children);
      await Promise.all(
        batch.map(async ({ name, childIndex, goalIndex, coins, isCalledByParent }) => {
          const caller = isCalledByParent ? parent : children[childIndex];
          const { status } = await OPERATIONS[name]({
            parent,
            caller,
            child: children[childIndex],
            goal: goals[goalIndex],
            coins,
          });
          expect(status, name).toBeLessThan(500);
          if (status < 400) appliedOperationNames.add(name);
        }),
      );

      const membersBefore = overview.members;
      ({ overview } = await parent.get('/home'));
      const unlocks = batch.filter(({ name }) => name === 'unlockSavings');
      expectCoinsConserved(overview.members);
      expectLockedCoinsKept(
        membersBefore,
        overview.members,
        unlocks.map(({ childIndex }) => children[childIndex].id),
      );
      expect(await listLedgerViolations(server.runtime.poolAccess)).toEqual([]);
    }
  }

  await fc.assert(fc.asyncProperty(batchesArbitrary, runBatches), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
  // Guards against a run in which some operation is always refused, and so is never exercised.
  expect(appliedOperationNames).toEqual(new Set(Object.keys(OPERATIONS)));
});
