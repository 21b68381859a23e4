import { DAY_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import {
  createFamily,
  createTask,
  earnCoins,
  getViewer,
  submitCompletion,
} from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function createFamilyWithBasis(streakBasis) {
  const { family, parent, child } = await createFamily(server);
  await server.query('update families set streak_basis = $2 where id = $1', [family.id, streakBasis]);
  return { parent, child };
}

/** Runs `action` on `dayCount` consecutive days from today, and leaves the clock on the last. */
async function repeatDaily(dayCount, action) {
  const results = [await action()];
  while (results.length < dayCount) {
    server.clock.advanceBy(DAY_MS);
    results.push(await action());
  }
  return results;
}

function earnDaily(parent, child, dayCount) {
  return repeatDaily(dayCount, () => earnCoins(parent, child, 1));
}

function approveAll(parent, requests) {
  return parent.post('/requests/approve', { ids: requests.map(({ id }) => id) });
}

async function getStreakDays(member) {
  return (await getViewer(member)).streakDays;
}

async function listBadgeCodes(member) {
  return (await member.get(`/members/${member.id}/badges`)).items.map(({ code }) => code);
}

describe('counted by approval days', () => {
  test('approvals on 3 consecutive days earn the 3-day badge', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 3);
    expect(await getViewer(child)).toMatchObject({ streakDays: 3, lastCompletionDate: '2027-03-03' });
    expect(await listBadgeCodes(child)).toEqual(['streak_3']);
  });

  test('badges are earned on days 3, 7, 14 and 30', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 30);
    const { items: badges } = await child.get(`/members/${child.id}/badges`);
    expect(badges.map(({ code, earnedAt }) => [code, earnedAt.slice(0, 10)])).toEqual([
      ['streak_3', '2027-03-03'],
      ['streak_7', '2027-03-07'],
      ['streak_14', '2027-03-14'],
      ['streak_30', '2027-03-30'],
    ]);
  });

  test('a second approval in one day adds nothing', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 2);
    await earnCoins(parent, child, 1);
    expect(await getStreakDays(child)).toBe(2);
  });

  test('a run that ended before yesterday shows 0 and keeps its badge', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 3);
    server.clock.advanceBy(2 * DAY_MS);
    expect(await getStreakDays(child)).toBe(0);
    expect(await listBadgeCodes(child)).toEqual(['streak_3']);
  });

  test('an approval after a gap restarts at 1', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 2);
    server.clock.advanceBy(2 * DAY_MS);
    await earnCoins(parent, child, 1);
    expect(await getStreakDays(child)).toBe(1);
  });

  test('a milestone that is reached again 100 days later is not awarded or announced again', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 3);
    server.clock.advanceBy(100 * DAY_MS);
    await server.runJobs();
    await earnDaily(parent, child, 3);
    const { items: notifications } = await child.get('/notifications');
    expect(notifications.filter(({ topic }) => topic === 'achievements')).toEqual([]);
    expect(await listBadgeCodes(child)).toEqual(['streak_3']);
  });

  test("a day ends at midnight in the family's time zone", async () => {
    const { parent, child } = await createFamily(server, { timeZone: 'Asia/Kolkata' });
    for (const time of ['2027-03-01T18:25:00Z', '2027-03-01T18:35:00Z']) {
      server.clock.setTime(time);
      await earnCoins(parent, child, 1);
    }
    expect(await getStreakDays(child)).toBe(2);
  });
});

test.each([
  ['approval', 1, []],
  ['work', 3, ['streak_3']],
])(
  'three days of work approved on Wednesday, by %s days, make a streak of %i',
  async (basis, streakDays, badges) => {
    const { parent, child } = await createFamilyWithBasis(basis);
    const task = await createTask(parent, { assigneeId: child.id, reward: 10, recurrence: 'daily' });
    await repeatDaily(3, () => child.post(`/tasks/${task.id}/done`));
    const { pendingRequests } = (await parent.get('/home')).overview;
    expect(pendingRequests).toHaveLength(3);
    await approveAll(parent, pendingRequests);
    expect(await getViewer(child)).toMatchObject({ lifetimeEarned: 30, streakDays });
    expect(await listBadgeCodes(child)).toEqual(badges);
  },
);

