import { billEndpoints } from '@kaurimi/core/api/bills';
import { cashoutEndpoints } from '@kaurimi/core/api/cashouts';
import { marketEndpoints } from '@kaurimi/core/api/market';
import { transferEndpoints } from '@kaurimi/core/api/transfers';

import type { QueuedAction } from '@/lib/queue/actionQueue';
import { getUnsyncedInput, useQueuedActions } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';

function getDebitedCoins(action: QueuedAction, viewerId: string): number {
  const cashout = getUnsyncedInput(action, cashoutEndpoints.create)?.body;
  if (cashout) return cashout.memberId === viewerId ? cashout.coins : 0;
  return (
    getUnsyncedInput(action, marketEndpoints.buy)?.body.maxPrice ??
    getUnsyncedInput(action, billEndpoints.pay)?.body.coins ??
    getUnsyncedInput(action, transferEndpoints.create)?.body.coins ??
    0
  );
}

/** The viewer's spendable coins, less the cash-outs, purchases, payments and transfers not yet sent. */
export function useAvailableCoins(): number {
  const viewer = useViewer();
  const queuedCoins = useQueuedActions((actions) =>
    actions
      .filter(({ status }) => status === 'pending')
      .reduce((sum, action) => sum + getDebitedCoins(action, viewer.id), 0),
  );
  return Math.max(0, viewer.spendable - queuedCoins);
}
