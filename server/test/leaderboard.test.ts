import { describe, expect, test } from 'vitest';

import {
  createTask,
  earnCoins,
  giveCoins,
  submitCompletion,
  unlockPin,
  updateMember,
} from '../../test/support/families';
import { createPremiumFamily, earnOnDates, setDate } from '../../test/support/leaderboard';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function getOwnRow(member, path = '/leaderboard') {
  return (await member.get(path)).rows.find(({ memberId }) => memberId === member.id);
}

describe('the board', () => {
  test('ties share a place, and a member with no coins has none', async () => {
    const { parent, children } = await createPremiumFamily(server, { childNames: ['A', 'B', 'C', 'D'] });
    await earnCoins(parent, children[1], 30);
    await earnCoins(parent, children[2], 50);
    await earnCoins(parent, children[3], 50);
    expect((await parent.get('/leaderboard?period=week')).rows).toMatchObject([
      { memberId: children[2].id, coins: 50, place: 1 },
      { memberId: children[3].id, coins: 50, place: 1 },
      { memberId: children[1].id, coins: 30, place: 3 },
      { memberId: children[0].id, coins: 0, place: null },
    ]);
  });

  test('coins that wait for approval are shown and not counted', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await submitCompletion(parent, mia, { reward: 15 });
    expect(await getOwnRow(mia)).toMatchObject({ coins: 0, pendingCoins: 15, place: null });
  });

  test('an undo takes back the coins and the task', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    const request = await earnCoins(parent, mia, 50);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getOwnRow(mia)).toMatchObject({ coins: 0, taskCount: 0, pendingCoins: 50 });
  });

  test('a bonus is not earned', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await giveCoins(parent, mia, 100);
    expect(await getOwnRow(mia)).toMatchObject({ coins: 0 });
  });

  test('a deduction does not lower earned coins', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 50);
    await giveCoins(parent, mia, -30);
    expect(await getOwnRow(mia)).toMatchObject({ coins: 50 });
  });

  test.each([0, 20, 100])('a task counts once when %i percent of it is saved', async (savePercent) => {
    const { parent, mia } = await createPremiumFamily(server);
    await updateMember(parent, mia, { savePercent });
    await earnCoins(parent, mia, 50);
    expect(await getOwnRow(mia)).toMatchObject({ coins: 50, taskCount: 1 });
  });

  test("work done offline on Sunday and synced on Monday is on last week's board", async () => {
    const { parent, mia } = await createPremiumFamily(server);
    const task = await createTask(parent, { assigneeId: mia.id, recurrence: 'daily' });
    setDate(server, '2027-03-08');
    const request = await mia.post(`/tasks/${task.id}/done`, { doneAt: '2027-03-07T20:00:00Z' });
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getOwnRow(mia, '/leaderboard?date=2027-03-03')).toMatchObject({ coins: 50 });
    expect(await getOwnRow(mia)).toMatchObject({ coins: 0 });
  });

  test('a row carries its place in the period before', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 50],
      ['2027-03-02', leo, 10],
      ['2027-03-08', leo, 10],
    ]);
    expect(await getOwnRow(leo)).toMatchObject({ place: 1, previousPlace: 2 });
  });

  test("a row shows a sibling's streak and rank, and no balance", async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnCoins(parent, leo, 120);
    expect((await mia.get('/leaderboard')).rows[0]).toEqual({
      memberId: leo.id,
      coins: 120,
      place: 1,
      previousPlace: null,
      pendingCoins: 0,
      taskCount: 1,
      streakDays: 1,
      rank: 2,
    });
  });

  test.each(['period=year', 'date=2027-02-30', 'date=0001-01-01'])(
    '?%s is refused as invalid input',
    async (query) => {
      const { mia } = await createPremiumFamily(server);
      await expect(mia.get(`/leaderboard?${query}`)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );
});

