import { refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints, requestRefusals } from '@kaurimi/core/api/requests';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildMember, buildPage, buildRequest } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

const YESTERDAY = '2027-02-28';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

function addRequest(fields = {}) {
  const request = buildRequest({ memberId: backend.child.id, ...fields });
  backend.state.requests.push(request);
  return request;
}

async function renderHome() {
  await renderApp(backend, backend.parent);
  await screen.findByText('Balances');
}

/** A role query would also match the row's button, whose visible text is the same. */
function pressSheetButton(label) {
  return userEvent.press(screen.getByLabelText(label));
}

function waitForSingleCall(endpoint, body) {
  return waitFor(() => expect(backend.listCalls(endpoint).map((call) => call.body)).toEqual([body]));
}

test('a new family is prompted to add a member and a task', async () => {
  backend.state.members = [backend.parent];
  await renderHome();
  expect(screen.getByRole('button', { name: 'Add a member' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your first task' })).toBeOnTheScreen();
});

test('the queue is grouped by member and then by day, oldest first', async () => {
  const sibling = buildMember({ name: 'Leo' });
  backend.state.members.push(sibling);
  addRequest({ memberId: sibling.id });
  addRequest();
  addRequest({ workDate: YESTERDAY });
  await renderHome();
  const headings = screen.getAllByRole('heading', { name: /^(Mia|Leo|Today|Yesterday)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Mia', 'Yesterday', 'Today', 'Leo', 'Today']);
});

test.each([
  ['Feed the cat, 50 coins, 40 to spend, 10 saved, Sent in later', { isBackdated: true }],
  ['Cash-out, 50 coins, You hand over $2.50', { type: 'cashout', title: '', moneyValue: '2.50' }],
  ['Gift from Grandma, 50 coins, “Enjoy”', { type: 'gift', senderName: 'Grandma', message: 'Enjoy' }],
  ['Kite, 50 coins, Purchase from the market', { type: 'purchase', refType: 'marketItem', title: 'Kite' }],
])('a row reads: %s', async (name, fields) => {
  addRequest(fields);
  await renderHome();
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test("a parent's own request waits for the other parent", async () => {
  backend.state.members.push(buildMember({ name: 'Ben', role: 'parent' }));
  addRequest({ memberId: backend.parent.id });
  await renderHome();
  expect(screen.getByText('Waiting for another parent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
});

test.each([
  ['approval', 1],
  ['work', 0],
])('a streak counted by %s days shows %i reminder to approve today', async (streakBasis, expectedCount) => {
  backend.state.family.streakBasis = streakBasis;
  Object.assign(backend.child, { streakDays: 4, lastCompletionDate: YESTERDAY });
  addRequest();
  await renderHome();
  expect(screen.queryAllByText('Approve a task today to keep it.')).toHaveLength(expectedCount);
});

test('the amount owed covers spendable, held, saved and goal coins', async () => {
  Object.assign(backend.child, { spendable: 1, held: 20, savings: 300, goalBalance: 4000 });
  await renderHome();
  expect(screen.getByText('$432.10')).toBeOnTheScreen();
});

test('with a slow server, a row shows as approved at once and the balance waits for the reply', async () => {
  addRequest();
  await renderHome();
  const releaseReplies = backend.holdReplies();
  await pressControl('Approve: Feed the cat, Mia');
  expect(screen.getByText('Approved')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mia, To spend: 0, Savings: 0')).toBeOnTheScreen();
  await act(async () => releaseReplies());
  expect(await screen.findByLabelText('Mia, To spend: 40, Savings: 10')).toBeOnTheScreen();
});

test('an approval that another parent beat says who decided, and leaves no approved row', async () => {
  const request = addRequest();
  await renderHome();
  request.status = 'rejected';
  backend.refuse(requestEndpoints.approve, refusals.alreadyDecided, { name: 'Ben', context: 'rejected' });
  await pressControl('Approve: Feed the cat, Mia');
  expect(await screen.findByText('Ben already rejected this.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Feed the cat')).not.toBeOnTheScreen());
});

test('with an unreachable server, Approve all queues one approval for each remaining row', async () => {
  for (const title of ['Bed', 'Cat', 'Dishes']) addRequest({ title });
  await renderHome();
  backend.isReachable = false;
  await pressControl('Approve: Bed, Mia');
  await screen.findByText('Pending sync: 1');
  await pressControl('Approve all');
  await pressControl('Approve 2');
  expect(await screen.findByText('Pending sync: 3')).toBeOnTheScreen();
});

test('the approval sheet sends a changed amount and praise', async () => {
  addRequest();
  await renderHome();
  await pressControl(/^Feed the cat/);
  await fillField('Reward in coins', '৭০');
  await fillField('A word of praise (optional)', 'Well done');
  await pressSheetButton('Approve');
  await waitForSingleCall(requestEndpoints.approve, { coins: 70, note: 'Well done' });
});

test("a proposal's title and reward can be changed before it is approved", async () => {
  addRequest({ type: 'proposal', title: 'Wash car', coins: 30 });
  await renderHome();
  await pressControl(/^Wash car/);
  await fillField('Title', 'Wash and dry the car');
  await fillField('Reward in coins', '25');
  await pressSheetButton('Approve');
  await waitForSingleCall(requestEndpoints.approve, { title: 'Wash and dry the car', coins: 25 });
});

test('a rejection sends its reason', async () => {
  addRequest();
  await renderHome();
  await pressControl('Reject: Feed the cat, Mia');
  await fillField('Reason (optional)', 'The bowl is empty');
  await pressSheetButton('Reject');
  await waitForSingleCall(requestEndpoints.reject, { reason: 'The bowl is empty' });
});

test('a row that was just approved can be undone in place', async () => {
  const request = addRequest();
  backend.handle(requestEndpoints.undo, () => Object.assign(request, { status: 'pending' }));
  await renderHome();
  await pressControl('Approve: Feed the cat, Mia');
  await screen.findByLabelText('Mia, To spend: 40, Savings: 10');
  await pressControl('Undo: Feed the cat, Mia');
  await waitFor(() => expect(request.status).toBe('pending'));
  expect(await screen.findByLabelText('Approve: Feed the cat, Mia')).toBeOnTheScreen();
});

test('a refused undo shows its reason in the sheet', async () => {
  const request = addRequest({ status: 'approved', paidCoins: 50, savePercent: 20 });
  backend.handle(rewardEndpoints.listUndoable, () => buildPage([request]));
  backend.refuse(requestEndpoints.undo, requestRefusals.undoCoinsSpent, { name: 'Mia' });
  await renderApp(backend, backend.parent, { path: 'recent-approvals' });
  await pressControl('Undo: Feed the cat, Mia');
  await pressControl('Undo approval');
  expect(await screen.findByText(/Mia has already spent or moved/)).toBeOnTheScreen();
});
