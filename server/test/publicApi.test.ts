// Calls the API as an outside client does, with only the required fields of each route.
import { randomUUID } from 'node:crypto';

import { LANGUAGES } from '@kaurimi/core/i18n/languages';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import {
  createFamily,
  createTask,
  generateEmail,
  getViewer,
  submitCompletion,
} from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { setAllowance } from '../../test/support/savings';
import { completeAndApprove } from '../../test/support/tasks';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function listOpenTasks(client) {
  return (await client.get('/tasks?status=open')).items;
}

async function createUnjoinedChild() {
  const { parent } = await createFamily(server, { childNames: [] });
  const child = await parent.post('/members', { name: 'Mia', role: 'child' });
  return { parent, child, fetchChild: async () => (await parent.get('/members')).items.at(-1) };
}

test.each(LANGUAGES)('the sign-in e-mail in %s holds exactly one 6-digit number', async (language) => {
  const email = generateEmail();
  await createHttpClient(server.url).post('/auth/code', { email }, { 'accept-language': language });
  const { subject, text } = server.inbox.messages.find(({ to }) => to === email);
  expect(`${subject} ${text}`.match(/\b\d{6}\b/g)).toHaveLength(1);
});

test('a write with a JSON content type and no body is accepted', async () => {
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child);
  const headers = { 'content-type': 'application/json' };
  expect((await parent.post(`/requests/${request.id}/approve`, undefined, headers)).status).toBe('approved');
});

test.each(['/members', '/tasks', '/requests', '/goals', '/transactions'])(
  'GET %s is a list',
  async (path) => {
    const { parent } = await createFamily(server, { childNames: [] });
    expect(await parent.get(path)).toEqual({ items: expect.any(Array), nextCursor: null });
  },
);

test('a refusal is a 4xx with only a code and a message', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const { status, body } = await parent.request('POST', `/requests/${randomUUID()}/approve`);
  expect({ status, body }).toEqual({ status: 404, body: { code: 'not_found', message: expect.any(String) } });
});

describe('GET /tasks?status=open', () => {
  test.each(['reject', 'cancel'])('lists a task again after a %s', async (action) => {
    const { parent, child } = await createFamily(server);
    const request = await submitCompletion(parent, child);
    await parent.post(`/requests/${request.id}/${action}`);
    expect(await listOpenTasks(child)).toMatchObject([{ id: request.refId }]);
  });

  test('omits a task whose approval was undone, because its completion is pending again', async () => {
    const { parent, child } = await createFamily(server);
    const request = await completeAndApprove(parent, child, await createTask(parent));
    await parent.post(`/requests/${request.id}/undo`);
    expect(await listOpenTasks(child)).toEqual([]);
  });

  test("gives the id that completes a daily task's next occurrence", async () => {
    const { parent, child } = await createFamily(server);
    await completeAndApprove(parent, child, await createTask(parent, { reward: 10, recurrence: 'daily' }));
    server.clock.advanceBy(DAY_MS);
    const [openTask] = await listOpenTasks(child);
    await completeAndApprove(parent, child, openTask);
    expect((await getViewer(child)).lifetimeEarned).toBe(20);
  });
});

describe('a child who has not joined yet', () => {
  test('is paid for their task when a parent marks it done', async () => {
    const { parent, fetchChild } = await createUnjoinedChild();
    await completeAndApprove(parent, parent, await createTask(parent, { reward: 50, allChildren: true }));
    expect(await fetchChild()).toMatchObject({ spendable: 40, savings: 10 });
  });

  test('is paid each period since a past start date once, although the jobs run twice', async () => {
    const { parent, child, fetchChild } = await createUnjoinedChild();
    await setAllowance(parent, child, { amount: 20, period: 'weekly', startDate: '2027-02-15' });
    await server.runJobs();
    await server.runJobs();
    expect(await fetchChild()).toMatchObject({ spendable: 48, savings: 12 });
  });
});
