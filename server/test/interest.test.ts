import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

import { getViewer, updateMember } from '../../test/support/families';
import {
  createSavingsFamily,
  listInboxTexts,
  listPaidPeriods,
  runJobsAt,
  runJobsConcurrently,
  setAllowance,
  setTimeZone,
} from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const NEXT_MONDAY = '2027-03-08T00:00:00Z';

const server = setUpTestServer();

/** The child has 100 coins in savings at 10% a week, from Monday 1 March. */
function createInterestFamily(fields = {}) {
  return createSavingsFamily(server, {
    savings: 100,
    interestRatePct: 10,
    interestPeriod: 'weekly',
    ...fields,
  });
}

function listInterestPayments(member) {
  return listPaidPeriods(server, member, 'interest');
}

describe('the amount', () => {
  test.each([
    [100, 15, 15],
    [375, 18.4, 69],
    [250, 2.8, 7],
  ])('%i coins at %d percent earn %i', async (savings, interestRatePct, expected) => {
    const { child } = await createInterestFamily({ savings, interestRatePct });
    await runJobsAt(server, NEXT_MONDAY);
    expect((await getViewer(child)).savings).toBe(savings + expected);
  });

  test('interest goes whole to savings and does not count as earned', async () => {
    const { child } = await createInterestFamily();
    await runJobsAt(server, NEXT_MONDAY);
    expect(await getViewer(child)).toMatchObject({ spendable: 0, savings: 110, lifetimeEarned: 0 });
  });

  test('interest of 0 coins writes no row and no notification', async () => {
    const { child } = await createInterestFamily({ savings: 9 });
    await runJobsAt(server, NEXT_MONDAY);
    expect(await listInterestPayments(child)).toEqual([]);
    expect(await listInboxTexts(child, 'savings')).toEqual([]);
  });

  test('interest stops at the balance cap', async () => {
    const { child } = await createInterestFamily({ savings: MAX_BALANCE - 3 });
    await runJobsAt(server, '2027-03-22T00:00:00Z');
    expect(await listInterestPayments(child)).toEqual([{ date: '2027-03-08', coins: 3 }]);
  });

  test.each([
    [false, 4],
    [true, 10],
  ])(
    'with interestOnGoals=%s, 40 in savings, 60 in a goal and a chip-in earn %i',
    async (interestOnGoals, coins) => {
      const { parent, child } = await createInterestFamily({ interestOnGoals });
      const goal = await child.post('/goals', { title: 'Bike', target: 500 });
      await child.post(`/goals/${goal.id}/deposit`, { coins: 60, from: 'savings' });
      await parent.post(`/goals/${goal.id}/chip-in`, { coins: 200 });
      await runJobsAt(server, NEXT_MONDAY);
      expect(await listInterestPayments(child)).toMatchObject([{ coins }]);
    },
  );

  test('the summary gives the next payment and the total so far', async () => {
    const { child } = await createInterestFamily();
    await runJobsAt(server, NEXT_MONDAY);
    expect(await child.get('/savings/interest')).toEqual({
      nextPayment: { date: '2027-03-15', coins: 11 },
      totalInterest: 10,
    });
  });
});

describe('the schedule', () => {
  test.each([
    ['weekly', 'Asia/Kolkata', '2027-03-07T18:30:00Z'],
    ['weekly', 'America/Los_Angeles', '2027-03-08T08:00:00Z'],
    ['monthly', 'Europe/Paris', '2027-03-31T22:00:00Z'],
  ])('%s interest in %s becomes due at %s', async (interestPeriod, timeZone, dueAt) => {
    const { child } = await createInterestFamily({ interestPeriod, timeZone });
    await runJobsAt(server, new Date(Date.parse(dueAt) - 60_000));
    expect(await listInterestPayments(child)).toHaveLength(0);
    await runJobsAt(server, dueAt);
    expect(await listInterestPayments(child)).toHaveLength(1);
  });

  test('after downtime, concurrent processes pay each missed period once, compounded', async () => {
    const { child } = await createInterestFamily();
    server.clock.setTime('2027-03-23T10:00:00Z');
    await runJobsConcurrently(server);
    expect(await listInterestPayments(child)).toEqual([
      { date: '2027-03-08', coins: 10 },
      { date: '2027-03-15', coins: 11 },
      { date: '2027-03-22', coins: 12 },
    ]);
  });

  test('missed periods give one notification with their total', async () => {
    const { child } = await createInterestFamily();
    await runJobsAt(server, '2027-03-23T10:00:00Z');
    expect(await listInboxTexts(child, 'savings')).toEqual(['Your savings grew: interest added 33 coins.']);
  });

  test('after downtime, each payment includes only the allowances of earlier dates', async () => {
    const { parent, child } = await createInterestFamily({ savings: 0, savePercent: 100 });
    await setAllowance(parent, child, { amount: 100 });
    await runJobsAt(server, '2027-03-23T10:00:00Z');
    expect(await listInterestPayments(child)).toMatchObject([{ coins: 10 }, { coins: 21 }, { coins: 33 }]);
  });

  test('periods before the rate was set are not paid', async () => {
    const { parent, child } = await createInterestFamily({ interestRatePct: 0 });
    server.clock.setTime('2027-03-22T10:00:00Z');
    await updateMember(parent, child, { interestRatePct: 10 });
    await runJobsAt(server, '2027-03-29T10:00:00Z');
    expect(await listInterestPayments(child)).toEqual([{ date: '2027-03-29', coins: 10 }]);
  });

  test('a rate of 0 has no next payment', async () => {
    const { parent, child } = await createInterestFamily();
    await updateMember(parent, child, { interestRatePct: 0 });
    expect((await child.get('/savings/interest')).nextPayment).toBeNull();
  });

  test('an eastward time zone change makes Monday come sooner', async () => {
    const { parent, child } = await createInterestFamily();
    await setTimeZone(parent, 'Asia/Kolkata');
    await server.runJobs();
    await runJobsAt(server, '2027-03-07T18:30:00Z');
    expect(await listInterestPayments(child)).toHaveLength(1);
  });

  test('a westward time zone change and a new rate do not pay one Monday twice', async () => {
    const { parent, child } = await createInterestFamily();
    await runJobsAt(server, NEXT_MONDAY);
    await setTimeZone(parent, 'America/Los_Angeles');
    await updateMember(parent, child, { interestRatePct: 20 });
    await runJobsAt(server, '2027-03-09T00:00:00Z');
    expect(await listInterestPayments(child)).toEqual([{ date: '2027-03-08', coins: 10 }]);
  });
});

describe('a period that is due but not yet paid', () => {
  test.each([{ interestRatePct: 20 }, { interestRatePct: 0 }, { interestPeriod: 'monthly' }])(
    'is not re-priced by %j',
    async (changes) => {
      const { parent, child } = await createInterestFamily();
      server.clock.setTime(NEXT_MONDAY);
      await updateMember(parent, child, changes);
      await server.runJobs();
      expect(await listInterestPayments(child)).toEqual([{ date: '2027-03-08', coins: 10 }]);
    },
  );

  test.each(['deposit', 'withdraw'])('is not re-priced by /savings/%s', async (direction) => {
    const { child } = await createInterestFamily({ spendable: 100 });
    server.clock.setTime(NEXT_MONDAY);
    await child.post(`/savings/${direction}`, { coins: 100 });
    await server.runJobs();
    expect(await listInterestPayments(child)).toEqual([{ date: '2027-03-08', coins: 10 }]);
  });
});
