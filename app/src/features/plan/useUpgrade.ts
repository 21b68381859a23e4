import type { Plan } from '@kaurimi/core/api/family';
import { planEndpoints } from '@kaurimi/core/api/plan';

import { useServerCall } from '@/lib/api/useServerCall';
import { requestPinUnlock } from '@/lib/session/pinPromptStore';
import { useFamily } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import type { BillingService } from '@/services/types';

type UpgradeMethod = 'purchase' | 'restore';
type UpgradeOutcome = 'upgraded' | 'cancelled' | 'nothingToRestore' | 'storeFailed';

async function requestStorePlan(
  billing: BillingService,
  method: UpgradeMethod,
  familyId: string,
): Promise<Plan> {
  if (method === 'restore') return billing.restore(familyId);
  // An earlier purchase may not have reached the server. It must not be charged a second time.
  if ((await billing.getPlan(familyId)) === 'premium') return 'premium';
  return billing.purchase('premium', familyId);
}

export function useUpgrade(billing: BillingService) {
  const family = useFamily();
  const callServer = useServerCall();
  return useGuardedMutation({
    async mutationFn(method: UpgradeMethod): Promise<UpgradeOutcome> {
      // Before the store charges anything, this proves that a parent is present and the server is reachable.
      await requestPinUnlock();
      const storePlan = await requestStorePlan(billing, method, family.id).catch(() => null);
      if (storePlan === null) return 'storeFailed';
      if (storePlan === 'free') return method === 'purchase' ? 'cancelled' : 'nothingToRestore';
      await callServer(planEndpoints.set, { body: { plan: 'premium' } });
      return 'upgraded';
    },
    isRepeatable: true,
  });
}
