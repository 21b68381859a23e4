import { HOUR_MS } from '@kaurimi/core/rules/duration';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { BillingStandIn } from '../../dev/server/billingStandIn';
import { createFamily, createTask, earnCoins, unlockPin } from '../../test/support/families';
import { createPremiumFamily, earnOnDates, setPlan } from '../../test/support/leaderboard';
import { setUpTestServer } from '../../test/support/testServer';

const billing = new BillingStandIn();
const server = setUpTestServer({ services: { billing } });
afterEach(() => vi.restoreAllMocks());

async function requestPlan(parent, plan) {
  await unlockPin(parent);
  return parent.put('/family/plan', { plan });
}

async function createSubscribedFamily() {
  const fixture = await createFamily(server);
  billing.setPlan(fixture.family.id, 'premium');
  await requestPlan(fixture.parent, 'premium');
  return fixture;
}

async function runHourlyCheck() {
  server.clock.advanceBy(HOUR_MS);
  await server.runJobs();
}

describe('PUT /family/plan', () => {
  test('upgrades a family whose purchase billing confirms', async () => {
    const { child } = await createSubscribedFamily();
    expect(await child.get('/family')).toMatchObject({ plan: 'premium', premiumLapsedAt: null });
  });

  test("does not take the app's word", async () => {
    const { parent } = await createFamily(server);
    await expect(requestPlan(parent, 'premium')).rejects.toMatchObject({ code: 'plan_not_confirmed' });
  });

  test('takes the PIN', async () => {
    const { parent } = await createFamily(server);
    await expect(parent.put('/family/plan', { plan: 'premium' })).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('reports a failing billing service', async () => {
    const { parent } = await createFamily(server);
    vi.spyOn(billing, 'getPlan').mockRejectedValue(new Error('ECONNREFUSED'));
    await expect(requestPlan(parent, 'premium')).rejects.toMatchObject({
      status: 503,
      code: 'billing_unavailable',
    });
  });

  test("does not block the family's writes while billing answers", async () => {
    const { parent } = await createFamily(server);
    vi.spyOn(billing, 'getPlan').mockImplementation(async () => {
      await createTask(parent);
      return 'premium';
    });
    expect(await requestPlan(parent, 'premium')).toMatchObject({ plan: 'premium' });
  });

  test('cannot end a plan that the operator set', async () => {
    const { parent } = await createPremiumFamily(server);
    await expect(requestPlan(parent, 'free')).rejects.toMatchObject({ code: 'plan_set_by_operator' });
  });
});

describe('with no billing service and NEW_FAMILY_PLAN=premium', () => {
  const operatorServer = setUpTestServer({ variables: { NEW_FAMILY_PLAN: 'premium' } });

  test('a new family has Premium', async () => {
    expect((await createFamily(operatorServer)).family.plan).toBe('premium');
  });

  test('PUT /family/plan is refused', async () => {
    const { parent } = await createFamily(operatorServer);
    await expect(requestPlan(parent, 'premium')).rejects.toMatchObject({ code: 'plan_set_by_operator' });
  });
});

describe('the subscription check', () => {
  test('lapses a family that stopped paying', async () => {
    const { family, parent } = await createSubscribedFamily();
    billing.setPlan(family.id, 'free');
    await runHourlyCheck();
    expect(await parent.get('/family')).toMatchObject({
      plan: 'free',
      premiumLapsedAt: expect.stringContaining('2027-03-01T11'),
    });
  });

  test('leaves a plan that the operator has since set', async () => {
    const { family, parent } = await createSubscribedFamily();
    await setPlan(server, family, 'premium');
    billing.setPlan(family.id, 'free');
    await runHourlyCheck();
    expect(await parent.get('/family')).toMatchObject({ plan: 'premium' });
  });

  test('keeps Premium while billing is down', async () => {
    const { parent } = await createSubscribedFamily();
    vi.spyOn(billing, 'getPlan').mockRejectedValue(new Error('ECONNREFUSED'));
    vi.spyOn(server.runtime.log, 'error').mockImplementation(() => {});
    await expect(runHourlyCheck()).rejects.toThrow('check-subscriptions');
    expect(await parent.get('/family')).toMatchObject({ plan: 'premium' });
  });

  test('ignores an answer from before a renewal', async () => {
    const { family, parent } = await createSubscribedFamily();
    const getPlan = vi.spyOn(billing, 'getPlan').mockImplementation(async (familyId) => {
      if (familyId !== family.id) return 'premium';
      getPlan.mockRestore();
      await requestPlan(parent, 'premium');
      return 'free';
    });
    await runHourlyCheck();
    expect(await parent.get('/family')).toMatchObject({ plan: 'premium' });
  });
});

describe('admin set-plan', () => {
  test('names an unknown family', async () => {
    const id = '00000000-0000-4000-8000-000000000000';
    await expect(setPlan(server, { id }, 'premium')).rejects.toThrow(`No family has id ${id}`);
  });

  test('shows the usage for an unknown plan', async () => {
    const { family } = await createFamily(server);
    await expect(setPlan(server, family, 'gold')).rejects.toThrow('set-plan <familyId> free|premium');
  });

  test('does not mark a family as lapsed that never had Premium', async () => {
    const { family, parent } = await createFamily(server);
    await setPlan(server, family, 'free');
    expect(await parent.get('/family')).toMatchObject({ premiumLapsedAt: null });
  });
});

describe('a Free family', () => {
  test('is refused on every leaderboard route', async () => {
    const { parent, child } = await createFamily(server);
    const suffixes = [
      '',
      `/members/${child.id}`,
      '/personal-bests',
      '/follow-through',
      '/trend',
      '/history',
      '/wins',
      '/recap',
      '/settings',
    ];
    for (const suffix of suffixes) {
      await expect(parent.get(`/leaderboard${suffix}`)).rejects.toMatchObject({ code: 'plan_limit' });
    }
  });

  test('sees its whole past as soon as it upgrades', async () => {
    const { family, parent, child } = await createFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', child, 50],
      ['2027-03-08', child, 5],
    ]);
    await setPlan(server, family, 'premium');
    expect((await child.get('/leaderboard/history')).items).toMatchObject([
      { winnerIds: [child.id], winningCoins: 50 },
    ]);
  });
});

