import { MAX_ACTIVE_CHALLENGES } from '@kaurimi/core/api/challenges';
import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

import { createChallenge, createPremiumFamily, lapsePremium } from '../../test/support/community';
import {
  addMember,
  createFamily,
  createTask,
  earnCoins,
  getViewer,
  giveCoins,
  submitCompletion,
  updateMember,
} from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
const AFTER_END_DATE = '2027-03-08T10:00:00Z';

async function startChallenge(challengeFields = {}, familyFields = {}) {
  const clients = await createPremiumFamily(server, familyFields);
  return { ...clients, challenge: await createChallenge(clients.parent, challengeFields) };
}

async function getLatestChallenge(client) {
  return (await client.get('/challenges')).items[0];
}

async function listPayments(parent) {
  const { items } = await parent.get('/transactions?kind=challenge');
  return items.map(({ memberName, coins }) => [memberName, coins]).sort();
}

describe('progress', () => {
  test('approving one of three copies of a task adds 1', async () => {
    const { parent, children } = await startChallenge(
      { targetCount: 3 },
      { childNames: ['Mia', 'Leo', 'Zoé'] },
    );
    const { items: tasks } = await parent.post('/tasks', { title: 'Tidy up', reward: 10, allChildren: true });
    const requests = await Promise.all(
      children.map((child) =>
        child.post(`/tasks/${tasks.find((task) => task.assigneeId === child.id).id}/done`),
      ),
    );
    await parent.post(`/requests/${requests[0].id}/approve`);
    expect(await getLatestChallenge(children[1])).toMatchObject({ progress: 1, status: 'active' });
  });

  test('an automatically approved completion counts', async () => {
    const { parent, child } = await startChallenge();
    await submitCompletion(parent, child, { autoApprove: true });
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 1 });
  });

  test('a rejected completion does not count', async () => {
    const { parent, child } = await startChallenge();
    const request = await submitCompletion(parent, child);
    await parent.post(`/requests/${request.id}/reject`);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 0 });
  });

  test('work done before the challenge started does not count', async () => {
    const { parent, child } = await createPremiumFamily(server);
    const request = await submitCompletion(parent, child);
    server.clock.setTime('2027-03-01T12:00:00Z');
    await createChallenge(parent);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 0 });
  });

  test('one completion counts for every running challenge', async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    await createChallenge(parent, { targetCount: 5 });
    await earnCoins(parent, child, 10);
    expect((await child.get('/challenges')).items).toMatchObject([
      { progress: 1, status: 'active' },
      { progress: 1, status: 'won' },
    ]);
  });

  test("another family's completion does not count", async () => {
    const { parent } = await startChallenge();
    const otherFamily = await createPremiumFamily(server);
    await earnCoins(otherFamily.parent, otherFamily.child, 10);
    expect(await getLatestChallenge(parent)).toMatchObject({ progress: 0 });
  });
});

describe('winning', () => {
  test('each child earns the whole reward, split by their own percentage', async () => {
    const { parent, children } = await startChallenge({ targetCount: 1 }, { childNames: ['Mia', 'Leo'] });
    const [mia, leo] = children;
    await updateMember(parent, leo, { savePercent: 50 });
    await earnCoins(parent, mia, 10);
    expect(await getViewer(mia)).toMatchObject({ spendable: 88, savings: 22, lifetimeEarned: 110 });
    expect(await getViewer(leo)).toMatchObject({ spendable: 50, savings: 50, lifetimeEarned: 100, rank: 2 });
  });

  test("an adult's work counts, but only the children are paid", async () => {
    const { parent } = await startChallenge({ targetCount: 1 });
    await earnCoins(parent, await addMember(server, parent, { name: 'Ben', role: 'adult' }), 10);
    expect(await listPayments(parent)).toEqual([['Mia', 80]]);
  });

  test('a sibling at the balance limit is skipped and does not block the winning approval', async () => {
    const { parent, children } = await startChallenge({ targetCount: 1 }, { childNames: ['Mia', 'Leo'] });
    await giveCoins(parent, children[1], MAX_BALANCE);
    await earnCoins(parent, children[0], 10);
    expect(await listPayments(parent)).toEqual([['Mia', 80]]);
  });

  test('a couple with no children are both paid', async () => {
    const { parent } = await startChallenge({ targetCount: 1 }, { childNames: [] });
    await addMember(server, parent, { name: 'Ben', role: 'adult' });
    await earnCoins(parent, parent, 10);
    expect(await listPayments(parent)).toEqual([
      ['Ada', 80],
      ['Ben', 80],
    ]);
  });

  test('concurrent approvals past the target pay once', async () => {
    const { parent, child } = await startChallenge();
    const requests = await Promise.all(Array.from({ length: 5 }, () => submitCompletion(parent, child)));
    await Promise.all(requests.map(({ id }) => parent.post(`/requests/${id}/approve`)));
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 2, status: 'won' });
    expect(await listPayments(parent)).toEqual([['Mia', 80]]);
  });

  test('a batch approval past the target pays once', async () => {
    const { parent, child } = await startChallenge();
    const requests = await Promise.all(Array.from({ length: 3 }, () => submitCompletion(parent, child)));
    await parent.post('/requests/approve', { ids: requests.map(({ id }) => id) });
    expect(await listPayments(parent)).toEqual([['Mia', 80]]);
  });
});

