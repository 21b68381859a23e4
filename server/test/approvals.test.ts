import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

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

async function listPendingIds(parent) {
  return (await parent.get('/home')).overview.pendingRequests.map(({ id }) => id);
}

async function createPendingCompletion(fields = {}) {
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child, fields);
  return { parent, child, request, requestPath: `/requests/${request.id}` };
}

describe('approval', () => {
  test.each([
    [90, 70, 63],
    [100, 29, 29],
    [7, 15, 1],
    [10, 100, 10],
  ])('%i coins at %i percent save %i', async (reward, savePercent, savings) => {
    const { parent, child } = await createFamily(server);
    await updateMember(parent, child, { savePercent });
    await earnCoins(parent, child, reward);
    expect(await getViewer(child)).toMatchObject({ spendable: reward - savings, savings });
  });

  test('a saved part of 0 coins writes no row', async () => {
    const { parent, child, requestPath } = await createPendingCompletion({ reward: 4 });
    await parent.post(`${requestPath}/approve`);
    expect((await child.get(`${requestPath}/receipt`)).transactions).toMatchObject([
      { kind: 'reward', coins: 4 },
    ]);
  });

  test('a changed amount is split and counts as earned', async () => {
    const { parent, child, requestPath } = await createPendingCompletion();
    expect(await parent.post(`${requestPath}/approve`, { coins: 30 })).toMatchObject({
      coins: 50,
      paidCoins: 30,
    });
    expect(await getViewer(child)).toMatchObject({ spendable: 24, savings: 6, lifetimeEarned: 30 });
  });

  test("a changed amount leaves the task's reward as it was", async () => {
    const { parent, requestPath } = await createPendingCompletion({ recurrence: 'daily' });
    await parent.post(`${requestPath}/approve`, { coins: 30 });
    expect((await parent.get('/tasks')).items).toMatchObject([{ reward: 50 }]);
  });

  test.each([0, -5, 2.5, 10_001])('the amount %d is refused', async (coins) => {
    const { parent, request, requestPath } = await createPendingCompletion();
    await expect(parent.post(`${requestPath}/approve`, { coins })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    expect(await listPendingIds(parent)).toEqual([request.id]);
  });

  test("praise reaches the child's inbox", async () => {
    const { parent, child, requestPath } = await createPendingCompletion();
    await parent.post(`${requestPath}/approve`, { note: 'Well done!' });
    expect((await child.get('/notifications')).items[0].text).toContain('Ada says: Well done!');
  });

  test('the reward is frozen when the task is marked done', async () => {
    const { parent, request, requestPath } = await createPendingCompletion();
    await parent.patch(`/tasks/${request.refId}`, { reward: 5 });
    expect(await parent.post(`${requestPath}/approve`)).toMatchObject({ paidCoins: 50 });
  });

  test('the completion of a deleted task can still be approved', async () => {
    const { parent, request, requestPath } = await createPendingCompletion();
    await parent.delete(`/tasks/${request.refId}`);
    expect(await parent.post(`${requestPath}/approve`)).toMatchObject({ paidCoins: 50 });
  });

  test('a completion is still in the queue after midnight', async () => {
    const { parent, request } = await createPendingCompletion({ recurrence: 'daily' });
    server.clock.setTime('2027-03-02T00:01:00Z');
    await server.runJobs();
    expect(await listPendingIds(parent)).toEqual([request.id]);
  });

  test('a reward past the balance limit is refused and keeps waiting', async () => {
    const { parent, child, request, requestPath } = await createPendingCompletion();
    await giveCoins(parent, child, MAX_BALANCE - 39);
    await expect(parent.post(`${requestPath}/approve`)).rejects.toMatchObject({ code: 'balance_limit' });
    expect(await getViewer(child)).toMatchObject({ spendable: MAX_BALANCE - 39, savings: 0, streakDays: 0 });
    expect(await listPendingIds(parent)).toEqual([request.id]);
  });

  test('a reward can reach the balance limit exactly', async () => {
    const { parent, child, requestPath } = await createPendingCompletion();
    await giveCoins(parent, child, MAX_BALANCE - 40);
    await parent.post(`${requestPath}/approve`);
    expect((await getViewer(child)).spendable).toBe(MAX_BALANCE);
  });

  test('an approved proposal opens the changed task and pays nothing', async () => {
    const { parent, child } = await createFamily(server);
    const proposal = await child.post('/proposals', { title: 'Wash car', reward: 30 });
    await parent.post(`/requests/${proposal.id}/approve`, { title: 'Wash and dry the car', coins: 25 });
    expect((await child.get('/tasks')).items).toMatchObject([
      { title: 'Wash and dry the car', reward: 25, status: 'open', assigneeId: child.id },
    ]);
    expect(await getViewer(child)).toMatchObject({ spendable: 0, savings: 0, streakDays: 0 });
  });
});

describe('rejection', () => {
  test('the child sees the reason and is paid nothing', async () => {
    const { parent, child, requestPath } = await createPendingCompletion();
    await parent.post(`${requestPath}/reject`, { reason: 'The bowl is empty' });
    const { viewer, tasks } = (await child.get('/home')).overview;
    expect(tasks).toMatchObject([{ status: 'rejected', rejectionReason: 'The bowl is empty' }]);
    expect(viewer).toMatchObject({ spendable: 0, savings: 0, streakDays: 0 });
  });

  test('a rejected task that is done again is paid once', async () => {
    const { parent, child, request, requestPath } = await createPendingCompletion();
    await parent.post(`${requestPath}/reject`);
    const secondRequest = await child.post(`/tasks/${request.refId}/done`);
    await parent.post(`/requests/${secondRequest.id}/approve`);
    expect((await getViewer(child)).lifetimeEarned).toBe(50);
  });

  test.each([
    ['reject', 'approve', 'Ada already rejected this.', 0],
    ['approve', 'reject', 'Ada already approved this.', 50],
  ])(
    'after %s, a stale %s is told who decided',
    async (firstAction, staleAction, message, lifetimeEarned) => {
      const { parent, child, requestPath } = await createPendingCompletion();
      const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
      await parent.post(`${requestPath}/${firstAction}`);
      await expect(secondParent.post(`${requestPath}/${staleAction}`)).rejects.toMatchObject({
        code: 'already_decided',
        message,
      });
      expect(await getViewer(child)).toMatchObject({ lifetimeEarned });
    },
  );

  test('a request that the child took back cannot be approved', async () => {
    const { parent, child, requestPath } = await createPendingCompletion();
    await child.post(`${requestPath}/cancel`);
    await expect(parent.post(`${requestPath}/approve`)).rejects.toThrow('Mia already took this back.');
  });
});

describe('who may decide', () => {
  test.each(['approve', 'reject', 'undo'])('a child cannot %s', async (action) => {
    const { parent, child, request, requestPath } = await createPendingCompletion();
    await expect(child.post(`${requestPath}/${action}`)).rejects.toMatchObject({ code: 'forbidden' });
    expect(await listPendingIds(parent)).toEqual([request.id]);
  });

  test.each(['approve', 'reject', 'cancel', 'undo'])("another family's parent cannot %s", async (action) => {
    const { parent, request, requestPath } = await createPendingCompletion();
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    await expect(otherParent.post(`${requestPath}/${action}`)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listPendingIds(parent)).toEqual([request.id]);
  });

  test("a sibling cannot cancel a child's request", async () => {
    const { parent, requestPath } = await createPendingCompletion();
    const sibling = await addMember(server, parent, { name: 'Leo' });
    await expect(sibling.post(`${requestPath}/cancel`)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a parent cannot approve their own request while another parent could', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await addMember(server, parent, { name: 'Ben', role: 'parent' });
    await expect(earnCoins(parent, parent, 50)).rejects.toMatchObject({ code: 'own_request' });
  });

  test("a parent approves the other parent's request", async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    expect(await earnCoins(secondParent, parent, 50)).toMatchObject({ decidedBy: secondParent.id });
  });

  test('the only parent approves their own request', async () => {
    const { parent } = await createFamily(server);
    expect(await earnCoins(parent, parent, 50)).toMatchObject({ status: 'approved' });
  });

  test('a parent marks a task done and approves it for a child in one call', async () => {
    const { parent, child } = await createFamily(server);
    const task = await createTask(parent, { photoRequired: true });
    await parent.post(`/tasks/${task.id}/done`, { memberId: child.id, approve: true });
    expect(await getViewer(child)).toMatchObject({ spendable: 40, savings: 10 });
  });

  test('a child cannot approve while marking a task done', async () => {
    const { parent, child } = await createFamily(server);
    const task = await createTask(parent);
    await expect(child.post(`/tasks/${task.id}/done`, { approve: true })).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await listPendingIds(parent)).toEqual([]);
  });
});

