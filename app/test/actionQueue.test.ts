import { refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/lib/api/apiClient';
import { ActionQueue } from '@/lib/queue/actionQueue';
import { createActionStorage } from '@/lib/queue/actionStorage';

import { createMemoryBackend } from './support/memoryBackend';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

/** Each call is a new start of the app, which shares only the device's storage with earlier ones. */
async function startQueue(member = backend.parent) {
  const api = new ApiClient(
    { apiUrl: 'https://kaurimi.example', httpAdapter: backend.httpAdapter },
    { token: member.id },
  );
  const queue = new ActionQueue(api, createActionStorage(member.id), async () => {});
  await queue.restore();
  await queue.flush();
  return queue;
}

function submitTask(queue, title) {
  return queue.submit(taskEndpoints.create, { body: { title, reward: 5 } }, { label: title });
}

function enqueueApproval(queue) {
  queue.enqueue(
    requestEndpoints.approve,
    { params: { id: backend.child.id }, body: {} },
    { label: 'Approve' },
  );
}

async function queueTasksOffline(...titles) {
  backend.isReachable = false;
  const queue = await startQueue();
  for (const title of titles) await submitTask(queue, title);
  await jest.advanceTimersByTimeAsync(0);
  backend.isReachable = true;
}

function listTaskTitles() {
  return backend.state.tasks.map(({ title }) => title);
}

test('actions queued offline survive a restart and sync in order', async () => {
  await queueTasksOffline('First', 'Second', 'Third');
  await startQueue();
  expect(listTaskTitles()).toEqual(['First', 'Second', 'Third']);
});

test("one member's queued actions never load for another", async () => {
  await queueTasksOffline('First');
  const childQueue = await startQueue(backend.child);
  expect([childQueue.store.getState().actions, listTaskTitles()]).toEqual([[], []]);
});

test('an action whose reply was lost is applied once', async () => {
  backend.dropsWriteReplies = true;
  await submitTask(await startQueue(), 'First');
  backend.dropsWriteReplies = false;
  await startQueue();
  expect([listTaskTitles(), await AsyncStorage.getAllKeys()]).toEqual([['First'], []]);
});

test('a refused action does not block the next one', async () => {
  backend.refuse(requestEndpoints.approve, refusals.notFound);
  const queue = await startQueue();
  enqueueApproval(queue);
  await submitTask(queue, 'Second');
  expect(listTaskTitles()).toEqual(['Second']);
});

test('a refused action keeps its reason across a restart', async () => {
  backend.refuse(requestEndpoints.approve, refusals.notFound);
  const queue = await startQueue();
  enqueueApproval(queue);
  await submitTask(queue, 'Second');
  expect((await startQueue()).store.getState().actions).toMatchObject([
    { status: 'refused', refusal: { code: 'not_found' } },
  ]);
});

test('a submission that is refused at once rejects and leaves the queue', async () => {
  backend.refuse(taskEndpoints.create, refusals.parentRequired);
  await expect(submitTask(await startQueue(), 'First')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  [refusals.serverUnavailable, 'pending'],
  [refusals.familyBusy, 'pending'],
  [refusals.internalError, 'refused'],
])('repeated replies of %o leave an action %s', async (refusal, expectedStatus) => {
  backend.refuse(requestEndpoints.approve, refusal);
  const queue = await startQueue();
  enqueueApproval(queue);
  await waitFor(async () => {
    await queue.flush();
    expect(backend.listCalls(requestEndpoints.approve).length).toBeGreaterThanOrEqual(5);
  });
  expect(queue.store.getState().actions).toMatchObject([{ status: expectedStatus }]);
});

test('an action that cannot be stored is reported and not sent', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(submitTask(await startQueue(), 'First')).rejects.toThrow(/no room/);
  errorLog.mockRestore();
  expect(listTaskTitles()).toEqual([]);
});

test('a request times out after 15 seconds', async () => {
  const httpAdapter = jest.fn(backend.httpAdapter);
  await new ApiClient({ apiUrl: '', httpAdapter }, { token: backend.parent.id }).call(taskEndpoints.list, {
    query: {},
  });
  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});