describe('a lapsed family', () => {
  /** Mia earns 100 coins in March, 10 on the day of the lapse, and 1 on each of two later days. */
  async function createLapsedFamily() {
    const fixture = await createPremiumFamily(server);
    const { family, parent, mia } = fixture;
    await earnCoins(parent, mia, 100);
    await earnOnDates(server, parent, [['2027-04-06', mia, 10]]);
    await setPlan(server, family, 'free');
    await earnOnDates(server, parent, [
      ['2027-04-07', mia, 1],
      ['2027-05-03', mia, 1],
    ]);
    return fixture;
  }

  test.each([
    ['week', 10, 1],
    ['month', 10, 1],
    ['all', 110, 2],
  ])('keeps its %s board and breakdown up to the day of the lapse', async (period, coins, taskCount) => {
    const { mia } = await createLapsedFamily();
    expect((await mia.get(`/leaderboard?period=${period}`)).rows[0]).toMatchObject({ coins, taskCount });
    expect(await mia.get(`/leaderboard/members/${mia.id}?period=${period}`)).toMatchObject({ coins });
  });

  test('is refused a week after the lapse', async () => {
    const { mia } = await createLapsedFamily();
    await expect(mia.get('/leaderboard?date=2027-05-03')).rejects.toMatchObject({ code: 'plan_limit' });
  });

  test('cannot page past the lapse with a later cursor', async () => {
    const { mia } = await createLapsedFamily();
    const { items } = await mia.get('/leaderboard/history?cursor=2027-05-03');
    expect(items[0].endDate).toBe('2027-04-04');
  });

  test('cannot change the board settings', async () => {
    const { parent } = await createLapsedFamily();
    await unlockPin(parent);
    await expect(parent.patch('/leaderboard/settings', { defaultView: 'coins' })).rejects.toMatchObject({
      code: 'plan_limit',
    });
  });

  test('gets the days since the lapse back when it renews', async () => {
    const { family, mia } = await createLapsedFamily();
    await setPlan(server, family, 'premium');
    expect((await mia.get('/leaderboard?period=all')).rows[0]).toMatchObject({ coins: 112 });
  });
});