describe('approve all', () => {
  test('of 5 rows, 4 are paid, the one decided elsewhere is reported, and a 6th still waits', async () => {
    const { parent, child } = await createFamily(server);
    const ids = [];
    for (let index = 0; index < 6; index += 1)
      ids.push((await submitCompletion(parent, child, { reward: 10 })).id);
    await parent.post(`/requests/${ids[2]}/reject`);

    const { approved, refused } = await parent.post('/requests/approve', { ids: ids.slice(0, 5) });

    expect(approved).toHaveLength(4);
    expect(refused).toEqual([{ id: ids[2], code: 'already_decided', message: 'Ada already rejected this.' }]);
    expect(await listPendingIds(parent)).toEqual([ids[5]]);
    expect((await getViewer(child)).lifetimeEarned).toBe(40);
  });

  test('an id that is listed twice is paid once', async () => {
    const { parent, child, request } = await createPendingCompletion();
    await parent.post('/requests/approve', { ids: [request.id, request.id.toUpperCase()] });
    expect((await getViewer(child)).lifetimeEarned).toBe(50);
  });

  test('a row past the balance limit keeps waiting, and the rows after it are paid', async () => {
    const { parent, child, request } = await createPendingCompletion();
    const smallRequest = await submitCompletion(parent, child, { reward: 10 });
    await giveCoins(parent, child, MAX_BALANCE - 10);
    const { refused } = await parent.post('/requests/approve', { ids: [request.id, smallRequest.id] });
    expect(refused).toMatchObject([{ id: request.id, code: 'balance_limit' }]);
    expect(await getViewer(child)).toMatchObject({ spendable: MAX_BALANCE - 2, lifetimeEarned: 10 });
  });

  test("another family's request is reported as not found", async () => {
    const { request } = await createPendingCompletion();
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    expect(await otherParent.post('/requests/approve', { ids: [request.id] })).toMatchObject({
      approved: [],
      refused: [{ code: 'not_found' }],
    });
  });

  test('one batch decides a completion, a proposal and a cash-out', async () => {
    const { parent, child } = await createPendingCompletion();
    await giveCoins(parent, child, 30);
    await child.post('/proposals', { title: 'Wash car', reward: 30 });
    await child.post('/cashouts', { coins: 30 });
    const { approved } = await parent.post('/requests/approve', { ids: await listPendingIds(parent) });
    expect(approved.map(({ type }) => type)).toEqual(['completion', 'proposal', 'cashout']);
    expect(await getViewer(child)).toMatchObject({ spendable: 40, held: 0, savings: 10 });
  });
});
