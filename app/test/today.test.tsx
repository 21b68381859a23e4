import { requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints, taskRefusals } from '@kaurimi/core/api/tasks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createMemoryBackend } from './support/memoryBackend';
import { buildRequest, buildTask, NOW, TODAY } from './support/records';
import { pressControl, renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const YESTERDAY = '2027-02-28';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  jest.mocked(notificationAsync).mockClear();
});

function addTask(fields = {}) {
  backend.state.tasks.push(buildTask({ assigneeId: backend.child.id, ...fields }));
}

function addRequest(fields = {}) {
  backend.state.requests.push(buildRequest({ memberId: backend.child.id, ...fields }));
}

function addReward(fields = {}) {
  addRequest({ status: 'approved', decidedAt: NOW, paidCoins: 50, savePercent: 20, ...fields });
}

async function renderToday() {
  await renderApp(backend, backend.child);
  await screen.findByText('Hi, Mia!');
}

describe('tasks', () => {
  test('with no tasks, Today offers to propose one', async () => {
    await renderToday();
    await pressControl('Propose a task');
    expect(await screen.findByLabelText('What will you do?')).toBeOnTheScreen();
  });

  test("Done sends the time by the server's clock", async () => {
    addTask();
    await renderToday();
    await pressControl('Done: Feed the cat');
    await screen.findByText('Waiting for approval');
    expect(backend.listCalls(taskEndpoints.complete)[0].body.doneAt).toMatch(/^2027-03-01T10:0/);
  });

  test('with a slow server, Done shows at once and no balance changes', async () => {
    addTask();
    await renderToday();
    backend.holdReplies();
    await pressControl('Done: Feed the cat');
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '50 coins waiting' })).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: '0 coins' })).toHaveLength(2);
  });

  test('a completion taken back while the server is unreachable syncs as cancelled', async () => {
    addTask();
    await renderToday();
    backend.isReachable = false;
    await pressControl('Done: Feed the cat');
    await pressControl('Take back: Feed the cat');
    expect(screen.getByRole('button', { name: 'Done: Feed the cat' })).toBeOnTheScreen();
    backend.isReachable = true;
    await waitFor(() => expect(backend.state.requests).toMatchObject([{ status: 'cancelled' }]));
  });

  test('a refused completion shows the reason and re-opens the task', async () => {
    addTask({ assigneeId: null });
    backend.refuse(taskEndpoints.complete, taskRefusals.alreadyClaimed, { name: 'Leo' });
    await renderToday();
    await pressControl('Done: Feed the cat');
    expect(await screen.findByText('Leo already claimed this task.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done: Feed the cat' })).toBeOnTheScreen();
  });

  test('a completion whose reply was lost is counted once among the waiting coins', async () => {
    addTask();
    await renderToday();
    backend.dropsWriteReplies = true;
    await pressControl('Done: Feed the cat');
    await screen.findByText('Waiting for approval');
    expect(screen.getByRole('button', { name: '50 coins waiting' })).toBeOnTheScreen();
  });

  test('a cached task that was approved yesterday can be done today', async () => {
    addTask({
      recurrence: 'daily',
      status: 'approved',
      occurrenceDate: YESTERDAY,
      nextOccurrenceDate: TODAY,
    });
    backend.state.overview.today = YESTERDAY;
    await renderToday();
    expect(screen.getByRole('button', { name: 'Done: Feed the cat' })).toBeOnTheScreen();
  });

  test("an earlier day's completion can be taken back from the waiting coins", async () => {
    addRequest({ workDate: YESTERDAY });
    await renderToday();
    await pressControl('50 coins waiting');
    await pressControl('Take back: Feed the cat');
    await waitFor(() => expect(backend.listCalls(requestEndpoints.cancel)).toHaveLength(1));
  });

  test('an unclaimed open-to-all task does not prevent "All done"', async () => {
    addTask();
    addTask({ title: 'Wash the car', assigneeId: null });
    await renderToday();
    await pressControl('Done: Feed the cat');
    expect(await screen.findByText('All done for today!')).toBeOnTheScreen();
  });

  test('an overdue task is listed first', async () => {
    addTask();
    addTask({ title: 'Make the bed', dueAt: '2027-03-01T07:00:00.000Z', isOverdue: true });
    await renderToday();
    expect(screen.getAllByRole('button', { name: /^Done: / })[0]).toHaveAccessibleName('Done: Make the bed');
  });

  test('a pause replaces the tasks with its end date', async () => {
    addTask({ status: 'paused' });
    backend.state.overview.activePauses = [
      { id: 'pause', memberId: null, startDate: TODAY, endDate: '2027-03-05' },
    ];
    await renderToday();
    expect(screen.getByText(/paused through Friday, March 5/)).toBeOnTheScreen();
    expect(screen.queryByText('Feed the cat')).toBeNull();
  });

  test('200 tasks render only the first cards', async () => {
    for (let index = 0; index < 200; index += 1) addTask();
    await renderToday();
    expect(screen.getByText('0 of 200 done')).toBeOnTheScreen();
    expect(screen.getAllByText('Feed the cat').length).toBeLessThan(30);
  });
});

describe('celebration', () => {
  test('a live approval plays one haptic tap', async () => {
    await renderToday();
    addReward();
    await act(async () => backend.sendLiveUpdate());
    await screen.findByText('You earned 50 coins!');
    await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));
  });

  test('several rewards add up as each was rounded', async () => {
    addReward({ paidCoins: 9 });
    addReward({ paidCoins: 9 });
    await renderToday();
    expect(await screen.findByRole('img', { name: '16 to spend, 2 saved' })).toBeOnTheScreen();
  });

  test('a dismissed reward is not part of the next celebration', async () => {
    addReward({ decidedAt: '2027-03-01T09:00:00.000Z' });
    await renderToday();
    await pressControl('Close');
    addReward({ paidCoins: 5 });
    await act(async () => backend.sendLiveUpdate());
    expect(await screen.findByText('You earned 5 coins!')).toBeOnTheScreen();
  });

  test('a reward is not celebrated again after a visit to another tab', async () => {
    addReward();
    await renderToday();
    await screen.findByText('You earned 50 coins!');
    await pressControl('Tasks', 'tab');
    await pressControl('Home', 'tab');
    await screen.findByText('Hi, Mia!');
    expect(screen.queryByText('You earned 50 coins!')).toBeNull();
  });

  test('an approval that arrives on another tab is celebrated on returning to Today', async () => {
    await renderToday();
    await pressControl('Tasks', 'tab');
    addReward();
    addTask({ status: 'approved' });
    await act(async () => backend.sendLiveUpdate());
    await screen.findByText('Feed the cat');
    await pressControl('Home', 'tab');
    expect(await screen.findByText('You earned 50 coins!')).toBeOnTheScreen();
  });

  test('a new device skips rewards that are more than a day old', async () => {
    addReward({ decidedAt: '2027-02-20T09:00:00.000Z' });
    addReward({ paidCoins: 5 });
    await renderToday();
    expect(await screen.findByText('You earned 5 coins!')).toBeOnTheScreen();
  });
});
