import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

import { addMember, createFamily, getViewer, updateMember } from '../../test/support/families';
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

const server = setUpTestServer();

/** Sets the child's allowance on Monday 1 March and runs the jobs. */
async function createAllowanceFamily(fields = {}) {
  const members = await createFamily(server);
  await setAllowance(members.parent, members.child, fields);
  await server.runJobs();
  return members;
}

async function listPaidDates(member) {
  return (await listPaidPeriods(server, member, 'allowance')).map(({ date }) => date);
}

describe('paying', () => {
  test('an allowance that starts today is paid with the split and does not count as earned', async () => {
    const { child } = await createAllowanceFamily();
    expect(await getViewer(child)).toMatchObject({ spendable: 16, savings: 4, lifetimeEarned: 0 });
  });

  test('the member is notified', async () => {
    const { child } = await createAllowanceFamily();
    expect(await listInboxTexts(child, 'coins')).toEqual(['Your allowance is here: 20 coins.']);
  });

  test('a second run pays nothing', async () => {
    const { child } = await createAllowanceFamily();
    await server.runJobs();
    expect(await listPaidPeriods(server, child, 'allowance')).toEqual([{ date: '2027-03-01', coins: 20 }]);
  });

  test('after downtime, concurrent processes pay each missed period once, in date order', async () => {
    const { child } = await createAllowanceFamily({ period: 'daily' });
    server.clock.setTime('2027-03-04T10:00:00Z');
    await runJobsConcurrently(server);
    expect(await listPaidDates(child)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04']);
  });

  test("a period becomes due at midnight in the family's time zone", async () => {
    const { parent, child } = await createFamily(server, { timeZone: 'Asia/Kolkata' });
    await setAllowance(parent, child, { startDate: '2027-03-02' });
    await runJobsAt(server, '2027-03-01T18:29:00Z');
    expect(await listPaidDates(child)).toEqual([]);
    await runJobsAt(server, '2027-03-01T18:30:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-02']);
  });

  test('a monthly allowance keeps its anchor', async () => {
    const { child } = await createAllowanceFamily({ period: 'monthly', startDate: '2027-01-31' });
    await runJobsAt(server, '2027-04-01T10:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('a new allowance is backdated by at most 24 months', async () => {
    const { child } = await createAllowanceFamily({ period: 'daily', startDate: '1900-01-01' });
    expect((await listPaidDates(child))[0]).toBe('2025-03-01');
  });

  test('the saved parts of missed periods fill the starred goal up to its target', async () => {
    const { child } = await createAllowanceFamily({ startDate: '2027-03-02' });
    const goal = await child.post('/goals', { title: 'Kite', target: 10 });
    await child.put(`/members/${child.id}/starred-goal`, { goalId: goal.id });
    await runJobsAt(server, '2027-03-23T10:00:00Z');
    expect(await getViewer(child)).toMatchObject({ spendable: 64, savings: 6, goalBalance: 10 });
  });

  test('a removed member is not paid', async () => {
    const { parent, child } = await createAllowanceFamily();
    await parent.delete(`/members/${child.id}`);
    await runJobsAt(server, '2027-03-08T10:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-01']);
  });
});

describe('at the balance cap', () => {
  async function createCappedFamily() {
    const members = await createSavingsFamily(server, { spendable: MAX_BALANCE });
    const sibling = await addMember(server, members.parent, { name: 'Leo' });
    await setAllowance(members.parent, members.child, { startDate: '2027-03-02' });
    await setAllowance(members.parent, sibling, { startDate: '2027-03-02' });
    await runJobsAt(server, '2027-03-02T10:00:00Z');
    return { ...members, sibling };
  }

  test('a sibling is still paid', async () => {
    const { sibling } = await createCappedFamily();
    expect(await listPaidDates(sibling)).toEqual(['2027-03-02']);
  });

  test('parents are told once', async () => {
    const { parent } = await createCappedFamily();
    await server.runJobs();
    expect(await listInboxTexts(parent, 'family')).toEqual([
      'Mia’s allowance wasn’t paid: the balance has no room for it.',
    ]);
  });

  test('the period is skipped, and the next is paid when it fits', async () => {
    const { child } = await createCappedFamily();
    await child.post('/savings/deposit', { coins: 100 });
    await runJobsAt(server, '2027-03-09T10:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-09']);
  });
});

