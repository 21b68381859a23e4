import { memberEndpoints } from '@kaurimi/core/api/members';
import { refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, buildRequest, buildTask } from './support/records';
import { advanceTime, fillField, pressControl, renderApp } from './support/renderApp';

const SYNC_DURATION_MS = 5_000;

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

async function fillTaskForm() {
  await renderApp(backend, backend.parent, { path: 'task-form' });
  await fillField('Title', 'Set the table');
}

/** The second tap arrives before the first one's reply. */
async function doubleTapButton(label) {
  const button = await screen.findByLabelText(label);
  const releaseReplies = backend.holdReplies();
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await act(async () => releaseReplies());
}

async function countSyncedCalls(endpoint) {
  await advanceTime(SYNC_DURATION_MS);
  return backend.listCalls(endpoint).length;
}

describe('a double tap', () => {
  test('creates one task', async () => {
    await fillTaskForm();
    await doubleTapButton('Add task');
    expect(await countSyncedCalls(taskEndpoints.create)).toBe(1);
  });

  test('creates one set of starter tasks', async () => {
    backend.handle(taskEndpoints.createBatch, () => buildPage([]));
    await renderApp(backend, backend.parent, { path: 'starter-tasks' });
    await doubleTapButton(/^Add \d+ tasks/);
    expect(await countSyncedCalls(taskEndpoints.createBatch)).toBe(1);
  });

  test('sends one proposal', async () => {
    backend.handle(taskEndpoints.propose, () =>
      buildRequest({ type: 'proposal', memberId: backend.child.id }),
    );
    await renderApp(backend, backend.child, { path: 'propose-task' });
    await fillField('What will you do?', 'Wash car');
    await fillField('For how many coins?', '20');
    await doubleTapButton('Send my idea');
    expect(await countSyncedCalls(taskEndpoints.propose)).toBe(1);
  });

  test('saves a member once', async () => {
    backend.handle(memberEndpoints.update, () => backend.child);
    await renderApp(backend, backend.parent, { path: `edit-member?memberId=${backend.child.id}` });
    await fillField('Name', 'Maya');
    await doubleTapButton('Save');
    expect(await countSyncedCalls(memberEndpoints.update)).toBe(1);
  });

  test('that arrives before any render completes a task once', async () => {
    backend.state.tasks.push(buildTask({ title: 'Bed', assigneeId: backend.child.id }));
    await renderApp(backend, backend.child);
    const button = await screen.findByLabelText('Done: Bed');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await countSyncedCalls(taskEndpoints.complete)).toBe(1);
  });
});

describe('a form that is closed before its reply arrives', () => {
  test('still shows the refusal', async () => {
    backend.refuse(taskEndpoints.create, refusals.parentRequired);
    await fillTaskForm();
    const releaseReplies = backend.holdReplies();
    await pressControl('Add task');
    await pressControl('Back');
    await screen.findByText('Balances');
    await act(async () => releaseReplies());
    expect(await screen.findByText(/^Didn’t go through: .*Set the table/)).toBeOnTheScreen();
  });

  test('does not navigate when the reply arrives', async () => {
    await renderApp(backend, backend.parent, { path: 'goal-form' });
    await fillField('What is it?', 'Kite');
    await fillField('Price in coins', '50');
    const releaseReplies = backend.holdReplies();
    await pressControl('Start saving');
    await pressControl('Back');
    await screen.findByText('Balances');
    backend.isReachable = false;
    await act(async () => releaseReplies());
    await advanceTime(SYNC_DURATION_MS);
    expect(screen.getByText('Balances')).toBeOnTheScreen();
  });
});

describe('Approve all whose reply is lost', () => {
  async function approveAllWithOneRefusal() {
    const [approvedRequest, refusedRequest] = ['Bed', 'Cat'].map((title) =>
      buildRequest({ memberId: backend.child.id, title }),
    );
    backend.state.requests.push(approvedRequest, refusedRequest);
    backend.handle(requestEndpoints.approveBatch, () => ({
      approved: [Object.assign(approvedRequest, { status: 'approved' })],
      refused: [{ id: refusedRequest.id, code: 'balance_limit', message: 'The balance is full.' }],
    }));
    await renderApp(backend, backend.parent);
    await pressControl('Approve all');
    backend.dropsWriteReplies = true;
    await pressControl('Approve 2');
    await screen.findByText('Pending sync: 1');
    backend.dropsWriteReplies = false;
    return refusedRequest;
  }

  test('names the refused row and its reason after syncing', async () => {
    await approveAllWithOneRefusal();
    expect(await screen.findByText('Didn’t go through: Approve: Cat, Mia')).toBeOnTheScreen();
    expect(screen.getByText('The balance is full.')).toBeOnTheScreen();
  });

  test('names the refused row when it syncs after a restart', async () => {
    await approveAllWithOneRefusal();
    screen.unmount();
    await renderApp(backend, backend.parent);
    expect(await screen.findByText('Didn’t go through: Approve: Cat, Mia')).toBeOnTheScreen();
  });

  test('retries only the refused row', async () => {
    const { id } = await approveAllWithOneRefusal();
    await pressControl('Try again');
    await advanceTime(SYNC_DURATION_MS);
    expect(backend.listCalls(requestEndpoints.approve)).toMatchObject([{ params: { id } }]);
  });
});
