import { DAY_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import { createFamily, getViewer } from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { removeMember } from '../../test/support/members';
import { completeAndApprove, completeTask, createFamilyWithTask, fetchTask } from '../../test/support/tasks';
import { setUpSecondInstance, setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

function setUpOpenTask(fields = {}) {
  return createFamilyWithTask(server, () => ({ recurrence: 'daily', ...fields }));
}

function setUpRotation(fields = {}) {
  return createFamilyWithTask(server, ({ mia, leo }) => ({
    recurrence: 'daily',
    rotationIds: [mia.id, leo.id],
    ...fields,
  }));
}

describe('concurrent calls on two server instances', () => {
  const secondServer = setUpSecondInstance(server);

  function postToBothServers(member, path, callCount) {
    const clients = [member, createHttpClient(secondServer.url, member.token)];
    return Promise.all(
      Array.from({ length: callCount }, (_, index) => clients[index % 2].request('POST', path)),
    );
  }

  function countSuccesses(responses) {
    return responses.filter(({ status }) => status === 200).length;
  }

  test('a claim has one winner', async () => {
    const { mia, leo, task } = await setUpOpenTask();
    const responsesByChild = await Promise.all(
      [mia, leo].map((child) => postToBothServers(child, `/tasks/${task.id}/claim`, 10)),
    );
    expect(responsesByChild.map(countSuccesses).sort()).toEqual([0, 10]);
  });

  test('an automatically approved occurrence is paid once', async () => {
    const { mia, leo, task } = await setUpOpenTask({ autoApprove: true });
    const responsesByChild = await Promise.all(
      [mia, leo].map((child) => postToBothServers(child, `/tasks/${task.id}/done`, 10)),
    );
    expect(responsesByChild.flat().filter(({ body }) => body.code === 'already_done')).toHaveLength(19);
    expect((await getViewer(mia)).lifetimeEarned + (await getViewer(leo)).lifetimeEarned).toBe(50);
  });
});

describe('claims', () => {
  async function setUpClaimedTask(fields = {}) {
    const setup = await setUpOpenTask(fields);
    await setup.mia.post(`/tasks/${setup.task.id}/claim`);
    return setup;
  }

  test('a sibling who completes a claimed task is told who holds it', async () => {
    const { leo, task } = await setUpClaimedTask();
    await expect(completeTask(leo, task)).rejects.toThrow('Mia already claimed this task.');
  });

  test('a claim that was given back can be taken by a sibling', async () => {
    const { mia, leo, task } = await setUpClaimedTask();
    await mia.delete(`/tasks/${task.id}/claim`);
    expect(await leo.post(`/tasks/${task.id}/claim`)).toMatchObject({ status: 'claimed', claimedBy: leo.id });
  });

  test("a child cannot give back a sibling's claim", async () => {
    const { leo, task } = await setUpClaimedTask();
    await expect(leo.delete(`/tasks/${task.id}/claim`)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a parent can release a child's claim", async () => {
    const { parent, task } = await setUpClaimedTask();
    expect((await parent.delete(`/tasks/${task.id}/claim`)).status).toBe('open');
  });

  test('a claim lapses with its period', async () => {
    const { leo, task } = await setUpClaimedTask();
    server.clock.advanceBy(DAY_MS);
    expect(await fetchTask(leo, task)).toMatchObject({ status: 'open', claimedBy: null });
  });

  test("a claim made offline yesterday does not take today's occurrence", async () => {
    const { mia, task } = await setUpOpenTask();
    server.clock.advanceBy(DAY_MS);
    expect((await mia.post(`/tasks/${task.id}/claim`, { claimedAt: '2027-03-01T20:00:00Z' })).status).toBe(
      'open',
    );
  });

  test('a claim ends when the task is assigned to someone else', async () => {
    const { parent, leo, task } = await setUpClaimedTask();
    expect(await parent.patch(`/tasks/${task.id}`, { assigneeId: leo.id })).toMatchObject({
      status: 'open',
      claimedBy: null,
    });
  });

  test('a claim ends when its holder is removed from the family', async () => {
    const { parent, mia, leo, task } = await setUpClaimedTask({ recurrence: 'none' });
    await removeMember(parent, mia);
    expect((await completeTask(leo, task)).memberId).toBe(leo.id);
  });

  test('a sibling sees a rejected open-to-all task as open, without the reason', async () => {
    const { parent, mia, leo, task } = await setUpClaimedTask();
    const request = await completeTask(mia, task);
    await parent.post(`/requests/${request.id}/reject`, { reason: 'Rushed' });
    expect(await fetchTask(leo, task)).toMatchObject({
      status: 'open',
      rejectionReason: null,
      requestId: null,
    });
  });
});

describe('all children', () => {
  const NEW_TASK = { title: 'Make the bed', reward: 10, allChildren: true };

  test('approving one copy leaves the other copies open', async () => {
    const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Zoé'] });
    const { items: copies } = await parent.post('/tasks', NEW_TASK);
    await completeAndApprove(parent, children[0], copies[0]);
    const { items: openTasks } = await parent.get('/tasks?status=open');
    expect(openTasks.map(({ assigneeId }) => assigneeId)).toEqual([children[2].id, children[1].id]);
  });

  test('a family with no children is refused', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await expect(parent.post('/tasks', NEW_TASK)).rejects.toMatchObject({ code: 'no_children' });
  });
});

describe('rotation', () => {
  async function listAssigneeIds(parent, task, dates) {
    const assigneeIds = [];
    for (const date of dates) {
      server.clock.setTime(`${date}T12:00:00Z`);
      assigneeIds.push((await fetchTask(parent, task)).assigneeId);
    }
    return assigneeIds;
  }

  test('the turn passes at each occurrence, done or not', async () => {
    const { parent, mia, leo, task } = await setUpRotation();
    expect(await listAssigneeIds(parent, task, ['2027-03-01', '2027-03-02', '2027-03-03'])).toEqual([
      mia.id,
      leo.id,
      mia.id,
    ]);
  });

  test('an unscheduled weekday uses no turn', async () => {
    const { parent, mia, leo, task } = await setUpRotation({ weekdays: [1, 3, 5] });
    expect(await listAssigneeIds(parent, task, ['2027-03-03', '2027-03-05', '2027-03-08'])).toEqual([
      leo.id,
      mia.id,
      leo.id,
    ]);
  });

  test('the first listed member starts, also when the first due date is in the past', async () => {
    const { mia, task } = await setUpRotation({ dueAt: '2027-02-28T18:00:00Z' });
    expect(task.assigneeId).toBe(mia.id);
  });

  test('a child cannot complete the task out of turn', async () => {
    const { leo, task } = await setUpRotation();
    await expect(completeTask(leo, task)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a completion that syncs during the sibling's turn counts for the turn in which it was done", async () => {
    const { mia, task } = await setUpRotation();
    server.clock.advanceBy(DAY_MS);
    expect((await completeTask(mia, task, { doneAt: '2027-03-01T20:00:00Z' })).memberId).toBe(mia.id);
  });

  test('changing the schedule keeps the current turn', async () => {
    const { parent, leo, task } = await setUpRotation();
    server.clock.advanceBy(DAY_MS);
    expect((await parent.patch(`/tasks/${task.id}`, { recurrence: 'weekly' })).assigneeId).toBe(leo.id);
  });

  test('a removed member is skipped', async () => {
    const { parent, mia, leo, task } = await setUpRotation();
    await removeMember(parent, leo);
    expect(await listAssigneeIds(parent, task, ['2027-03-02', '2027-03-03'])).toEqual([mia.id, mia.id]);
  });

  test('a member of another family is refused', async () => {
    const { child: otherChild } = await createFamily(server);
    await expect(setUpRotation({ rotationIds: [otherChild.id] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
