import { DAY_MS } from '@kaurimi/core/rules/duration';
import { rollOverTask } from '@kaurimi/core/rules/taskRollover';
import { describe, expect, test } from 'vitest';

import { completeAndApprove, completeTask, createFamilyWithTask, fetchTask } from '../../test/support/tasks';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

function setUpTaskForMia(fields = {}) {
  return createFamilyWithTask(server, ({ mia }) => ({ assigneeId: mia.id, recurrence: 'daily', ...fields }));
}

describe('pauses', () => {
  test("a child's pause leaves a sibling's tasks open", async () => {
    const { parent, mia, leo, task } = await setUpTaskForMia();
    await parent.post('/task-pauses', { memberId: leo.id });
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test("a family's pause covers tasks that are open to all", async () => {
    const { parent, mia, task } = await setUpTaskForMia({ assigneeId: null });
    await parent.post('/task-pauses');
    expect((await fetchTask(mia, task)).status).toBe('paused');
  });

  test('a paused task is not overdue', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ dueAt: '2027-03-01T07:00:00Z' });
    await parent.post('/task-pauses', { memberId: mia.id });
    expect(await fetchTask(mia, task)).toMatchObject({ status: 'paused', isOverdue: false });
  });

  test('a pause includes its end date and ends by the clock', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    await parent.post('/task-pauses', { endDate: '2027-03-02' });
    server.clock.advanceBy(DAY_MS);
    expect((await fetchTask(mia, task)).status).toBe('paused');
    server.clock.advanceBy(DAY_MS);
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test('resuming re-opens the tasks today', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const pause = await parent.post('/task-pauses');
    server.clock.advanceBy(DAY_MS);
    await parent.delete(`/task-pauses/${pause.id}`);
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test('work that syncs after a pause began is accepted', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    await parent.post('/task-pauses');
    expect((await completeTask(mia, task)).status).toBe('pending');
  });

  test('a pause that ends in the past is refused', async () => {
    const { parent } = await setUpTaskForMia();
    await expect(parent.post('/task-pauses', { endDate: '2027-02-28' })).rejects.toThrow('today or later');
  });
});

describe('week grid', () => {
  async function getGridDays(member, query = '') {
    return (await member.get(`/members/${member.id}/week${query}`)).rows[0]?.days;
  }

  test('shows approved, pending, missed, paused and open days', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    await completeAndApprove(parent, mia, task);
    server.clock.advanceBy(DAY_MS);
    await completeTask(mia, task);
    server.clock.advanceBy(2 * DAY_MS);
    await parent.post('/task-pauses', { endDate: '2027-03-05' });
    expect(await getGridDays(mia)).toEqual([
      'approved',
      'pending',
      'missed',
      'paused',
      'paused',
      'open',
      'open',
    ]);
  });

  test('days before the task was created and since it was deleted are empty', async () => {
    server.clock.advanceBy(2 * DAY_MS);
    const { parent, mia, task } = await setUpTaskForMia();
    server.clock.advanceBy(2 * DAY_MS);
    await parent.delete(`/tasks/${task.id}`);
    expect(await getGridDays(mia)).toEqual([null, null, 'missed', 'missed', null, null, null]);
  });

  test("a rotation shows only the member's own turns", async () => {
    const { leo } = await createFamilyWithTask(server, (children) => ({
      recurrence: 'daily',
      rotationIds: [children.mia.id, children.leo.id],
    }));
    expect(await getGridDays(leo)).toEqual([null, 'open', null, 'open', null, 'open', null]);
  });

  test('a weekly task shows once, on the day that it was done', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ recurrence: 'weekly' });
    server.clock.advanceBy(2 * DAY_MS);
    await completeAndApprove(parent, mia, task);
    expect(await getGridDays(mia)).toEqual([null, null, 'approved', null, null, null, null]);
  });

  test('a weekly task that was not done is missed on Sunday', async () => {
    const { mia } = await setUpTaskForMia({ recurrence: 'weekly' });
    server.clock.advanceBy(7 * DAY_MS);
    expect(await getGridDays(mia, '?date=2027-03-03')).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      'missed',
    ]);
  });

  test('an archived one-time task stays in its week', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ recurrence: 'none' });
    await completeAndApprove(parent, mia, task);
    server.clock.advanceBy(60 * DAY_MS);
    expect(await getGridDays(mia, '?date=2027-03-01')).toEqual([
      'approved',
      null,
      null,
      null,
      null,
      null,
      null,
    ]);
  });

  test("a child cannot read a sibling's week", async () => {
    const { mia, leo } = await setUpTaskForMia();
    await expect(leo.get(`/members/${mia.id}/week`)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('offline rollover', () => {
  const TIME_ZONE = 'Europe/Paris';

  test.each([
    { recurrence: 'daily' },
    { recurrence: 'daily', weekdays: [1, 4, 7], dueAt: '2027-03-22T07:00:00+01:00' },
    { recurrence: 'weekly', dueAt: '2027-03-24T18:00:00+01:00' },
    { recurrence: 'monthly', dueAt: '2027-03-31T18:00:00+02:00' },
  ])("a cached task equals the server's on each of the next 14 days: %j", async (schedule) => {
    server.clock.setTime('2027-03-22T10:00:00Z');
    const { parent, mia, leo, task } = await createFamilyWithTask(
      server,
      (children) => ({ ...schedule, rotationIds: [children.mia.id, children.leo.id] }),
      { timeZone: TIME_ZONE },
    );
    await completeAndApprove(parent, mia, task);
    const pauses = [await parent.post('/task-pauses', { memberId: leo.id, endDate: '2027-03-30' })];
    const cachedTask = await fetchTask(parent, task);

    for (let dayCount = 1; dayCount <= 14; dayCount += 1) {
      server.clock.advanceBy(DAY_MS);
      const { today, tasks } = (await parent.get('/home')).overview;
      expect(
        rollOverTask(cachedTask, { now: server.clock.now(), today, timeZone: TIME_ZONE, pauses }),
      ).toEqual(tasks[0]);
    }
  });
});
