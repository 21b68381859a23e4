import { cashoutEndpoints } from '@kaurimi/core/api/cashouts';
import { refusals } from '@kaurimi/core/api/refusals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildRequest } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.child.spendable = 100;
  backend.handle(cashoutEndpoints.create, ({ body }) => addPendingCashout({ id: body.requestId }));
});

function addPendingCashout(fields = {}) {
  const request = buildRequest({
    type: 'cashout',
    memberId: backend.child.id,
    moneyValue: '5.00',
    ...fields,
  });
  backend.state.requests.push(request);
  return request;
}

async function typeCoins(text, member = backend.child) {
  await renderApp(backend, member, { path: 'cashout' });
  await fillField('Coins to cash out', text);
}

test('the money value follows coins typed in Bengali digits', async () => {
  await typeCoins('৫০');
  expect(screen.getByText('$5.00')).toBeOnTheScreen();
});

test('a fractional amount shows its cause and keeps the text', async () => {
  await typeCoins('2.5');
  await pressControl('Ask to cash out');
  expect(await screen.findByText('Use a whole number, like 25.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coins to cash out')).toHaveDisplayValue('2.5');
});

test('a refused request can be corrected and sent again', async () => {
  backend.refuse(cashoutEndpoints.create, refusals.insufficientBalance, { required: 150, available: 100 });
  await typeCoins('150');
  await pressControl('Ask to cash out');
  await screen.findByText('Not enough coins: 150 needed, 100 available.');
  backend.handle(cashoutEndpoints.create, ({ body }) => addPendingCashout({ id: body.requestId }));
  await fillField('Coins to cash out', '50');
  await pressControl('Ask to cash out');
  await waitFor(() => expect(backend.state.requests).toHaveLength(1));
});

test('a double tap sends one request', async () => {
  await typeCoins('50');
  const button = screen.getByRole('button', { name: 'Ask to cash out' });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(screen.getByLabelText('Coins to cash out')).toHaveDisplayValue(''));
  expect(backend.listCalls(cashoutEndpoints.create)).toHaveLength(1);
});

test('a request made offline is marked pending sync, and the balance is unchanged', async () => {
  await typeCoins('50');
  backend.isReachable = false;
  await pressControl('Ask to cash out');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('To spend')).getByLabelText('100 coins')).toBeOnTheScreen();
});

test('a pending request shows its frozen value, not the value at the current rate', async () => {
  addPendingCashout({ coins: 50, moneyValue: '25.00' });
  await renderApp(backend, backend.child, { path: 'cashout' });
  expect(await screen.findByText('$25.00')).toBeOnTheScreen();
});

test('Cancel withdraws a pending request', async () => {
  const request = addPendingCashout();
  await renderApp(backend, backend.child, { path: 'cashout' });
  await pressControl('Cancel: $5.00');
  await waitFor(() => expect(request.status).toBe('cancelled'));
});

test('a parent with no coins files the request for their child', async () => {
  await typeCoins('50', backend.parent);
  await pressControl('Ask to cash out');
  await waitFor(() =>
    expect(backend.listCalls(cashoutEndpoints.create)).toMatchObject([
      { body: { memberId: backend.child.id } },
    ]),
  );
});
