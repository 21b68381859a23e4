import { randomUUID } from 'node:crypto';

import { addDays } from '@kaurimi/core/rules/calendar';
import { expect, test } from 'vitest';

import { unlockPin } from '../../../test/support/families';
import { createSeededRandom } from '../../../test/support/seededRandom';
import { setUpTestServer, TEST_START_TIME } from '../../../test/support/testServer';
import { listLedgerViolations } from '../../src/features/audit/ledgerChecks';
import { FamilyModel } from './familyModel';
import { OPERATIONS } from './operations';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 4_000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const FAMILY_COUNT = 4;
const STEPS_PER_ROUND = 25;
const ROUNDS_PER_FAMILY = 40;

const server = setUpTestServer({ variables: { REQUESTS_PER_MINUTE: '1000000', DATABASE_POOL_SIZE: '8' } });
const statistics = { operationCount: 0, refusalCount: 0, replayCount: 0, clockJumpCount: 0 };
const acceptedOperationNames = new Set();

async function fetchBalances(model) {
  const { items } = await model.parent.get('/members');
  return items
    .filter(({ role }) => role === 'child')
    .map(({ id, spendable, held, savings, goalBalance, lifetimeEarned }) => ({
      id,
      spendable,
      held,
      savings,
      goalBalance,
      lifetimeEarned,
    }));
}

function assertMatchesModel(model, balances, description) {
  for (const { id, spendable, held, savings, goalBalance, lifetimeEarned } of balances) {
    expect(Math.min(spendable, held, savings, goalBalance), description).toBeGreaterThanOrEqual(0);
    expect(
      { total: spendable + held + savings + goalBalance, held, earned: lifetimeEarned },
      description,
    ).toEqual(model.expected[id]);
  }
}

/** Resolves to whether the server accepted the call. */
async function executeCall({ name, client, method = 'POST', path, body = {}, onSuccess, isReplayed }) {
  const headers = { 'idempotency-key': randomUUID() };
  const responses = await Promise.all(
    Array.from({ length: isReplayed ? 2 : 1 }, () => client.request(method, path, body, headers)),
  );
  const [accepted, replayed] = responses.filter(({ status }) => status < 300);
  expect(Math.max(...responses.map(({ status }) => status)), `${method} ${path}`).toBeLessThan(500);
  if (replayed) expect(replayed.body).toEqual(accepted.body);

  statistics.operationCount += 1;
  statistics.replayCount += responses.length - 1;
  if (!accepted) statistics.refusalCount += 1;
  else {
    acceptedOperationNames.add(name);
    await onSuccess?.(accepted.body);
  }
  return Boolean(accepted);
}

/** A call may be sent twice under one key (a lost reply) or under two keys (a double tap). */
function generateCalls(model) {
  const { random } = model;
  return Array.from({ length: random.pickItem([1, 1, 4, 8, 12]) }).flatMap(() => {
    const name = random.pickItem(Object.keys(OPERATIONS));
    const call = {
      ...OPERATIONS[name](model, random.pickItem(model.children)),
      name,
      isReplayed: random.pickBoolean(0.1),
    };
    return random.pickBoolean(0.1) ? [call, call] : [call];
  });
}

/** Returns the balances at the end of the round. */
async function runRound(model) {
  await unlockPin(model.parent);
  let balances = await fetchBalances(model);
  for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) {
    const calls = generateCalls(model);
    const outcomes = await Promise.all(calls.map(executeCall));
    const description = `seed=${SEED}, after ${calls.map(({ name }) => name).join(', ')}`;
    const previousBalances = balances;
    balances = await fetchBalances(model);
    assertMatchesModel(model, balances, description);
    if (!outcomes.includes(true)) expect(balances, description).toEqual(previousBalances);
  }
  await model.winChallenge();
  return fetchBalances(model);
}

async function runRoundsOnNewFamilies(random) {
  server.clock.setTime(TEST_START_TIME);
  const models = await Promise.all(
    Array.from({ length: FAMILY_COUNT }, () =>
      FamilyModel.create(server, createSeededRandom(random.pickInteger(0, 2 ** 30))),
    ),
  );
  for (
    let roundIndex = 0;
    roundIndex < ROUNDS_PER_FAMILY && statistics.operationCount < OPERATION_COUNT;
    roundIndex += 1
  ) {
    const balancesByModel = await Promise.all(models.map(runRound));
    const dayCount = random.pickItem([1, 1, 2, 9, 16]);
    server.clock.setTime(
      `${addDays(models[0].today, dayCount)}T${random.pickItem(['06', '12', '20'])}:00:00Z`,
    );
    await Promise.all([server.runJobs(), server.runJobs()]);
    statistics.clockJumpCount += 1;
    for (const [index, model] of models.entries()) {
      model.applyClockJump(dayCount, balancesByModel[index][0].savings);
      assertMatchesModel(model, await fetchBalances(model), `seed=${SEED}, after a jump of ${dayCount} days`);
    }
  }
  expect(await listLedgerViolations(server.runtime.poolAccess)).toEqual([]);
  await server.query('delete from families');
}

test(
  'random operations with repeats, parallel calls and clock jumps neither make nor lose a coin',
  { timeout: 0 },
  async () => {
    const random = createSeededRandom(SEED);
    while (statistics.operationCount < OPERATION_COUNT) await runRoundsOnNewFamilies(random);
    console.info(`seed=${SEED}`, statistics);
    expect([...acceptedOperationNames].sort()).toEqual(Object.keys(OPERATIONS).sort());
  },
);
