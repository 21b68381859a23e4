import { randomUUID } from 'node:crypto';

import { marketEndpoints, marketRefusals } from '@kaurimi/core/api/market';
import { refusals } from '@kaurimi/core/api/refusals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, buildRequest } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend, items;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.child.spendable = 100;
  items = [buildItem()];
  backend.handle(marketEndpoints.list, () => buildPage(items));
  backend.handle(marketEndpoints.create, ({ body }) => buildItem(body));
  backend.handle(marketEndpoints.update, ({ body }) => Object.assign(items[0], body));
  backend.handle(marketEndpoints.delete, () => void items.pop());
  backend.handle(marketEndpoints.buy, ({ viewer }) =>
    buildRequest({ type: 'purchase', memberId: viewer.id }),
  );
});

function buildItem(fields = {}) {
  const familyId = backend.state.family.id;
  return { id: randomUUID(), familyId, name: 'Ice cream', icon: 'iceCream', price: 30, stock: 2, ...fields };
}

function openMarket(member = backend.child) {
  return renderApp(backend, member, { path: 'market' });
}

test('an empty market tells a child to ask a parent', async () => {
  items = [];
  await openMarket();
  expect(await screen.findByText('Tell a parent what you’d like to see here.')).toBeOnTheScreen();
});

test('a failed load offers to try again', async () => {
  backend.refuse(marketEndpoints.list, refusals.internalError);
  await openMarket();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a sold-out item has no Buy button', async () => {
  items = [buildItem({ stock: 0 })];
  await openMarket();
  await screen.findByText('Sold out');
  expect(screen.queryByRole('button', { name: 'Buy: Ice cream' })).toBeNull();
});

test('an item that costs too much says how many coins are missing', async () => {
  items = [buildItem({ price: 112 })];
  await openMarket();
  expect(await screen.findByText('12 more coins to go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy: Ice cream' })).toBeDisabled();
});

test('a purchase sends the price that the buyer saw', async () => {
  await openMarket();
  await pressControl('Buy: Ice cream');
  fireEvent.press(await screen.findByLabelText('Buy'));
  await waitFor(() =>
    expect(backend.listCalls(marketEndpoints.buy)).toMatchObject([{ body: { maxPrice: 30 } }]),
  );
});

test('a double tap offline queues one purchase', async () => {
  await openMarket();
  await pressControl('Buy: Ice cream');
  backend.isReachable = false;
  const confirmButton = await screen.findByLabelText('Buy');
  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  expect(await screen.findByText('Pending sync: 1')).toBeOnTheScreen();
});

test('coins of a queued purchase cannot buy another item', async () => {
  items.push(buildItem({ name: 'Movie night', price: 80 }));
  await openMarket();
  await pressControl('Buy: Ice cream');
  backend.isReachable = false;
  fireEvent.press(await screen.findByLabelText('Buy'));
  expect(await screen.findByText('10 more coins to go')).toBeOnTheScreen();
});

test('a refused purchase shows its reason', async () => {
  backend.refuse(marketEndpoints.buy, marketRefusals.soldOut, { name: 'Ice cream' });
  await openMarket();
  await pressControl('Buy: Ice cream');
  fireEvent.press(await screen.findByLabelText('Buy'));
  expect(await screen.findByText('“Ice cream” is sold out.')).toBeOnTheScreen();
});

test('an item created offline is listed as pending sync', async () => {
  await openMarket(backend.parent);
  await pressControl('New item');
  await fillField('Name', 'Sticker');
  await fillField('Price in coins', '5');
  backend.isReachable = false;
  await pressControl('Save');
  expect(await screen.findByText('Sticker')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a price edit does not restore stock that was bought while the form was open', async () => {
  await openMarket(backend.parent);
  await pressControl('Edit: Ice cream');
  await fillField('Price in coins', '35');
  items[0].stock = 1;
  await pressControl('Save');
  await waitFor(() => expect(items).toMatchObject([{ price: 35, stock: 1 }]));
});

test('a confirmed deletion returns to the market without the item', async () => {
  await openMarket(backend.parent);
  await pressControl('Edit: Ice cream');
  await pressControl('Delete “Ice cream”');
  await pressControl('Delete');
  expect(await screen.findByText('Nothing for sale yet')).toBeOnTheScreen();
});

test('the item form is not available to a child', async () => {
  await renderApp(backend, backend.child, { path: 'market-item-form' });
  expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
});

test('the item form says so when its item was deleted', async () => {
  await renderApp(backend, backend.parent, { path: `market-item-form?itemId=${randomUUID()}` });
  expect(await screen.findByText('We couldn’t find that. It may have been removed.')).toBeOnTheScreen();
});
