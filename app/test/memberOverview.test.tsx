import { refusals } from '@kaurimi/core/api/refusals';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.state.family.createdAt = '2027-02-24T10:00:00.000Z';
  const row = {
    taskId: 'task',
    title: 'Bed',
    icon: 'bed',
    days: [null, null, 'missed', 'pending', null, null, null],
  };
  backend.handle(taskEndpoints.getWeekGrid, ({ query }) => ({
    startDate: query.date,
    rows: query.date === '2027-02-22' ? [row] : [],
  }));
});

function renderOverview(viewer = backend.parent) {
  return renderApp(backend, viewer, { path: `member-overview?memberId=${backend.child.id}` });
}

async function fillDeduction() {
  await renderOverview();
  await pressControl('Deduct');
  await fillField('Coins', '5');
  await fillField('What is it for?', 'Lost library book');
}

test('the previous week shows its own grid', async () => {
  await renderOverview();
  await pressControl('Previous week');
  expect(await screen.findByLabelText('Bed, Wednesday: Missed, Thursday: Waiting')).toBeOnTheScreen();
});

test("the grid does not go back past the family's first week", async () => {
  await renderOverview();
  await pressControl('Previous week');
  expect(await screen.findByLabelText('Previous week')).toBeDisabled();
});

test('a deduction is sent as a negative amount', async () => {
  backend.handle(rewardEndpoints.adjustBalance, () => backend.child);
  await fillDeduction();
  await pressControl('Deduct coins');
  await waitFor(() => expect(screen.queryByLabelText('Deduct coins')).not.toBeOnTheScreen());
  expect(backend.listCalls(rewardEndpoints.adjustBalance)).toMatchObject([
    { body: { coins: -5, note: 'Lost library book' } },
  ]);
});

test('a refused deduction shows the reason and keeps the note', async () => {
  backend.refuse(rewardEndpoints.adjustBalance, refusals.insufficientBalance, { required: 5, available: 0 });
  await fillDeduction();
  await pressControl('Deduct coins');
  expect(await screen.findByText('Not enough coins: 5 needed, 0 available.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it for?')).toHaveDisplayValue('Lost library book');
});

test('a deduction says that it needs the server when the server is unreachable', async () => {
  await fillDeduction();
  backend.isReachable = false;
  await pressControl('Deduct coins');
  expect(await screen.findByText(/This needs the server/)).toBeOnTheScreen();
});

test('a child is told that the screen is for parents', async () => {
  await renderOverview(backend.child);
  expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
});
