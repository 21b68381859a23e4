import { DAY_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import { createFamily, getViewer } from '../../test/support/families';
import { completeAndApprove, completeTask, createFamilyWithTask, fetchTask } from '../../test/support/tasks';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

function setUpTaskForMia(fields = {}) {
  return createFamilyWithTask(server, ({ mia }) => ({ assigneeId: mia.id, ...fields }));
}

describe('editing', () => {
  const RECURRENCES = ['none', 'daily', 'weekly', 'monthly'];
  const RECURRENCE_CHANGES = RECURRENCES.flatMap((from) =>
    RECURRENCES.filter((to) => to !== from).map((to) => [from, to]),
  );

  test('a pending completion keeps its frozen title and reward', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    await parent.patch(`/tasks/${task.id}`, { title: 'Feed the dog', reward: 5 });
    expect(await parent.post(`/requests/${request.id}/approve`)).toMatchObject({
      title: 'Feed the cat',
      paidCoins: 50,
    });
  });

  test('a task approved with a changed amount reports the amount paid', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    await parent.post(`/requests/${request.id}/approve`, { coins: 60 });
    expect(await fetchTask(mia, task)).toMatchObject({ reward: 50, completionCoins: 60 });
  });

  test('omitted fields keep their values', async () => {
    const { parent, task } = await setUpTaskForMia({
      recurrence: 'daily',
      weekdays: [1, 2],
      dueAt: '2027-03-01T18:00:00Z',
      checklist: ['Rinse the bowl'],
      photoRequired: true,
      autoApprove: true,
    });
    expect(await parent.patch(`/tasks/${task.id}`, { reward: 5 })).toEqual({ ...task, reward: 5 });
  });

  test.each(RECURRENCE_CHANGES)(
    "changing the recurrence from %s to %s does not re-open today's paid work",
    async (from, to) => {
      server.clock.setTime('2027-03-10T10:00:00Z');
      const { parent, mia, task } = await setUpTaskForMia({ recurrence: from });
      await completeAndApprove(parent, mia, task);
      expect((await parent.patch(`/tasks/${task.id}`, { recurrence: to })).status).toBe('approved');
    },
  );

  test.each(['none', 'daily'])(
    'postponing the first due date does not re-open work paid ahead of it (%s)',
    async (recurrence) => {
      const { parent, mia, task } = await setUpTaskForMia({ recurrence, dueAt: '2027-03-03T18:00:00Z' });
      await completeAndApprove(parent, mia, task);
      expect((await parent.patch(`/tasks/${task.id}`, { dueAt: '2027-03-05T18:00:00Z' })).status).toBe(
        'approved',
      );
    },
  );

  test('a monthly task due on the 31st keeps that day when it is saved in February', async () => {
    server.clock.setTime('2027-01-20T10:00:00Z');
    const { parent, task } = await setUpTaskForMia({ recurrence: 'monthly', dueAt: '2027-01-31T18:00:00Z' });
    server.clock.setTime('2027-02-10T10:00:00Z');
    await parent.patch(`/tasks/${task.id}`, { dueAt: '2027-02-28T18:00:00Z' });
    server.clock.setTime('2027-03-10T10:00:00Z');
    expect((await fetchTask(parent, task)).dueAt).toBe('2027-03-31T18:00:00.000Z');
  });

  test('reassigning a completed occurrence does not let the new assignee be paid for it', async () => {
    const { parent, mia, leo, task } = await setUpTaskForMia({ recurrence: 'daily' });
    await completeTask(mia, task);
    await parent.patch(`/tasks/${task.id}`, { assigneeId: leo.id });
    await expect(completeTask(leo, task)).rejects.toMatchObject({ code: 'already_done' });
  });

  test.each([
    { reward: 0 },
    { reward: 10_001 },
    { reward: 2.5 },
    { title: ' ' },
    { title: 'x'.repeat(81) },
    { weekdays: [8] },
  ])('%j is refused with the name of the field', async (changes) => {
    const { parent, task } = await setUpTaskForMia();
    await expect(parent.patch(`/tasks/${task.id}`, changes)).rejects.toThrow(Object.keys(changes)[0]);
  });
});

