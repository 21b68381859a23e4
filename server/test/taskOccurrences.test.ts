import { DAY_MS, HOUR_MS } from '@kaurimi/core/rules/duration';
import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { describe, expect, test } from 'vitest';

import { addMember, createFamily, createTask, getViewer, giveCoins } from '../../test/support/families';
import { completeAndApprove, completeTask, createFamilyWithTask, fetchTask } from '../../test/support/tasks';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

function setUpTaskForMia(fields = {}, familyFields = {}) {
  return createFamilyWithTask(
    server,
    ({ mia }) => ({ assigneeId: mia.id, recurrence: 'daily', ...fields }),
    familyFields,
  );
}

describe('occurrences', () => {
  test.each([
    ['daily', '2027-03-01T23:58:00Z', '2027-03-02T00:00:00Z'],
    ['weekly', '2027-03-07T23:58:00Z', '2027-03-08T00:00:00Z'],
    ['monthly', '2027-03-31T23:58:00Z', '2027-04-01T00:00:00Z'],
  ])(
    'an approved %s task re-opens at the next period, with no job',
    async (recurrence, periodEnd, nextPeriodStart) => {
      const { parent, mia, task } = await setUpTaskForMia({ recurrence });
      await completeAndApprove(parent, mia, task);
      server.clock.setTime(periodEnd);
      expect((await fetchTask(mia, task)).status).toBe('approved');
      server.clock.setTime(nextPeriodStart);
      expect((await fetchTask(mia, task)).status).toBe('open');
    },
  );

  test('an approved one-time task cannot be done again', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ recurrence: 'none' });
    await completeAndApprove(parent, mia, task);
    server.clock.advanceBy(40 * DAY_MS);
    await expect(completeTask(mia, task)).rejects.toMatchObject({ code: 'already_done' });
  });

  test("Tuesday's occurrence opens while Monday's completion is still in the queue", async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    server.clock.advanceBy(DAY_MS);
    expect((await fetchTask(mia, task)).status).toBe('open');
    expect((await parent.get('/requests?status=pending')).items).toMatchObject([{ id: request.id }]);
  });

  test("approving Monday's completion on Tuesday leaves Tuesday's occurrence open", async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    server.clock.advanceBy(DAY_MS);
    await parent.post(`/requests/${request.id}/approve`);
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test('missed occurrences do not accumulate', async () => {
    const { mia } = await setUpTaskForMia();
    server.clock.advanceBy(5 * DAY_MS);
    expect((await mia.get('/tasks')).items).toMatchObject([{ status: 'open', occurrenceDate: '2027-03-06' }]);
  });

  test('a rejected completion carries the reason', async () => {
    const { parent, mia, task } = await setUpTaskForMia();
    const request = await completeTask(mia, task);
    await parent.post(`/requests/${request.id}/reject`, { reason: 'The bowl is empty' });
    expect(await fetchTask(mia, task)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'The bowl is empty',
    });
  });

  test.each(['reject', 'cancel'])(
    'a task can be done again after a %s, and is paid once',
    async (decision) => {
      const { parent, mia, task } = await setUpTaskForMia();
      const request = await completeTask(mia, task);
      await parent.post(`/requests/${request.id}/${decision}`);
      await completeAndApprove(parent, mia, task);
      expect((await getViewer(mia)).lifetimeEarned).toBe(50);
    },
  );

  test('a task becomes overdue at its due time', async () => {
    const { mia, task } = await setUpTaskForMia({ dueAt: '2027-03-01T11:00:00Z' });
    expect(task.isOverdue).toBe(false);
    server.clock.advanceBy(HOUR_MS);
    expect((await fetchTask(mia, task)).isOverdue).toBe(true);
  });

  test('an unscheduled weekday shows the next scheduled date', async () => {
    const { task } = await setUpTaskForMia({ weekdays: [3, 6] });
    expect(task).toMatchObject({ status: 'scheduled', occurrenceDate: '2027-03-03' });
  });

  test('a task cannot be done on an unscheduled weekday', async () => {
    const { mia, task } = await setUpTaskForMia({ weekdays: [3, 6] });
    await expect(completeTask(mia, task)).rejects.toMatchObject({ code: 'task_not_open' });
  });

  test('work done before the first due date pays that occurrence once', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ dueAt: '2027-03-02T07:00:00Z' });
    await completeAndApprove(parent, mia, task);
    server.clock.advanceBy(DAY_MS);
    await expect(completeTask(mia, task)).rejects.toMatchObject({ code: 'already_done' });
  });
});

describe('time zones', () => {
  test.each([
    ['2027-03-27', '2027-03-27T06:00:00.000Z'],
    ['2027-03-28', '2027-03-28T05:00:00.000Z'],
  ])('a daily task due at 07:00 in Paris is due at 07:00 on %s', async (date, expectedDueAt) => {
    const { mia, task } = await setUpTaskForMia(
      { dueAt: '2027-03-01T07:00:00+01:00' },
      { timeZone: 'Europe/Paris' },
    );
    server.clock.setTime(`${date}T03:00:00Z`);
    expect((await fetchTask(mia, task)).dueAt).toBe(expectedDueAt);
  });

  test("a task re-opens at the family's midnight", async () => {
    const { parent, mia, task } = await setUpTaskForMia({}, { timeZone: 'Asia/Kolkata' });
    await completeAndApprove(parent, mia, task);
    server.clock.setTime('2027-03-01T18:30:00Z');
    expect(await fetchTask(mia, task)).toMatchObject({ status: 'open', occurrenceDate: '2027-03-02' });
  });

  test("a phone that flew from Delhi to London cannot do the day's task again", async () => {
    const { parent, mia, task } = await setUpTaskForMia({}, { timeZone: 'Asia/Kolkata' });
    server.clock.setTime('2027-03-01T23:30:00Z');
    await completeAndApprove(parent, mia, task, { doneAt: '2027-03-02T00:30:00+05:30' });
    await expect(completeTask(mia, task, { doneAt: '2027-03-01T23:00:00+00:00' })).rejects.toMatchObject({
      code: 'already_done',
    });
  });
});

