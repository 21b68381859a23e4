import { describe, expect, test } from 'vitest';

import { createFamily, createTask, updateMember } from '../../test/support/families';
import { listInboxTexts, runJobsAt, runJobsConcurrently, setTimeZone } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

describe('task reminders', () => {
  const REMINDER_TIME = '2027-03-01T16:00:00Z';
  const REMINDER_TEXT = '“Feed the cat” is due soon. It pays 50 coins.';

  /** The task is Mia's and is due at 17:00 on 1 March. */
  async function createTaskFamily(fields = {}) {
    const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
    const [child, sibling] = children;
    const task = await createTask(parent, { assigneeId: child.id, dueAt: '2027-03-01T17:00:00Z', ...fields });
    await server.runJobs();
    return { parent, child, sibling, task };
  }

  async function countReminders(member) {
    return (await listInboxTexts(member, 'tasks')).filter((text) => text === REMINDER_TEXT).length;
  }

  test('none is sent earlier than one hour before the deadline', async () => {
    const { child } = await createTaskFamily();
    await runJobsAt(server, '2027-03-01T15:59:00Z');
    expect(await countReminders(child)).toBe(0);
  });

  test('concurrent processes remind only the assignee, once', async () => {
    const { parent, child, sibling } = await createTaskFamily();
    server.clock.setTime(REMINDER_TIME);
    await runJobsConcurrently(server);
    expect(await Promise.all([parent, child, sibling].map(countReminders))).toEqual([0, 1, 0]);
  });

  test('an open task reminds every earner', async () => {
    const { parent, child, sibling } = await createTaskFamily({ assigneeId: undefined });
    await runJobsAt(server, REMINDER_TIME);
    expect(await Promise.all([parent, child, sibling].map(countReminders))).toEqual([0, 1, 1]);
  });

  test('a claimed task reminds only its claimant', async () => {
    const { child, sibling, task } = await createTaskFamily({ assigneeId: undefined });
    await sibling.post(`/tasks/${task.id}/claim`);
    await runJobsAt(server, REMINDER_TIME);
    expect(await Promise.all([child, sibling].map(countReminders))).toEqual([0, 1]);
  });

  test.each([
    ['done', ({ child, task }) => child.post(`/tasks/${task.id}/done`)],
    ['deleted', ({ parent, task }) => parent.delete(`/tasks/${task.id}`)],
    ['paused', ({ parent, child }) => parent.post('/task-pauses', { memberId: child.id, endDate: null })],
  ])('a %s task has none', async (_status, changeTask) => {
    const members = await createTaskFamily();
    await changeTask(members);
    await runJobsAt(server, REMINDER_TIME);
    expect(await countReminders(members.child)).toBe(0);
  });

  test('a daily task has one each day', async () => {
    const { child } = await createTaskFamily({ recurrence: 'daily' });
    await runJobsAt(server, REMINDER_TIME);
    await runJobsAt(server, '2027-03-02T16:00:00Z');
    expect(await countReminders(child)).toBe(2);
  });

  test('after downtime, a deadline that has passed has none', async () => {
    const { child } = await createTaskFamily({ recurrence: 'daily' });
    await runJobsAt(server, '2027-03-03T18:00:00Z');
    expect(await countReminders(child)).toBe(0);
  });

  test('an earlier deadline moves the reminder', async () => {
    const { parent, child, task } = await createTaskFamily();
    await parent.patch(`/tasks/${task.id}`, { dueAt: '2027-03-01T13:00:00Z' });
    await runJobsAt(server, '2027-03-01T12:00:00Z');
    expect(await countReminders(child)).toBe(1);
  });

  test('an edit that keeps the deadline does not repeat the reminder', async () => {
    const { parent, child, task } = await createTaskFamily();
    await runJobsAt(server, REMINDER_TIME);
    await parent.patch(`/tasks/${task.id}`, { photoRequired: true });
    await server.runJobs();
    expect(await countReminders(child)).toBe(1);
  });

  test('a time zone change moves the reminder', async () => {
    const { parent, child } = await createTaskFamily();
    await setTimeZone(parent, 'Asia/Kolkata');
    await runJobsAt(server, '2027-03-01T10:30:00Z');
    expect(await countReminders(child)).toBe(1);
  });
});

describe('birthday reminders', () => {
  const UPCOMING_TEXT = 'Mia’s birthday is in 3 days.';
  const TODAY_TEXT = 'Today is Mia’s birthday!';

  async function createBirthdayFamily(birthday, timeZone = 'UTC') {
    const members = await createFamily(server, { timeZone });
    await updateMember(members.parent, members.child, { birthday });
    return members;
  }

  test('the family is reminded 3 days before and on the day, and on no other day', async () => {
    const { parent } = await createBirthdayFamily('2020-03-05');
    for (const day of [1, 2, 3, 4, 5, 6]) await runJobsAt(server, `2027-03-0${day}T11:00:00Z`);
    const { items } = await parent.get('/notifications');
    expect(items).toMatchObject([
      { text: TODAY_TEXT, createdAt: expect.stringContaining('2027-03-05') },
      { text: UPCOMING_TEXT, createdAt: expect.stringContaining('2027-03-02') },
    ]);
  });

  test('the member whose birthday it is gets a greeting', async () => {
    const { child } = await createBirthdayFamily('2020-03-01');
    await server.runJobs();
    expect(await listInboxTexts(child, 'birthdays')).toEqual(['Happy birthday, Mia!']);
  });

  test('concurrent processes send an adult one e-mail', async () => {
    const { parent } = await createBirthdayFamily('2020-03-01');
    await runJobsConcurrently(server);
    expect(
      server.inbox.messages.filter(({ to, subject }) => to === parent.email && subject === TODAY_TEXT),
    ).toHaveLength(1);
  });

  test.each([
    ['Pacific/Kiritimati', '2027-03-01T18:00:00Z'],
    ['Asia/Kolkata', '2027-03-02T02:30:00Z'],
    ['Pacific/Honolulu', '2027-03-02T18:00:00Z'],
  ])('in %s it is sent at 08:00 local time, %s', async (timeZone, dueAt) => {
    const { parent } = await createBirthdayFamily('2020-03-02', timeZone);
    await runJobsAt(server, new Date(Date.parse(dueAt) - 60_000));
    expect(await listInboxTexts(parent, 'birthdays')).toEqual([]);
    await runJobsAt(server, dueAt);
    expect(await listInboxTexts(parent, 'birthdays')).toEqual([TODAY_TEXT]);
  });

  test('a 29 February birthday is kept on the 28th in a common year', async () => {
    server.clock.setTime('2027-02-24T10:00:00Z');
    const { parent } = await createBirthdayFamily('2020-02-29');
    await runJobsAt(server, '2027-02-25T10:00:00Z');
    await runJobsAt(server, '2027-02-28T10:00:00Z');
    expect(await listInboxTexts(parent, 'birthdays')).toEqual([TODAY_TEXT, UPCOMING_TEXT]);
  });

  test("a removed member's birthday has none", async () => {
    const { parent, child } = await createBirthdayFamily('2020-03-01');
    await parent.delete(`/members/${child.id}`);
    await server.runJobs();
    expect(await listInboxTexts(parent, 'birthdays')).toEqual([]);
  });
});
