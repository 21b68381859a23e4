import { randomUUID } from 'node:crypto';

import { billEndpoints } from '@kaurimi/core/api/bills';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, TODAY } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend, bills;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.child.spendable = 100;
  bills = [buildBill()];
  backend.handle(billEndpoints.list, () => buildPage(bills));
  backend.handle(billEndpoints.create, () => buildBill());
  backend.handle(billEndpoints.pay, () => bills[0]);
});

/** A weekly bill of 20 coins whose only payer is the child. */
function buildBill(fields = {}, shareFields = {}) {
  const share = { memberId: backend.child.id, weight: 1, amount: 20, paid: false, owedCoins: 20 };
  return {
    id: randomUUID(),
    familyId: backend.state.family.id,
    kind: 'rent',
    title: 'Room rent',
    total: 20,
    recurrence: 'weekly',
    startDate: '2027-02-22',
    nextPeriodStart: '2027-03-08',
    collectedCoins: 0,
    shares: [{ ...share, unpaidPeriodStart: TODAY, ...shareFields }],
    ...fields,
  };
}

function openBills() {
  return renderApp(backend, backend.child, { path: 'bills' });
}

function openBillForm() {
  return renderApp(backend, backend.parent, { path: 'bill-form' });
}

async function fillWeightedBill() {
  await openBillForm();
  await fillField('Total in coins', '90');
  await pressControl('Ada', 'checkbox');
  await pressControl('Mia', 'checkbox');
  await pressControl('Custom shares', 'radio');
  await fillField('Parts for Ada', '70');
  await fillField('Parts for Mia', '30');
}

test('the amount owed sums every unpaid period of every bill', async () => {
  bills.push(buildBill({ title: 'Phone' }, { owedCoins: 40 }));
  await openBills();
  expect(within(await screen.findByLabelText('You owe')).getByLabelText('60 coins')).toBeOnTheScreen();
});

test('a holiday fund shows its collected coins', async () => {
  bills = [buildBill({ kind: 'holiday_fund', collectedCoins: 140 })];
  await openBills();
  expect(within(await screen.findByLabelText('In the pot')).getByLabelText('140 coins')).toBeOnTheScreen();
});

test('a share above the balance cannot be paid', async () => {
  backend.child.spendable = 19;
  await openBills();
  expect(await screen.findByText('1 more coin to go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 20 coins: Room rent' })).toBeDisabled();
});

test('a refetch while the sheet is open does not change the period that is paid', async () => {
  bills = [buildBill({}, { owedCoins: 40, unpaidPeriodStart: '2027-02-22' })];
  await openBills();
  await pressControl('Pay 20 coins: Room rent');
  Object.assign(bills[0].shares[0], { owedCoins: 20, unpaidPeriodStart: TODAY });
  act(() => backend.sendLiveUpdate());
  await screen.findByText('Owes 20', { includeHiddenElements: true });
  await pressControl('Pay');
  await waitFor(() =>
    expect(backend.listCalls(billEndpoints.pay)).toMatchObject([{ body: { periodStart: '2027-02-22' } }]),
  );
});

test('a payment made offline replaces the Pay button with pending sync', async () => {
  await openBills();
  await pressControl('Pay 20 coins: Room rent');
  backend.isReachable = false;
  await pressControl('Pay');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay 20 coins: Room rent' })).toBeNull();
});

test('the default title follows the kind', async () => {
  await openBillForm();
  await pressControl('Holiday fund', 'radio');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Holiday fund');
});

test('a typed title is kept when the kind changes', async () => {
  await openBillForm();
  await fillField('Title', 'Seaside');
  await pressControl('Holiday fund', 'radio');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seaside');
});

test('saving without a payer asks for one', async () => {
  await openBillForm();
  await fillField('Total in coins', '90');
  await pressControl('Save');
  expect(await screen.findByText('Choose at least 1.')).toBeOnTheScreen();
});

test('the footer asks for a payer until one is chosen', async () => {
  await openBillForm();
  await pressControl('Save');
  await screen.findByText('Choose who pays this bill.');
  await pressControl('Mia', 'checkbox');
  await waitFor(() => expect(screen.queryByText('Choose who pays this bill.')).toBeNull());
});

test('weights of 70 and 30 preview 90 coins as 63 and 27', async () => {
  await fillWeightedBill();
  expect(screen.getByLabelText('63 coins')).toBeOnTheScreen();
  expect(screen.getByLabelText('27 coins')).toBeOnTheScreen();
});

test('switching back to equal shares discards the weights', async () => {
  await fillWeightedBill();
  await pressControl('Equal shares', 'radio');
  await pressControl('Save');
  await waitFor(() =>
    expect(backend.listCalls(billEndpoints.create)).toMatchObject([
      { body: { payers: [{ weight: 1 }, { weight: 1 }] } },
    ]),
  );
});

test('the form of a partly paid one-time bill has no total field', async () => {
  bills = [buildBill({ recurrence: 'none', collectedCoins: 10 })];
  await renderApp(backend, backend.parent, { path: `bill-form?billId=${bills[0].id}` });
  await screen.findByText(/Someone has already paid/);
  expect(screen.queryByLabelText('Total in coins')).toBeNull();
});

test("the default title is in the member's language, not the device's", async () => {
  backend.parent.language = 'fr';
  await openBillForm();
  expect(await screen.findByLabelText('Titre')).toHaveDisplayValue('Loyer');
});
