import { memberEndpoints } from '@kaurimi/core/api/members';
import { transferEndpoints, transferRefusals } from '@kaurimi/core/api/transfers';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildMember } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.child.spendable = 100;
  backend.state.members.push(buildMember({ name: 'Leo' }));
  backend.handle(transferEndpoints.create, ({ viewer }) => viewer);
  backend.handle(transferEndpoints.getDailySpending, () => ({ spentCoins: 30 }));
  backend.handle(memberEndpoints.update, ({ body }) => Object.assign(backend.child, body));
});

function openSendCoins(member = backend.child) {
  return renderApp(backend, member, { path: 'send-coins' });
}

async function fillTransfer() {
  await openSendCoins();
  await pressControl('Leo', 'radio');
  await fillField('Coins to send', '25');
}

test('what is left of the daily limit is shown before sending', async () => {
  backend.child.dailySpendLimit = 50;
  await openSendCoins();
  expect(within(await screen.findByLabelText('Left today')).getByLabelText('20 coins')).toBeOnTheScreen();
});

test('sending without a recipient asks for one', async () => {
  await openSendCoins();
  await fillField('Coins to send', '25');
  await pressControl('Send');
  expect(await screen.findByText('Choose who gets the coins.')).toBeOnTheScreen();
});

test('a double tap sends one transfer', async () => {
  await fillTransfer();
  const button = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Leo got your 25 coins.');
  expect(backend.listCalls(transferEndpoints.create)).toHaveLength(1);
});

test('a second transfer can follow the first', async () => {
  await fillTransfer();
  await pressControl('Send');
  await screen.findByText('Leo got your 25 coins.');
  await pressControl('Ada', 'radio');
  await fillField('Coins to send', '5');
  await pressControl('Send');
  expect(await screen.findByText('Ada got your 5 coins.')).toBeOnTheScreen();
});

test('a refusal says how much is left and keeps the amount', async () => {
  backend.refuse(transferEndpoints.create, transferRefusals.overDailyLimit, { count: 20 });
  await fillTransfer();
  await pressControl('Send');
  expect(await screen.findByText(/You have 20 coins left to spend today/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Coins to send')).toHaveDisplayValue('25');
});

test('a transfer made offline is shown as pending sync, not as received', async () => {
  await fillTransfer();
  backend.isReachable = false;
  await pressControl('Send');
  await waitFor(() => expect(screen.getByLabelText('Coins to send')).toHaveDisplayValue(''));
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.queryByText('Leo got your 25 coins.')).toBeNull();
});

test('the only member of a family is asked to add another', async () => {
  backend.state.members = [backend.parent];
  await openSendCoins(backend.parent);
  expect(await screen.findByText('Nobody to send to yet')).toBeOnTheScreen();
});

test('an empty limit is saved as null, and 0 as 0', async () => {
  backend.child.dailySpendLimit = 50;
  await renderApp(backend, backend.parent, { path: `spending-limits?memberId=${backend.child.id}` });
  await fillField('Coins a day', '');
  await fillField('Coins a transfer', '0');
  await pressControl('Save');
  await waitFor(() => expect(backend.child).toMatchObject({ dailySpendLimit: null, transferCap: 0 }));
});

test('the limits form is not available to a child', async () => {
  await renderApp(backend, backend.child, { path: `spending-limits?memberId=${backend.child.id}` });
  expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
});