describe('the breakdown', () => {
  test('groups tasks by the day on which they were done, newest first', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 10],
      ['2027-03-03', mia, 20],
      ['2027-03-03', mia, 5],
    ]);
    expect(await leo.get(`/leaderboard/members/${mia.id}`)).toMatchObject({
      coins: 35,
      days: [
        { date: '2027-03-03', coins: 25, earnings: [{ title: 'Feed the cat', coins: 20 }, { coins: 5 }] },
        { date: '2027-03-01', coins: 10 },
      ],
    });
  });

  test('lists an undone task as waiting only', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    const request = await earnCoins(parent, mia, 50);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await mia.get(`/leaderboard/members/${mia.id}`)).toMatchObject({
      coins: 0,
      days: [],
      pendingEarnings: [{ id: request.id, coins: 50 }],
    });
  });

  test('lists a challenge reward, which is earned and is not a task', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await parent.post('/challenges', {
      title: 'Team week',
      targetCount: 1,
      reward: 30,
      endDate: '2027-03-05',
    });
    await earnCoins(parent, mia, 10);
    expect(await getOwnRow(leo)).toMatchObject({ coins: 30, taskCount: 0 });
    expect((await leo.get(`/leaderboard/members/${leo.id}`)).days).toMatchObject([
      { earnings: [{ title: 'Team week', icon: null, coins: 30 }] },
    ]);
  });

  test("of another family's member is not found", async () => {
    const [first, second] = [await createPremiumFamily(server), await createPremiumFamily(server)];
    await expect(first.parent.get(`/leaderboard/members/${second.mia.id}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('personal bests', () => {
  const PATH = '/leaderboard/personal-bests';

  test('the youngest wins by beating their own average', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 200],
      ['2027-03-02', leo, 10],
      ['2027-03-08', mia, 180],
      ['2027-03-09', leo, 15],
    ]);
    expect((await leo.get(PATH)).rows).toMatchObject([
      { memberId: leo.id, place: 1, averageCoins: 10, percentOfAverage: 150 },
      { memberId: mia.id, place: 2, averageCoins: 200, percentOfAverage: 90 },
    ]);
  });

  test('the average covers four weeks, and the record all weeks', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 500],
      ['2027-03-08', mia, 80],
      ['2027-04-05', mia, 10],
    ]);
    expect(await getOwnRow(mia, PATH)).toMatchObject({
      averageCoins: 20,
      recordWeek: { startDate: '2027-03-01', coins: 500 },
    });
  });

  test('a first week has no average and no record', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 50);
    expect(await getOwnRow(mia, PATH)).toMatchObject({ coins: 50, percentOfAverage: null, recordWeek: null });
  });
});

describe('follow-through', () => {
  const PATH = '/leaderboard/follow-through';

  async function createFamilyWithDailyTask() {
    const fixture = await createPremiumFamily(server);
    const task = await createTask(fixture.parent, { assigneeId: fixture.mia.id, recurrence: 'daily' });
    await fixture.mia.post(`/tasks/${task.id}/done`);
    return fixture;
  }

  test("counts waiting work as done, and leaves out today's open task", async () => {
    const { mia } = await createFamilyWithDailyTask();
    setDate(server, '2027-03-04');
    expect(await getOwnRow(mia, PATH)).toMatchObject({ doneCount: 1, dueCount: 3, percent: 33 });
  });

  test('a paused day is not missed', async () => {
    const { parent, mia } = await createFamilyWithDailyTask();
    await parent.post('/task-pauses', { memberId: mia.id });
    setDate(server, '2027-03-04');
    expect(await getOwnRow(mia, PATH)).toMatchObject({ dueCount: 1, percent: 100, place: 1 });
  });

  test('a task that is open to all is not counted', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 50, { assigneeId: null });
    expect(await getOwnRow(mia, PATH)).toMatchObject({ dueCount: 0, percent: null, place: null });
  });
});

test("the trend has the family's total for each of eight weeks", async () => {
  const { parent, mia, leo } = await createPremiumFamily(server);
  await earnOnDates(server, parent, [
    ['2027-03-01', mia, 10],
    ['2027-03-02', leo, 20],
    ['2027-03-15', mia, 5],
  ]);
  const { weeks } = await mia.get('/leaderboard/trend');
  expect(weeks.map(({ coins }) => coins)).toEqual([0, 0, 0, 0, 0, 30, 0, 5]);
});

describe('settings', () => {
  async function removeFromBoard(parent, member) {
    await unlockPin(parent);
    await parent.patch('/leaderboard/settings', { members: [{ memberId: member.id, isOnBoard: false }] });
  }

  test('changing them takes the PIN', async () => {
    const { parent } = await createPremiumFamily(server);
    await expect(parent.patch('/leaderboard/settings', { defaultView: 'coins' })).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('the chosen view opens first for every member', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await unlockPin(parent);
    await parent.patch('/leaderboard/settings', { defaultView: 'followThrough' });
    expect(await mia.get('/leaderboard')).toMatchObject({ defaultView: 'followThrough' });
  });

  test('a member who is off the board takes no place', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 50);
    await earnCoins(parent, leo, 10);
    await removeFromBoard(parent, mia);
    expect((await leo.get('/leaderboard')).rows).toMatchObject([{ memberId: leo.id, place: 1 }]);
  });

  test('the breakdown of a member who is off the board is not found', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await removeFromBoard(parent, mia);
    await expect(leo.get(`/leaderboard/members/${mia.id}`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("another family's member cannot be changed", async () => {
    const [first, second] = [await createPremiumFamily(server), await createPremiumFamily(server)];
    await expect(removeFromBoard(first.parent, second.mia)).rejects.toMatchObject({ code: 'not_found' });
  });
});
