import { cashoutEndpoints } from '@kaurimi/core/api/cashouts';

import type { HeldRequest } from '@/features/spending/types';
import { useLocale } from '@/lib/i18n/useLocale';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

export function useHeldCashouts(memberId: string): HeldRequest[] {
  const { t, formatMoney, formatCoinValue } = useLocale();
  const { family, pendingRequests } = useOverview();
  const requests = pendingRequests.filter(
    (request) => request.type === 'cashout' && request.memberId === memberId,
  );
  const drafts = useUnsyncedInputs(cashoutEndpoints.create, ({ body }) => body.memberId === memberId).flatMap(
    ({ body }) => (body.requestId ? [{ id: body.requestId, coins: body.coins, moneyValue: null }] : []),
  );

  // The rate is frozen when the request reaches the server, so a draft is valued at the current rate.
  return [...requests, ...excludeSyncedRecords(drafts, requests)].map(({ id, coins, moneyValue }) => ({
    id,
    title:
      moneyValue === null ? formatCoinValue(coins, family) : formatMoney(moneyValue, family.currencyCode),
    subtitle: t('common.coins', { count: coins }),
    icon: null,
    isUnsynced: moneyValue === null,
  }));
}
