import { marketEndpoints, type MarketItem } from '@kaurimi/core/api/market';

import type { HeldRequest } from '@/features/spending/types';
import { useLocale } from '@/lib/i18n/useLocale';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

/** Lists the viewer's own purchases. `items` supplies the name, picture and price of those not yet synced. */
export function useHeldPurchases(items: MarketItem[] = []): HeldRequest[] {
  const { t } = useLocale();
  const { viewer, pendingRequests } = useOverview();
  const requests = pendingRequests
    .filter(({ refType, memberId }) => refType === 'marketItem' && memberId === viewer.id)
    .map((request) => ({ ...request, isUnsynced: false }));
  const drafts = useUnsyncedInputs(marketEndpoints.buy).flatMap(({ params, body }) => {
    const item = items.find(({ id }) => id === params.id);
    if (!item || !body.requestId) return [];
    return [{ id: body.requestId, title: item.name, icon: item.icon, coins: item.price, isUnsynced: true }];
  });
  return [...requests, ...excludeSyncedRecords(drafts, requests)].map((purchase) => ({
    ...purchase,
    subtitle: t('common.coins', { count: purchase.coins }),
  }));
}