describe('expiry', () => {
  test("a challenge expires at the family's midnight, without a job", async () => {
    const { child } = await startChallenge({}, { timeZone: 'Asia/Kolkata' });
    server.clock.setTime('2027-03-07T23:55:00+05:30');
    expect(await getLatestChallenge(child)).toMatchObject({
      status: 'active',
      endsAt: '2027-03-07T18:30:00.000Z',
    });
    server.clock.setTime('2027-03-08T00:00:00+05:30');
    expect(await getLatestChallenge(child)).toMatchObject({ status: 'expired' });
  });

  test('work done after the end date does not count', async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    server.clock.setTime(AFTER_END_DATE);
    await earnCoins(parent, child, 10);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 0, status: 'expired' });
  });

  test("a late approval still wins, and the reward counts for the work's week", async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    const request = await submitCompletion(parent, child, { reward: 10 });
    server.clock.setTime(AFTER_END_DATE);
    await parent.post(`/requests/${request.id}/approve`);
    const { periods } = await parent.get('/reports?period=weekly');
    expect(periods.find(({ startDate }) => startDate === '2027-03-01')).toMatchObject({ earned: 110 });
  });

  test('work done offline on the last day counts when it syncs later', async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    const task = await createTask(parent);
    server.clock.setTime(AFTER_END_DATE);
    const request = await child.post(`/tasks/${task.id}/done`, { doneAt: '2027-03-07T20:00:00Z' });
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getLatestChallenge(child)).toMatchObject({ status: 'won' });
  });
});

describe('undo', () => {
  test('it lowers the progress of an active challenge', async () => {
    const { parent, child } = await startChallenge();
    const request = await earnCoins(parent, child, 10);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 0 });
  });

  test('it leaves a challenge that never counted the completion', async () => {
    const { parent, child } = await createPremiumFamily(server);
    const earlierRequest = await earnCoins(parent, child, 10);
    await createChallenge(parent);
    await earnCoins(parent, child, 10);
    await parent.post(`/requests/${earlierRequest.id}/undo`);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 1 });
  });

  test('a won challenge stays won and keeps its payment', async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    const request = await earnCoins(parent, child, 10);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 1, status: 'won' });
    expect(await getViewer(child)).toMatchObject({ spendable: 80, savings: 20 });
  });

  test('approving the winning completion again pays no second reward', async () => {
    const { parent, child } = await startChallenge({ targetCount: 1 });
    const request = await earnCoins(parent, child, 10);
    await parent.post(`/requests/${request.id}/undo`);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await listPayments(parent)).toEqual([['Mia', 80]]);
  });
});

describe('creating and deleting', () => {
  test('a child cannot create a challenge', async () => {
    const { child } = await createPremiumFamily(server);
    await expect(createChallenge(child)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test.each([{ endDate: '2027-02-28' }, { targetCount: 0 }, { reward: 10_001 }])(
    '%o is invalid input',
    async (fields) => {
      const { parent } = await createPremiumFamily(server, { childNames: [] });
      await expect(createChallenge(parent, fields)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );

  test('a repeated id is refused', async () => {
    const { parent, challenge } = await startChallenge();
    await expect(createChallenge(parent, { id: challenge.id })).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  test('the number of active challenges is limited', async () => {
    const { parent } = await createPremiumFamily(server, { childNames: [] });
    await Promise.all(Array.from({ length: MAX_ACTIVE_CHALLENGES }, () => createChallenge(parent)));
    await expect(createChallenge(parent)).rejects.toMatchObject({ code: 'limit_reached' });
  });

  test('a deleted challenge pays nothing', async () => {
    const { parent, child, challenge } = await startChallenge({ targetCount: 1 });
    await parent.delete(`/challenges/${challenge.id}`);
    await earnCoins(parent, child, 10);
    expect(await listPayments(parent)).toEqual([]);
  });

  test('a won challenge cannot be deleted', async () => {
    const { parent, child, challenge } = await startChallenge({ targetCount: 1 });
    await earnCoins(parent, child, 10);
    await expect(parent.delete(`/challenges/${challenge.id}`)).rejects.toMatchObject({
      code: 'challenge_won',
    });
  });

  test("another family's challenge is not found", async () => {
    const { challenge } = await startChallenge();
    const { parent: foreignMember } = await createPremiumFamily(server, { childNames: [] });
    await expect(foreignMember.delete(`/challenges/${challenge.id}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('plan', () => {
  test('a Free family cannot create a challenge', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await expect(createChallenge(parent)).rejects.toMatchObject({ code: 'plan_limit' });
  });

  test("a lapsed family's challenge stays readable and stops advancing", async () => {
    const { family, parent, child } = await startChallenge();
    await earnCoins(parent, child, 10);
    await lapsePremium(server, family);
    await earnCoins(parent, child, 10);
    expect(await getLatestChallenge(child)).toMatchObject({ progress: 1, status: 'active' });
  });
});
