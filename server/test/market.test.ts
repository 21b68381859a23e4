import { MAX_MARKET_ITEM_COUNT } from '@kaurimi/core/api/market';
import { beforeEach, describe, expect, test } from 'vitest';

import { createFamily, earnCoins, getViewer } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';
import {
  buyMarketItem,
  createFundedFamily,
  createMarketItem,
  listLedgerRows,
} from '../../test/support/spending';

const server = setUpTestServer();
let family, parent, child, item;
beforeEach(async () => {
  ({ family, parent, child } = await createFundedFamily(server, { childNames: ['Mia'] }));
  item = await createMarketItem(parent, { price: 30, stock: 2 });
});

function updateItem(changes) {
  return parent.patch(`/market/items/${item.id}`, changes);
}

async function getStock() {
  return (await child.get('/market/items')).items.find(({ id }) => id === item.id).stock;
}

describe('items', () => {
  test('are listed cheapest first', async () => {
    await parent.post('/market/items', { name: 'Sticker', price: 5 });
    expect((await child.get('/market/items')).items).toMatchObject([
      { name: 'Sticker', price: 5, stock: null },
      { name: 'Ice cream', price: 30, stock: 2 },
    ]);
  });

  test('an empty update changes nothing', async () => {
    expect(await updateItem({})).toEqual(item);
  });

  test('a child cannot change a price', async () => {
    const call = child.patch(`/market/items/${item.id}`, { price: 1 });
    await expect(call).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("another family's item is not found", async () => {
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    await expect(buyMarketItem(otherParent, item)).rejects.toMatchObject({ code: 'not_found' });
    await expect(otherParent.delete(`/market/items/${item.id}`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('an id that is in use is refused', async () => {
    await expect(createMarketItem(parent, { id: item.id })).rejects.toMatchObject({ code: 'already_exists' });
  });

  test('a full market refuses another item', async () => {
    await server.query(
      `insert into market_items (id, family_id, name, icon, price)
       select gen_random_uuid(), $1, 'Sticker', 'gift', 1 from generate_series(2, $2::integer)`,
      [family.id, MAX_MARKET_ITEM_COUNT],
    );
    await expect(createMarketItem(parent)).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('buying', () => {
  test("adds a purchase to the parent's queue", async () => {
    await buyMarketItem(child, item);
    expect((await parent.get('/requests?status=pending')).items).toMatchObject([
      { type: 'purchase', refType: 'marketItem', refId: item.id, title: 'Ice cream', coins: 30 },
    ]);
  });

  test('holds the coins and one unit of stock, and writes no ledger row', async () => {
    await buyMarketItem(child, item);
    expect(await getViewer(child)).toMatchObject({ spendable: 70, held: 30 });
    expect(await getStock()).toBe(1);
    expect(await listLedgerRows(server, child, 'spend')).toEqual([]);
  });

  test('without enough coins is refused and takes no stock', async () => {
    await updateItem({ price: 101 });
    await expect(buyMarketItem(child, item)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await getStock()).toBe(2);
  });

  test('a sold-out item is refused', async () => {
    await updateItem({ stock: 0 });
    await expect(buyMarketItem(child, item)).rejects.toMatchObject({ code: 'out_of_stock' });
  });

  test('is refused when the price rose above maxPrice', async () => {
    await updateItem({ price: 31 });
    await expect(buyMarketItem(child, item, { maxPrice: 30 })).rejects.toMatchObject({
      code: 'price_changed',
    });
  });

  test('costs the lower price when it fell below maxPrice', async () => {
    await updateItem({ price: 20 });
    expect(await buyMarketItem(child, item, { maxPrice: 30 })).toMatchObject({ coins: 20 });
  });
});

describe('approval', () => {
  test('writes one spend row at the frozen price and name', async () => {
    const request = await buyMarketItem(child, item);
    await updateItem({ price: 90, name: 'Sundae' });
    await parent.post(`/requests/${request.id}/approve`);
    expect(await listLedgerRows(server, child, 'spend')).toMatchObject([{ coins: -30, note: 'Ice cream' }]);
    expect(await getViewer(child)).toMatchObject({ spendable: 70, held: 0 });
  });

  test('takes no second unit of stock', async () => {
    const request = await buyMarketItem(child, item);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getStock()).toBe(1);
  });

  test('works after the item was deleted', async () => {
    const request = await buyMarketItem(child, item);
    await parent.delete(`/market/items/${item.id}`);
    expect(await parent.post(`/requests/${request.id}/approve`)).toMatchObject({ status: 'approved' });
  });

  test('does not lower lifetimeEarned', async () => {
    await earnCoins(parent, child, 50);
    const request = await buyMarketItem(child, item);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getViewer(child)).toMatchObject({ lifetimeEarned: 50 });
  });
});

describe.each([
  ['rejection', (request) => parent.post(`/requests/${request.id}/reject`)],
  ['cancellation', (request) => child.post(`/requests/${request.id}/cancel`)],
])('%s', (_name, closeRequest) => {
  test('after a price change returns exactly the held coins and the stock', async () => {
    const request = await buyMarketItem(child, item);
    await updateItem({ price: 90 });
    await closeRequest(request);
    expect(await getViewer(child)).toMatchObject({ spendable: 100, held: 0 });
    expect(await getStock()).toBe(2);
  });

  test('after the item was deleted returns the held coins', async () => {
    const request = await buyMarketItem(child, item);
    await parent.delete(`/market/items/${item.id}`);
    await closeRequest(request);
    expect(await getViewer(child)).toMatchObject({ spendable: 100, held: 0 });
  });

  test('adds no stock when the purchase reserved none', async () => {
    await updateItem({ stock: null });
    const request = await buyMarketItem(child, item);
    await updateItem({ stock: 5 });
    await closeRequest(request);
    expect(await getStock()).toBe(5);
  });

  test('keeps a stock unlimited that became unlimited after the purchase', async () => {
    const request = await buyMarketItem(child, item);
    await updateItem({ stock: null });
    await closeRequest(request);
    expect(await getStock()).toBeNull();
  });
});

test('removing a member returns the stock that their pending purchase reserved', async () => {
  await buyMarketItem(child, item);
  await parent.delete(`/members/${child.id}`);
  expect((await parent.get('/market/items')).items).toMatchObject([{ stock: 2 }]);
});
