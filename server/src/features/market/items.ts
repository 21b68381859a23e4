import {
  DEFAULT_MARKET_ICON,
  type MarketItemChanges,
  marketRefusals,
  MAX_MARKET_ITEM_COUNT,
  type NewMarketItem,
} from '@kaurimi/core/api/market';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { v7 as createId } from 'uuid';

import { requireFound } from '../../context/guards';
import type { FamilyContext, FamilyWriteContext } from '../../context/types';
import type { MarketItemRow } from './tables';

function selectFamilyItems({ db, family }: FamilyContext) {
  return db.selectFrom('marketItems').selectAll().where('familyId', '=', family.id);
}

export function listItems(context: FamilyContext): Promise<MarketItemRow[]> {
  return selectFamilyItems(context).orderBy('price').orderBy('sequence').execute();
}

export async function getItem(context: FamilyContext, itemId: string): Promise<MarketItemRow> {
  return requireFound(await selectFamilyItems(context).where('id', '=', itemId).executeTakeFirst());
}

export async function createItem(context: FamilyWriteContext, input: NewMarketItem): Promise<MarketItemRow> {
  if ((await listItems(context)).length >= MAX_MARKET_ITEM_COUNT) {
    throw new RefusalError(marketRefusals.tooManyItems, { limit: MAX_MARKET_ITEM_COUNT });
  }
  const { id = createId(), icon = DEFAULT_MARKET_ICON, stock = null, name, price } = input;
  const item = await context.db
    .insertInto('marketItems')
    .values({ id, familyId: context.family.id, name, icon, price, stock })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!item) throw new RefusalError(refusals.alreadyExists);
  return item;
}

export function updateItem(
  context: FamilyWriteContext,
  item: MarketItemRow,
  changes: MarketItemChanges,
): Promise<MarketItemRow> {
  const { name, icon, price, stock } = { ...item, ...changes };
  return context.db
    .updateTable('marketItems')
    .set({ name, icon, price, stock })
    .where('id', '=', item.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteItem(context: FamilyWriteContext, item: MarketItemRow): Promise<void> {
  await context.db.deleteFrom('marketItems').where('id', '=', item.id).execute();
}
