import { DAY_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import { linkRelative } from '../../test/support/community';
import {
  createFamily,
  createTask,
  earnCoins,
  getViewer,
  signIn,
  submitCompletion,
  unlockPin,
} from '../../test/support/families';
import { openLiveSocket } from '../../test/support/liveSocket';
import { addConfirmedAdult, joinWithCode, removeMember, setParentRights } from '../../test/support/members';
import {
  buyMarketItem,
  createFundedFamily,
  createMarketItem,
  listLedgerRows,
} from '../../test/support/spending';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function getStoredBalances(member) {
  const [row] = await server.query(
    'select spendable, held, savings, goal_balance as "goalBalance" from members where id = $1',
    [member.id],
  );
  return row;
}

test('removal requires the PIN', async () => {
  const { parent, child } = await createFamily(server);
  await expect(parent.delete(`/members/${child.id}`)).rejects.toMatchObject({ code: 'pin_required' });
});

test("a removed member's device is signed out", async () => {
  const { parent, child } = await createFamily(server);
  await removeMember(parent, child);
  await expect(child.get('/home')).rejects.toMatchObject({ status: 401 });
});

test("a removed member's live socket is closed", async () => {
  const { parent, child } = await createFamily(server);
  const subscription = await openLiveSocket(server, child.token);
  await removeMember(parent, child);
  await expect.poll(() => subscription.closeCode, { timeout: 10_000 }).not.toBeNull();
});

test("a removed member's unused invite code is void", async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const member = await parent.post('/members', { name: 'Mia', role: 'child' });
  await removeMember(parent, member);
  await expect(joinWithCode(server, member.inviteCode)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('a removed adult signs in again with no family', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  await removeMember(parent, adult);
  expect(await (await signIn(server, adult.email)).get('/home')).toMatchObject({ overview: null });
});

test("a removed member's history stays, under their name", async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  await removeMember(parent, child);
  expect((await parent.get('/transactions')).items).toMatchObject([
    { memberName: 'Mia' },
    { memberName: 'Mia' },
  ]);
});

test('a removed member no longer counts toward the Free limit', async () => {
  const { parent, child } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Ivy', 'Sam'] });
  await removeMember(parent, child);
  expect(await parent.post('/members', { name: 'Zed', role: 'child' })).toMatchObject({ name: 'Zed' });
});

test("removal cancels the member's pending requests only", async () => {
  const { parent, child, sibling } = await createFundedFamily(server);
  await submitCompletion(parent, child);
  await child.post('/proposals', { title: 'Wash car', reward: 30 });
  const siblingRequest = await submitCompletion(parent, sibling);
  await removeMember(parent, child);
  expect((await parent.get('/requests?status=pending')).items).toMatchObject([{ id: siblingRequest.id }]);
});

test('removal releases held coins', async () => {
  const { parent, child } = await createFundedFamily(server);
  await child.post('/cashouts', { coins: 60 });
  await removeMember(parent, child);
  expect(await getStoredBalances(child)).toMatchObject({ spendable: 100, held: 0 });
});

test('removal returns reserved stock', async () => {
  const { parent, child } = await createFundedFamily(server);
  await buyMarketItem(child, await createMarketItem(parent, { stock: 1 }));
  await removeMember(parent, child);
  expect((await parent.get('/market/items')).items).toMatchObject([{ stock: 1 }]);
});

test("a shared goal continues without the removed member's part", async () => {
  const { parent, child, sibling } = await createFundedFamily(server);
  const goal = await child.post('/goals', { title: 'Tent', target: 100, sharedWithIds: [sibling.id] });
  await child.post(`/goals/${goal.id}/deposit`, { coins: 30, from: 'spendable' });
  await sibling.post(`/goals/${goal.id}/deposit`, { coins: 20, from: 'spendable' });
  await removeMember(parent, child);
  expect(await sibling.get(`/goals/${goal.id}`)).toMatchObject({ memberId: sibling.id, saved: 20 });
  expect(await getStoredBalances(child)).toMatchObject({ savings: 30, goalBalance: 0 });
});

test("a removed member's allowance is no longer paid", async () => {
  const { parent, child } = await createFundedFamily(server);
  await parent.put(`/members/${child.id}/allowance`, {
    amount: 20,
    period: 'daily',
    startDate: '2027-03-02',
    paused: false,
  });
  await removeMember(parent, child);
  server.clock.advanceBy(2 * DAY_MS);
  await server.runJobs();
  expect(await listLedgerRows(server, child, 'allowance')).toEqual([]);
});

test("removal deletes the member's own tasks only", async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  await createTask(parent, { allChildren: true });
  await createTask(parent);
  await removeMember(parent, children[0]);
  const assigneeIds = (await parent.get('/tasks')).items.map(({ assigneeId }) => assigneeId);
  expect(new Set(assigneeIds)).toEqual(new Set([children[1].id, null]));
});