describe('counted by work days', () => {
  test('a late approval joins two runs', async () => {
    const { parent, child } = await createFamilyWithBasis('work');
    const [monday, tuesday, wednesday] = await repeatDaily(3, () => submitCompletion(parent, child));
    await approveAll(parent, [wednesday, monday, tuesday]);
    expect(await getStreakDays(child)).toBe(3);
  });

  test('a run that is approved after a later day still earns its badge', async () => {
    const { parent, child } = await createFamilyWithBasis('work');
    const earlierRequests = await repeatDaily(3, () => submitCompletion(parent, child, { reward: 1 }));
    server.clock.advanceBy(2 * DAY_MS);
    await earnCoins(parent, child, 1);
    await approveAll(parent, earlierRequests);
    expect(await getStreakDays(child)).toBe(1);
    expect(await listBadgeCodes(child)).toEqual(['streak_3']);
  });
});

describe('undo', () => {
  test("undoing the day's only approval shortens the streak and keeps the badge", async () => {
    const { parent, child } = await createFamily(server);
    const requests = await earnDaily(parent, child, 3);
    await parent.post(`/requests/${requests[2].id}/undo`);
    expect(await getViewer(child)).toMatchObject({ streakDays: 2, lastCompletionDate: '2027-03-02' });
    expect(await listBadgeCodes(child)).toEqual(['streak_3']);
  });

  test("undoing one of the day's two approvals keeps the streak", async () => {
    const { parent, child } = await createFamily(server);
    const requests = await earnDaily(parent, child, 2);
    await earnCoins(parent, child, 1);
    await parent.post(`/requests/${requests[1].id}/undo`);
    expect(await getStreakDays(child)).toBe(2);
  });

  test('an undo recounts a run of 70 days in full', async () => {
    const { parent, child } = await createFamily(server);
    const task = await createTask(parent, { assigneeId: child.id, recurrence: 'daily', autoApprove: true });
    const requests = await repeatDaily(70, () => child.post(`/tasks/${task.id}/done`));
    await parent.post(`/requests/${requests.at(-1).id}/undo`);
    expect(await getStreakDays(child)).toBe(69);
  });
});

describe('holiday pause', () => {
  test.each(['approval', 'work'])('a streak by %s days continues after a family pause', async (basis) => {
    const { parent, child } = await createFamilyWithBasis(basis);
    await earnDaily(parent, child, 2);
    await parent.post('/task-pauses', { endDate: '2027-03-09' });
    server.clock.setTime('2027-03-10T10:00:00Z');
    await earnCoins(parent, child, 1);
    expect(await getStreakDays(child)).toBe(3);
  });

  test('a streak is kept when a pause without an end date is resumed', async () => {
    const { parent, child } = await createFamily(server);
    await earnDaily(parent, child, 2);
    const pause = await parent.post('/task-pauses', { memberId: child.id });
    server.clock.advanceBy(20 * DAY_MS);
    await parent.delete(`/task-pauses/${pause.id}`);
    expect(await getStreakDays(child)).toBe(2);
  });

  test("a sibling's pause keeps no streak", async () => {
    const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
    await earnDaily(parent, children[0], 2);
    await parent.post('/task-pauses', { memberId: children[1].id });
    server.clock.advanceBy(2 * DAY_MS);
    expect(await getStreakDays(children[0])).toBe(0);
  });
});

describe('ranks', () => {
  test('ranks 2 to 6 start at exactly 100, 300, 700, 1,500 and 3,000 earned coins', async () => {
    const { parent, child } = await createFamily(server);
    const ranks = [];
    for (const reward of [99, 1, 199, 1, 399, 1, 799, 1, 1499, 1]) {
      await earnCoins(parent, child, reward);
      ranks.push((await getViewer(child)).rank);
    }
    expect(ranks).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 6]);
  });

  test('one reward earns the badge of every rank that it passes', async () => {
    const { parent, child } = await createFamily(server);
    await earnCoins(parent, child, 700);
    expect(await listBadgeCodes(child)).toEqual(['rank_2', 'rank_3', 'rank_4']);
  });

  test('a rank that is reached again after an undo has one badge', async () => {
    const { parent, child } = await createFamily(server);
    const request = await earnCoins(parent, child, 100);
    await parent.post(`/requests/${request.id}/undo`);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await listBadgeCodes(child)).toEqual(['rank_2']);
  });
});
