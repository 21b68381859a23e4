import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { addDays } from '@kaurimi/core/rules/calendar';

import { unlockPin } from '../../../test/support/families';
import { createSeededRandom } from '../../../test/support/seededRandom';
import { TEST_START_TIME } from '../../../test/support/testServer';
import { listLedgerViolations } from '../../src/features/audit/ledgerChecks';
import { FamilyModel } from './familyModel';
import { OPERATIONS } from './operations';
import { sendJson } from './sendJson';

const FAMILY_COUNT = 4;
const ROUNDS_PER_FAMILY = 10;

export const MODEL_SERVER_OPTIONS = {
  variables: { REQUESTS_PER_MINUTE: '1000000', DATABASE_POOL_SIZE: '6' },
};

function assertMatchesModel(model, balances) {
  for (const { id, spendable, held, savings, goalBalance, lifetimeEarned } of balances) {
    assert(Math.min(spendable, held, savings, goalBalance) >= 0, `A balance of member id=${id} is negative`);
    assert.deepEqual(
      { total: spendable + held + savings + goalBalance, held, earned: lifetimeEarned },
      model.expected[id],
    );
  }
}

/** A call may be sent twice under one key (a lost reply) or under two keys (a double tap). */
function generateParallelCalls(model) {
  const { random } = model;
  return Array.from({ length: random.pickItem([1, 1, 4, 12, 16]) }).flatMap(() => {
    const name = random.pickItem(Object.keys(OPERATIONS));
    const call = {
      ...OPERATIONS[name](model, random.pickItem(model.children)),
      name,
      isReplayed: random.pickBoolean(0.1),
    };
    return random.pickBoolean(0.1) ? [call, call] : [call];
  });
}

/** Sends random operations to a server, and throws as soon as its balances differ from the model's. */
export class ModelRun {
  statistics = { operationCount: 0, refusalCount: 0, replayCount: 0, clockJumpCount: 0 };
  acceptedOperationNames = new Set();

  /** The clock jumps after each round of `stepsPerRound` groups of parallel calls. */
  constructor(server, { seed, operationCount, stepsPerRound }) {
    Object.assign(this, { server, operationCount, stepsPerRound, random: createSeededRandom(seed) });
  }

  get isFinished() {
    return this.statistics.operationCount >= this.operationCount;
  }

  async runOnNewFamilies() {
    const { server, random } = this;
    server.clock.setTime(TEST_START_TIME);
    const models = await Promise.all(
      Array.from({ length: FAMILY_COUNT }, () =>
        FamilyModel.create(server, createSeededRandom(random.pickInteger(0, 2 ** 30))),
      ),
    );
    for (let roundIndex = 0; roundIndex < ROUNDS_PER_FAMILY && !this.isFinished; roundIndex += 1) {
      await Promise.all(models.map((model) => this.runRound(model)));
      await this.jumpClock(models);
    }
    assert.deepEqual(await listLedgerViolations(server.runtime.poolAccess), []);
    await server.query('delete from families');
  }

  async runRound(model) {
    await unlockPin(model.parent);
    let previousBalances = await this.fetchBalances(model);
    for (let stepIndex = 0; stepIndex < this.stepsPerRound; stepIndex += 1) {
      const outcomes = await Promise.all(generateParallelCalls(model).map((call) => this.executeCall(call)));
      const balances = await this.fetchBalances(model);
      assertMatchesModel(model, balances);
      if (!outcomes.includes(true)) assert.deepEqual(balances, previousBalances);
      previousBalances = balances;
    }
    await model.winChallenge();
  }

  async jumpClock(models) {
    const { server, random } = this;
    const previousBalances = await Promise.all(models.map((model) => this.fetchBalances(model)));
    const dayCount = random.pickItem([1, 1, 2, 9, 16]);
    server.clock.setTime(
      `${addDays(models[0].today, dayCount)}T${random.pickItem(['06', '12', '20'])}:00:00Z`,
    );
    await Promise.all([server.runJobs(), server.runJobs()]);
    this.statistics.clockJumpCount += 1;
    for (const [index, model] of models.entries()) {
      model.applyClockJump(dayCount, previousBalances[index][0].savings);
      assertMatchesModel(model, await this.fetchBalances(model));
    }
  }

  /** Resolves to whether the server accepted the call. */
  async executeCall({ name, client, method = 'POST', path, body = {}, onSuccess, isReplayed }) {
    const headers = { authorization: `Bearer ${client.token}`, 'idempotency-key': randomUUID() };
    const responses = await Promise.all(
      Array.from({ length: isReplayed ? 2 : 1 }, () =>
        sendJson({ url: this.server.url + path, method, headers, body }),
      ),
    );
    const [accepted, replayed] = responses.filter(({ status }) => status < 300);
    assert(
      responses.every(({ status }) => status < 500),
      `${method} ${path} caused a server error`,
    );
    if (replayed) assert.deepEqual(replayed.body, accepted.body);

    this.statistics.operationCount += 1;
    this.statistics.replayCount += responses.length - 1;
    if (!accepted) {
      this.statistics.refusalCount += 1;
      return false;
    }
    this.acceptedOperationNames.add(name);
    await onSuccess?.(accepted.body);
    return true;
  }

  async fetchBalances({ parent }) {
    const { body } = await sendJson({
      url: `${this.server.url}/members`,
      method: 'GET',
      headers: { authorization: `Bearer ${parent.token}` },
    });
    return body.items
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
}