describe('editing', () => {
  test.each([
    ['the same terms', {}, '2027-03-08'],
    ['a new amount', { amount: 50 }, '2027-03-08'],
    ['a shorter period', { period: 'daily' }, '2027-03-08'],
    ['a longer period', { period: 'monthly' }, '2027-04-01'],
    ['an earlier start date', { startDate: '2027-02-01' }, '2027-03-08'],
    ['a start date inside the paid week', { startDate: '2027-03-03' }, '2027-03-10'],
  ])('saving %s does not pay the paid week again', async (_description, changes, expectedNextDate) => {
    const { parent, child } = await createAllowanceFamily();
    expect(await setAllowance(parent, child, changes)).toMatchObject({ nextPaymentDate: expectedNextDate });
    await runJobsAt(server, '2027-03-07T23:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-01']);
  });

  test('a new amount applies only to periods that are not yet due', async () => {
    const { parent, child } = await createAllowanceFamily();
    server.clock.setTime('2027-03-09T10:00:00Z');
    await setAllowance(parent, child, { amount: 50 });
    await runJobsAt(server, '2027-03-15T10:00:00Z');
    expect(await listPaidPeriods(server, child, 'allowance')).toMatchObject([
      { coins: 20 },
      { coins: 20 },
      { coins: 50 },
    ]);
  });

  test('a new save percentage applies only to periods that are not yet due', async () => {
    const { parent, child } = await createAllowanceFamily({ startDate: '2027-03-02' });
    server.clock.setTime('2027-03-02T10:00:00Z');
    await updateMember(parent, child, { savePercent: 100 });
    await server.runJobs();
    expect(await getViewer(child)).toMatchObject({ spendable: 16, savings: 4 });
  });

  test('paused periods are never paid', async () => {
    const { parent, child } = await createAllowanceFamily();
    await setAllowance(parent, child, { paused: true });
    await runJobsAt(server, '2027-03-17T10:00:00Z');
    await setAllowance(parent, child, { paused: false });
    await runJobsAt(server, '2027-03-22T10:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-01', '2027-03-22']);
  });

  test('a westward time zone change and a save do not pay one day twice', async () => {
    const { parent, child } = await createAllowanceFamily({ period: 'daily' });
    await runJobsAt(server, '2027-03-02T01:00:00Z');
    await setTimeZone(parent, 'America/Los_Angeles');
    await setAllowance(parent, child, { period: 'daily' });
    await runJobsAt(server, '2027-03-03T09:00:00Z');
    expect(await listPaidDates(child)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
  });
});

describe('access', () => {
  const terms = { amount: 20, period: 'weekly', startDate: '2027-03-01', paused: false };

  test('saving needs the PIN', async () => {
    const { parent, child } = await createFamily(server);
    await expect(parent.put(`/members/${child.id}/allowance`, terms)).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('a child cannot set an allowance', async () => {
    const { child } = await createFamily(server);
    await expect(child.put(`/members/${child.id}/allowance`, terms)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("another family's member is not found", async () => {
    const { child } = await createFamily(server);
    const { parent: otherParent } = await createFamily(server);
    await expect(setAllowance(otherParent, child)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('an earner lists only their own allowance', async () => {
    const { parent, child } = await createAllowanceFamily();
    await setAllowance(parent, await addMember(server, parent, { name: 'Leo' }));
    expect((await child.get('/allowances')).items).toMatchObject([
      { memberId: child.id, nextRunAt: '2027-03-08T00:00:00.000Z' },
    ]);
  });
});