test("a removed member's claim is released", async () => {
  const { parent, child } = await createFamily(server);
  await child.post(`/tasks/${(await createTask(parent)).id}/claim`);
  await removeMember(parent, child);
  expect((await parent.get('/tasks')).items).toMatchObject([{ status: 'open', claimedBy: null }]);
});

test("removing a member from a rotation keeps today's assignee", async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Ivy'] });
  const [mia, leo, ivy] = children;
  await createTask(parent, { recurrence: 'daily', rotationIds: [mia.id, leo.id, ivy.id] });
  server.clock.advanceBy(DAY_MS);
  await removeMember(parent, mia);
  expect((await parent.get('/tasks')).items).toMatchObject([
    { assigneeId: leo.id, rotationIds: [leo.id, ivy.id] },
  ]);
});

test('a rotation of two becomes a task of the remaining member', async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  await createTask(parent, { recurrence: 'daily', rotationIds: children.map(({ id }) => id) });
  await removeMember(parent, children[0]);
  expect((await parent.get('/tasks')).items).toMatchObject([{ assigneeId: children[1].id, rotationIds: [] }]);
});

test('a relative no longer sees a removed member', async () => {
  const { parent, child } = await createFamily(server, { plan: 'premium' });
  const { relative } = await linkRelative(server, parent, [child]);
  await removeMember(parent, child);
  expect((await relative.get('/relative/home')).families).toMatchObject([{ members: [] }]);
});

test('another parent cannot remove the owner', async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  const secondParent = await addConfirmedAdult(server, owner, { role: 'parent' });
  await expect(removeMember(secondParent, owner)).rejects.toMatchObject({ code: 'owner_protected' });
});

test('a device that joined as the owner by invite code cannot remove the owner', async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  const secondParent = await addConfirmedAdult(server, owner, { role: 'parent' });
  await unlockPin(secondParent);
  const device = await joinWithCode(
    server,
    (await secondParent.post(`/members/${owner.id}/invite`)).inviteCode,
  );
  await expect(removeMember(device, owner)).rejects.toMatchObject({ code: 'owner_protected' });
});

test('a parent who has not confirmed an e-mail address cannot be the only one left', async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  await unlockPin(owner);
  await owner.post('/members', { name: 'Ben', role: 'parent' });
  await expect(removeMember(owner, owner)).rejects.toMatchObject({ code: 'last_parent' });
});

test('an owner who leaves passes ownership to the next parent', async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  const secondParent = await addConfirmedAdult(server, owner, { role: 'parent' });
  await removeMember(owner, owner);
  expect((await secondParent.get('/family')).ownerId).toBe((await getViewer(secondParent)).userId);
});

test('the last member with parent rights cannot give them up', async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, owner);
  await setParentRights(owner, adult, true);
  await removeMember(owner, owner);
  await expect(setParentRights(adult, adult, false)).rejects.toMatchObject({ code: 'last_parent' });
});
