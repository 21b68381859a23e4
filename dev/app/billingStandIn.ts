import type { Plan } from '@kaurimi/core/api/family';
import { MINUTE_MS } from '@kaurimi/core/rules/duration';

import type { BillingService } from '@/services/types';

import { devHttp } from './devApi';
import { requestPurchaseOutcome } from './StoreDialog';

async function getPlan(familyId: string): Promise<Plan> {
  return (await devHttp.get<{ plan: Plan }>(`/billing/${familyId}`)).data.plan;
}

async function setPlan(familyId: string, plan: Plan): Promise<void> {
  await devHttp.put(`/billing/${familyId}`, { plan });
}

/** Talks to the dev server's in-memory store. The developer picks each purchase's outcome in a dialog. */
export const billingStandIn: BillingService = {
  getPlan,
  restore: getPlan,
  async purchase(plan, familyId) {
    const outcome = await requestPurchaseOutcome();
    if (outcome === 'failed') throw new Error('The stand-in store declined the payment');
    if (outcome !== 'cancelled') await setPlan(familyId, plan);
    if (outcome === 'interrupted') throw new Error('The stand-in store took the payment and sent no reply');
    if (outcome === 'lapsed') setTimeout(() => void setPlan(familyId, 'free'), MINUTE_MS);
    return getPlan(familyId);
  },
};
