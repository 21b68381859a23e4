import { DAY_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import { expect, test } from 'vitest';

import {
  createFamily,
  earnCoins,
  getViewer,
  submitCompletion,
  updateMember,
} from '../../test/support/families';
import { runJobsAt } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
const UNPAID_MEMBER = { spendable: 0, savings: 0, lifetimeEarned: 0 };

async function createApprovedCompletion(reward = 50) {
  const { parent, child } = await createFamily(server);
  const request = await earnCoins(parent, child, reward);
  return { parent, child, request, undoApproval: () => parent.post(`/requests/${request.id}/undo`) };
}

test('an undone request waits again', async () => {
  const { parent, request, undoApproval } = await createApprovedCompletion();
  await undoApproval();
  expect((await parent.get('/home')).overview).toMatchObject({
    pendingRequests: [{ id: request.id, status: 'pending', decidedBy: null, paidCoins: null }],
    tasks: [{ status: 'done' }],
  });
});

test('an undo appends a reversing row for each paid row', async () => {
  const { child, undoApproval } = await createApprovedCompletion();
  await undoApproval();
  expect((await child.get('/transactions')).items).toMatchObject([
    { bucket: 'savings', coins: -10, isReversal: true },
    { bucket: 'spendable', coins: -40, isReversal: true },
    { bucket: 'savings', coins: 10 },
    { bucket: 'spendable', coins: 40 },
  ]);
});

test('earned coins, rank and streak follow an undo', async () => {
  const { child, undoApproval } = await createApprovedCompletion(100);
  expect(await getViewer(child)).toMatchObject({ rank: 2, streakDays: 1 });
  await undoApproval();
  expect(await getViewer(child)).toMatchObject({ ...UNPAID_MEMBER, rank: 1, streakDays: 0 });
});

test('an undo takes back the paid split after the save percentage changed', async () => {
  const { parent, child, undoApproval } = await createApprovedCompletion();
  await updateMember(parent, child, { savePercent: 90, savingsLocked: true });
  await undoApproval();
  expect(await getViewer(child)).toMatchObject(UNPAID_MEMBER);
});

test('an undo takes back a changed amount', async () => {
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child);
  await parent.post(`/requests/${request.id}/approve`, { coins: 75 });
  expect(await parent.post(`/requests/${request.id}/undo`)).toMatchObject({ coins: 50 });
  expect(await getViewer(child)).toMatchObject(UNPAID_MEMBER);
});

test('an automatic approval can be undone', async () => {
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child, { autoApprove: true });
  await parent.post(`/requests/${request.id}/undo`);
  expect(await getViewer(child)).toMatchObject(UNPAID_MEMBER);
});

test('a completion that is undone and approved again three times ends up paid once', async () => {
  const { parent, child, request, undoApproval } = await createApprovedCompletion();
  for (let index = 0; index < 3; index += 1) {
    await undoApproval();
    await parent.post(`/requests/${request.id}/approve`);
  }
  expect(await getViewer(child)).toMatchObject({ spendable: 40, savings: 10, lifetimeEarned: 50 });
});

test('the receipt shows only the latest approval', async () => {
  const { parent, child, request, undoApproval } = await createApprovedCompletion();
  await undoApproval();
  await parent.post(`/requests/${request.id}/approve`, { coins: 10 });
  const { transactions } = await child.get(`/requests/${request.id}/receipt`);
  expect(transactions).toMatchObject([{ coins: 8 }, { coins: 2 }]);
});

test.each([
  ['are held for a cash-out', '/cashouts'],
  ['were moved to savings', '/savings/deposit'],
  ['were moved out of savings', '/savings/withdraw'],
])('an undo is refused, and changes nothing, when coins %s', async (_name, path) => {
  const { child, request, undoApproval } = await createApprovedCompletion();
  await child.post(path, { coins: 1 });
  const expectedMember = await getViewer(child);
  await expect(undoApproval()).rejects.toMatchObject({
    code: 'insufficient_balance',
    message: expect.stringContaining('Mia has already spent or moved'),
  });
  expect(await getViewer(child)).toEqual(expectedMember);
  expect((await child.get(`/requests/${request.id}/receipt`)).request.status).toBe('approved');
});

test('an approval can be undone 1 minute before 24 hours have passed', async () => {
  const { undoApproval } = await createApprovedCompletion();
  server.clock.advanceBy(DAY_MS - MINUTE_MS);
  expect(await undoApproval()).toMatchObject({ status: 'pending' });
});

test('an approval cannot be undone after 24 hours', async () => {
  const { undoApproval } = await createApprovedCompletion();
  server.clock.advanceBy(DAY_MS);
  await expect(undoApproval()).rejects.toMatchObject({ code: 'undo_expired' });
});

test('an approved proposal cannot be undone', async () => {
  const { parent, child } = await createFamily(server);
  const proposal = await child.post('/proposals', { title: 'Wash car', reward: 30 });
  await parent.post(`/requests/${proposal.id}/approve`);
  await expect(parent.post(`/requests/${proposal.id}/undo`)).rejects.toMatchObject({ code: 'not_undoable' });
});

test('the undoable list has the approvals of the last 24 hours, newest first', async () => {
  const { parent, child } = await createApprovedCompletion(1);
  server.clock.advanceBy(DAY_MS - MINUTE_MS);
  await earnCoins(parent, child, 2);
  server.clock.advanceBy(2 * MINUTE_MS);
  await earnCoins(parent, child, 3);
  expect((await parent.get('/rewards/undoable')).items).toMatchObject([{ paidCoins: 3 }, { paidCoins: 2 }]);
});

test('interest that was paid on an undone reward stays', async () => {
  const { parent, child } = await createFamily(server);
  await updateMember(parent, child, { interestRatePct: 10, interestPeriod: 'weekly' });
  server.clock.setTime('2027-03-07T20:00:00Z');
  const request = await earnCoins(parent, child, 500);
  await runJobsAt(server, '2027-03-08T00:01:00Z');
  await parent.post(`/requests/${request.id}/undo`);
  expect(await getViewer(child)).toMatchObject({ ...UNPAID_MEMBER, savings: 10 });
});