describe('deleting', () => {
  test('a pending completion can still be approved', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    await parent.delete(`/tasks/${task.id}`);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getViewer(mia)).toMatchObject({ spendable: 40, savings: 10 });
  });

  test('a receipt stays as it was', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeAndApprove(parent, mia, task);
    const receipt = await mia.get(`/requests/${request.id}/receipt`);
    await parent.delete(`/tasks/${task.id}`);
    expect(await mia.get(`/requests/${request.id}/receipt`)).toEqual(receipt);
  });

  test('the task can no longer be done', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    await parent.delete(`/tasks/${task.id}`);
    await expect(completeTask(mia, task)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('proposals', () => {
  async function setUpProposal() {
    const { parent, child } = await createFamily(server);
    const request = await child.post('/proposals', { title: 'Wash car', reward: 30 });
    return { parent, child, request, task: { id: request.refId } };
  }

  test('a proposed task cannot be done', async () => {
    const { child, task } = await setUpProposal();
    await expect(completeTask(child, task)).rejects.toMatchObject({ code: 'task_not_open' });
  });

  test("approving opens the task for its proposer, with the parent's changes", async () => {
    const { parent, child, request, task } = await setUpProposal();
    await parent.post(`/requests/${request.id}/approve`, { title: 'Wash and dry the car', coins: 25 });
    expect(await fetchTask(child, task)).toMatchObject({
      status: 'open',
      assigneeId: child.id,
      title: 'Wash and dry the car',
      reward: 25,
    });
  });

  test('approving pays nothing', async () => {
    const { parent, child, request } = await setUpProposal();
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getViewer(child)).toMatchObject({ spendable: 0, savings: 0, streakDays: 0 });
  });

  test.each(['reject', 'cancel'])('a %s removes the proposed task', async (decision) => {
    const { parent, child, request } = await setUpProposal();
    await parent.post(`/requests/${request.id}/${decision}`);
    expect((await child.get('/tasks')).items).toEqual([]);
  });
});

describe('paging', () => {
  async function createTasks(parent, taskCount, fields) {
    const tasks = Array.from({ length: taskCount }, () => ({ title: 'Sweep', reward: 1, ...fields }));
    return (await parent.post('/tasks/batch', { tasks })).items;
  }

  async function createApprovedTasks(parent, taskCount, fields) {
    const tasks = await createTasks(parent, taskCount, fields);
    for (const task of tasks) await completeTask(parent, task, { approve: true });
    return tasks;
  }

  test('two pages list each current and archived task once, newest first', async () => {
    const { parent, child } = await createFamily(server);
    const fields = { assigneeId: child.id };
    const tasks = [
      ...(await createTasks(parent, 40, fields)),
      ...(await createApprovedTasks(parent, 30, fields)),
      ...(await createTasks(parent, 50, fields)),
    ];
    server.clock.advanceBy(2 * DAY_MS);
    const firstPage = await child.get('/tasks');
    const secondPage = await child.get(`/tasks?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      tasks.map(({ id }) => id).reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test("more than a page of a sibling's archived turns does not hide an older task", async () => {
    const { parent, mia, leo, task } = await setUpTaskForMia();
    await completeAndApprove(parent, mia, task);
    for (const taskCount of [50, 50, 1])
      await createApprovedTasks(parent, taskCount, { rotationIds: [leo.id, mia.id] });
    server.clock.advanceBy(2 * DAY_MS);
    expect((await mia.get('/tasks?status=approved')).items).toMatchObject([{ id: task.id }]);
  });

  test('Home omits a one-time task a day after its approval', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    await completeAndApprove(parent, mia, task);
    server.clock.advanceBy(DAY_MS);
    expect((await mia.get('/home')).overview.tasks).toEqual([]);
  });
});
