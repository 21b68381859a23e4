import { allowanceEndpoints } from '@kaurimi/core/api/allowances';
import { screen } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, TODAY } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
let allowances;

function storeAllowance(fields = {}) {
  const allowance = {
    id: 'allowance-id',
    memberId: backend.child.id,
    amount: 20,
    period: 'weekly',
    startDate: TODAY,
    paused: false,
    nextPaymentDate: '2027-03-08',
    nextRunAt: '2027-03-08T00:00:00.000Z',
    paidThroughDate: '2027-03-07',
    ...fields,
  };
  allowances = [allowance];
  return allowance;
}

async function openForm() {
  await renderApp(backend, backend.parent, { path: 'allowances' });
  await pressControl(/^Mia, /);
}

beforeEach(() => {
  backend = createMemoryBackend();
  allowances = [];
  backend.handle(allowanceEndpoints.list, () => buildPage(allowances));
  backend.handle(allowanceEndpoints.save, ({ body }) => storeAllowance(body));
});

test('a new allowance needs only an amount', async () => {
  await openForm();
  await fillField('Coins each time', '35');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Mia, 35 coins a week, Next: March 8' })).toBeVisible();
});

test('the preview gives the money value and the split', async () => {
  await openForm();
  await fillField('Coins each time', '20');
  expect(
    await screen.findByText(/\$2\.00\. Of its coins, 16 can be spent and 4 will be saved/),
  ).toBeVisible();
});

test('the preview of an edit skips the paid week', async () => {
  storeAllowance();
  await openForm();
  await pressControl('Daily', 'radio');
  expect(await screen.findByText('Next payment: March 8, 2027')).toBeVisible();
});

test('a paused allowance is marked in the list', async () => {
  storeAllowance();
  await openForm();
  await pressControl('Pause', 'switch');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Mia, 20 coins a week, Paused' })).toBeVisible();
});

test('saving offline says that it needs the server', async () => {
  await openForm();
  await fillField('Coins each time', '20');
  backend.isReachable = false;
  await pressControl('Save');
  expect(await screen.findByText(/^This needs the server/)).toBeVisible();
});

test('a family of one is prompted to add a member', async () => {
  backend.state.members = [backend.parent];
  await renderApp(backend, backend.parent, { path: 'allowances' });
  expect(await screen.findByText('Add a member, then set their allowance here.')).toBeVisible();
});

test('a child cannot open the list', async () => {
  await renderApp(backend, backend.child, { path: 'allowances' });
  expect(await screen.findByText('Only a parent can do this.')).toBeVisible();
});
