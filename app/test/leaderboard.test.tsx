import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import { refusals } from '@kaurimi/core/api/refusals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createLeaderboardBackend } from './support/leaderboardBackend';
import { buildMember, buildPage, buildTask } from './support/records';
import { pressControl, renderApp } from './support/renderApp';

const LAST_WEEK = { startDate: '2027-02-22', endDate: '2027-02-28' };

let backend, mia, leo, parent;
beforeEach(() => {
  backend = createLeaderboardBackend();
  ({ mia, leo, parent } = backend);
});

function openBoard(member = leo) {
  return renderApp(backend, member, { path: 'leaderboard' });
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('the board', () => {
  test("the viewer's row states their place, movement, waiting coins, tasks and streak", async () => {
    backend.setBoard(
      [mia],
      [leo, { coins: 40, previousPlace: 2, pendingCoins: 15, taskCount: 3, streakDays: 2 }],
    );
    await openBoard();
    await expectButton(/^Leo, You, 1st place, 40 coins, up 1 place, \+15 waiting, 3 tasks, 2-day streak/);
  });

  test('tied members share a step of the podium', async () => {
    backend.setBoard([mia, { coins: 20 }], [leo, { coins: 20 }]);
    await openBoard();
    expect(await screen.findByRole('img', { name: '1st place, Mia, Leo, 20 coins' })).toBeOnTheScreen();
  });

  test('a member with nothing yet gets kind words and no place', async () => {
    await openBoard();
    await expectButton('Mia, One task is all it takes to join in');
  });

  test('the header shows the time left in the chosen period', async () => {
    await openBoard();
    await pressControl('Month', 'radio');
    expect(await screen.findByText('This month · 31 days left')).toBeOnTheScreen();
  });

  test('a live update changes the places', async () => {
    backend.setBoard([mia, { coins: 20 }], [leo, { coins: 10 }]);
    await openBoard();
    await expectButton(/^Leo, You, 2nd place/);
    backend.setBoard([mia, { coins: 20 }], [leo, { coins: 60 }]);
    await act(async () => backend.sendLiveUpdate());
    await expectButton(/^Leo, You, 1st place/);
  });

  test('the next step skips a task that a sibling has claimed', async () => {
    backend.setBoard([mia, { coins: 22 }], [leo, { coins: 10 }]);
    backend.state.tasks.push(
      buildTask({ reward: 12, status: 'claimed', claimedBy: mia.id }),
      buildTask({ title: 'Walk the dog', reward: 15 }),
    );
    await openBoard();
    await expectButton('12 coins behind 1st place: Walk the dog pays 15');
  });

  test('offline, a period that was never loaded leaves the way back to a cached one', async () => {
    backend.setBoard([mia], [leo, { coins: 10 }]);
    await openBoard();
    await expectButton(/^Leo, You, 1st place/);
    backend.isReachable = false;
    await pressControl('Month', 'radio');
    await screen.findByText('This didn’t load');
    await pressControl('Week', 'radio');
    await expectButton(/^Leo, You, 1st place/);
  });

  test("last week's recap is shown below the board", async () => {
    backend.handle(leaderboardEndpoints.getRecap, () => ({
      ...LAST_WEEK,
      isProvisional: false,
      highlights: [{ memberId: leo.id, type: 'bestSaver', count: 30 }],
    }));
    await openBoard();
    expect(await screen.findByText('Leo saved the most coins: 30.')).toBeOnTheScreen();
  });
});

describe('fair views', () => {
  test('an only child starts on their personal best, aiming at their record', async () => {
    backend.setBoard([leo, { coins: 30 }]);
    backend.state.tasks.push(buildTask());
    backend.handle(leaderboardEndpoints.getPersonalBests, () => ({
      rows: [
        {
          memberId: leo.id,
          coins: 30,
          averageCoins: 20,
          percentOfAverage: 150,
          place: 1,
          recordWeek: { ...LAST_WEEK, coins: 40 },
        },
      ],
    }));
    await openBoard();
    await expectButton('Leo, You, 1st place, 150%, 30 of a usual 20, Record 40');
    await expectButton('11 more to beat your record: Feed the cat pays 50');
  });

  test("follow-through shows the share of one's own tasks", async () => {
    backend.handle(leaderboardEndpoints.getFollowThrough, () => ({
      rows: [{ memberId: leo.id, doneCount: 3, dueCount: 4, percent: 75, place: 1 }],
    }));
    await openBoard();
    await pressControl('Follow-through', 'radio');
    await expectButton('Leo, You, 1st place, 75%, 3 of 4 done');
  });

  test('a household of adults starts on their shares of the work', async () => {
    const partner = buildMember({ name: 'Sam', role: 'adult' });
    backend.state.members = [parent, partner];
    backend.setBoard([parent, { coins: 10 }], [partner, { coins: 30, taskCount: 2 }]);
    await openBoard(parent);
    await expectButton('Sam, 75%, 2 tasks, 30 coins');
  });
});

describe('history', () => {
  test('a provisional week opens with the reason', async () => {
    backend.setBoard([mia, { coins: 20 }], [leo, { pendingCoins: 50 }]);
    backend.handle(leaderboardEndpoints.listHistory, () =>
      buildPage([{ ...LAST_WEEK, winnerIds: [mia.id], winningCoins: 20, isProvisional: true }]),
    );
    await renderApp(backend, leo, { path: 'leaderboard-history' });
    await pressControl('Feb 22 – Feb 28, Mia won with 20 coins, Provisional');
    expect(await screen.findByText(/places may change/)).toBeOnTheScreen();
  });

  test('a new family is told when the first winner appears', async () => {
    backend.handle(leaderboardEndpoints.listHistory, () => buildPage([]));
    await renderApp(backend, leo, { path: 'leaderboard-history' });
    expect(await screen.findByText('Come back on Monday to see who won the week.')).toBeOnTheScreen();
  });

  test('a link with an invalid period and date opens this week', async () => {
    await renderApp(backend, leo, { path: 'leaderboard-period?period=year&date=soon' });
    await expectButton(/^Leo, You/);
    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });
});

describe('the breakdown', () => {
  test('of all time leads from a month to its tasks', async () => {
    const earnings = [{ id: 'request', title: 'Water the plants', icon: 'cat', coins: 20 }];
    backend.handle(leaderboardEndpoints.getBreakdown, ({ query }) => ({
      ...LAST_WEEK,
      coins: 20,
      months: query.period === 'all' ? [{ startDate: '2027-02-01', coins: 20, taskCount: 1 }] : [],
      days: query.date === '2027-02-01' ? [{ date: '2027-02-23', coins: 20, earnings }] : [],
      pendingEarnings: [],
    }));
    await renderApp(backend, leo, { path: `leaderboard-member?memberId=${mia.id}&period=all` });
    await pressControl('February 2027, 1 task, 20 coins');
    expect(await screen.findByText('Water the plants')).toBeOnTheScreen();
  });

  test('of a removed member says so', async () => {
    await renderApp(backend, leo, { path: `leaderboard-member?memberId=${buildMember().id}` });
    expect(await screen.findByText('This member isn’t here')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function saveWithoutMia() {
    backend.handle(leaderboardEndpoints.getSettings, () => ({
      defaultView: null,
      members: backend.state.members.map(({ id, role }) => ({ memberId: id, isOnBoard: role === 'child' })),
    }));
    await renderApp(backend, parent, { path: 'leaderboard-settings' });
    await pressControl('Mia', 'switch');
    await pressControl('Save');
  }

  test('saving sends only what changed', async () => {
    backend.handle(leaderboardEndpoints.updateSettings, () => ({ defaultView: null, members: [] }));
    await saveWithoutMia();
    await waitFor(() => expect(screen.queryByRole('switch', { name: 'Mia' })).not.toBeOnTheScreen());
    expect(backend.listCalls(leaderboardEndpoints.updateSettings).map(({ body }) => body)).toEqual([
      { members: [{ memberId: mia.id, isOnBoard: false }] },
    ]);
  });

  test('a refused save shows the reason and keeps the choice', async () => {
    backend.refuse(leaderboardEndpoints.updateSettings, refusals.premiumRequired);
    await saveWithoutMia();
    expect(await screen.findByText('This is part of Premium.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Mia' })).not.toBeChecked();
  });

  test('a child is told that only a parent can change them', async () => {
    await renderApp(backend, leo, { path: 'leaderboard-settings' });
    expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
  });
});