describe('doneAt', () => {
  test("work done offline on Sunday and synced on Monday counts for Sunday's occurrence", async () => {
    const { mia, task } = await setUpTaskForMia();
    server.clock.setTime('2027-03-08T08:00:00Z');
    const request = await completeTask(mia, task, { doneAt: '2027-03-07T20:00:00Z' });
    expect(request).toMatchObject({ workDate: '2027-03-07', isBackdated: true });
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test.each([
    ['in the future', '2027-03-01T12:00:00Z', '2027-03-01T13:00:00Z', /in the future/],
    ['before the task existed', '2027-03-01T12:00:00Z', '2027-03-01T09:00:00Z', /before the task existed/],
    ['more than 7 days back', '2027-03-10T12:00:00Z', '2027-03-03T11:00:00Z', /more than 7 days/],
  ])('a time %s is refused', async (_description, now, doneAt, expectedMessage) => {
    const { mia, task } = await setUpTaskForMia();
    server.clock.setTime(now);
    await expect(completeTask(mia, task, { doneAt })).rejects.toThrow(expectedMessage);
  });

  test('a time just under 7 days back is accepted', async () => {
    const { mia, task } = await setUpTaskForMia();
    server.clock.setTime('2027-03-10T12:00:00Z');
    expect((await completeTask(mia, task, { doneAt: '2027-03-03T12:10:00Z' })).workDate).toBe('2027-03-03');
  });

  test("a clock that is 4 minutes fast does not reach tomorrow's occurrence", async () => {
    const { mia, task } = await setUpTaskForMia();
    server.clock.setTime('2027-03-01T23:57:00Z');
    expect((await completeTask(mia, task, { doneAt: '2027-03-02T00:01:00Z' })).workDate).toBe('2027-03-01');
  });
});

describe('automatic approval', () => {
  test('pays the split as soon as the task is done', async () => {
    const { mia, task } = await setUpTaskForMia({ autoApprove: true });
    expect(await completeTask(mia, task)).toMatchObject({ status: 'approved', decidedBy: null });
    expect(await getViewer(mia)).toMatchObject({ spendable: 40, savings: 10 });
  });

  test('does not apply to a completion for an earlier day', async () => {
    const { mia, task } = await setUpTaskForMia({ autoApprove: true });
    server.clock.advanceBy(DAY_MS);
    expect((await completeTask(mia, task, { doneAt: '2027-03-01T20:00:00Z' })).status).toBe('pending');
  });

  test('does not apply to the parent who enabled it while another parent could decide', async () => {
    const { parent } = await createFamily(server);
    await addMember(server, parent, { name: 'Ben', role: 'parent' });
    const task = await createTask(parent, { assigneeId: parent.id, autoApprove: true });
    expect((await completeTask(parent, task)).status).toBe('pending');
  });

  test('does not apply to a parent who reassigned the task to themselves', async () => {
    const { parent, task } = await setUpTaskForMia({ autoApprove: true });
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    await secondParent.patch(`/tasks/${task.id}`, { assigneeId: secondParent.id });
    expect((await completeTask(secondParent, task)).status).toBe('pending');
  });

  test.each([
    [{ reward: 500 }, 'pending'],
    [{ recurrence: 'daily' }, 'pending'],
    [{ title: 'Feed both cats' }, 'approved'],
  ])(
    "after a parent's edit %j of their own task, their completion is %s",
    async (changes, expectedStatus) => {
      const { parent } = await createFamily(server, { childNames: [] });
      const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
      const task = await createTask(parent, { assigneeId: secondParent.id, autoApprove: true });
      await secondParent.patch(`/tasks/${task.id}`, changes);
      expect((await completeTask(secondParent, task)).status).toBe(expectedStatus);
    },
  );

  test('leaves a completion pending when its reward would exceed the balance limit', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ autoApprove: true });
    await giveCoins(parent, mia, MAX_BALANCE);
    expect((await completeTask(mia, task)).status).toBe('pending');
  });
});

describe('completing for another member', () => {
  test('a parent marks a task done and pays it in one call, without the required photo', async () => {
    const { parent, mia, task } = await setUpTaskForMia({ photoRequired: true });
    await completeTask(parent, task, { approve: true });
    expect(await getViewer(mia)).toMatchObject({ spendable: 40, savings: 10 });
  });

  test('a child who asks for approval in the same call is refused, and the task stays open', async () => {
    const { mia, task } = await setUpTaskForMia();
    await expect(completeTask(mia, task, { approve: true })).rejects.toMatchObject({ code: 'forbidden' });
    expect((await fetchTask(mia, task)).status).toBe('open');
  });

  test("a child cannot complete a sibling's task, for either of them", async () => {
    const { mia, leo, task } = await setUpTaskForMia();
    await expect(completeTask(leo, task)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(completeTask(leo, task, { memberId: mia.id })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("another family's parent cannot complete the task", async () => {
    const { task } = await setUpTaskForMia();
    const { parent: otherParent } = await createFamily(server);
    await expect(completeTask(otherParent, task)).rejects.toMatchObject({ code: 'not_found' });
  });
});
