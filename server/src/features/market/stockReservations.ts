import type { FamilyWriteContext } from '../../context/types';
import type { MarketItemRow } from './tables';

/** An unlimited stock is null, and stays null. */
async function changeStock({ db }: FamilyWriteContext, itemId: string, unitCount: number): Promise<void> {
  await db
    .updateTable('marketItems')
    .set((expression) => ({ stock: expression('stock', '+', unitCount) }))
    .where('id', '=', itemId)
    .execute();
}

export async function reserveStock(
  context: FamilyWriteContext,
  item: MarketItemRow,
  requestId: string,
): Promise<void> {
  if (item.stock === null) return;
  await changeStock(context, item.id, -1);
  await context.db.insertInto('stockReservations').values({ requestId, itemId: item.id }).execute();
}

/** Resolves to undefined when the item had unlimited stock at the purchase, or was deleted since. */
export function deleteReservation(
  { db }: FamilyWriteContext,
  requestId: string,
): Promise<{ itemId: string } | undefined> {
  return db
    .deleteFrom('stockReservations')
    .where('requestId', '=', requestId)
    .returning('itemId')
    .executeTakeFirst();
}

export async function releaseStock(context: FamilyWriteContext, requestId: string): Promise<void> {
  const reservation = await deleteReservation(context, requestId);
  if (reservation) await changeStock(context, reservation.itemId, 1);
}
