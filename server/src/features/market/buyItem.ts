import { marketRefusals, type PurchaseOptions } from '@kaurimi/core/api/market';
import { RefusalError } from '@kaurimi/core/api/refusals';

import type { MemberWriteContext } from '../../context/types';
import { holdCoins } from '../../ledger/holds';
import { insertRequest, notifyApprovers } from '../requests/insertRequest';
import type { RequestRow } from '../requests/tables';
import { assertPurchaseAllowed } from '../transfers/spendLimits';
import { reserveStock } from './stockReservations';
import type { MarketItemRow } from './tables';

export async function buyItem(
  context: MemberWriteContext,
  item: MarketItemRow,
  { maxPrice = item.price, requestId }: PurchaseOptions,
): Promise<RequestRow> {
  const buyer = context.viewer;
  if (item.stock === 0) throw new RefusalError(marketRefusals.soldOut, { name: item.name });
  if (item.price > maxPrice) {
    throw new RefusalError(marketRefusals.priceIncreased, { name: item.name, count: item.price });
  }
  await assertPurchaseAllowed(context, buyer, item.price);

  holdCoins(context, buyer, item.price);
  const request = await insertRequest(context, {
    id: requestId,
    type: 'purchase',
    memberId: buyer.id,
    refType: 'marketItem',
    refId: item.id,
    coins: item.price,
    title: item.name,
    icon: item.icon,
    createdBy: buyer.id,
  });
  await reserveStock(context, item, request.id);
  notifyApprovers(context, request);
  return request;
}
