import type { Plan } from '@kaurimi/core/api/family';
import { planRefusals } from '@kaurimi/core/api/plan';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { addMilliseconds, HOUR_MS } from '@kaurimi/core/rules/duration';
import pMap from 'p-map';

import { runFamilyTransaction } from '../../context/transaction';
import type { BaseContext, FamilyContext, FamilyWriteContext } from '../../context/types';
import type { FamilyRow } from '../../db/tables';
import type { Job } from '../../jobs/job';
import type { Runtime } from '../../runtime';
import { applyPlan } from './applyPlan';
import type { SubscriptionTable } from './tables';

const CHECK_INTERVAL_MS = HOUR_MS;
const MAX_CHECKS_PER_RUN = 1_000;
const CHECK_CONCURRENCY = 4;

function getNextCheckAt(context: BaseContext): string {
  return addMilliseconds(context.now, CHECK_INTERVAL_MS).toISOString();
}

/** Returns false when the family had no subscription. */
export async function deleteSubscription(context: FamilyWriteContext): Promise<boolean> {
  const { numDeletedRows } = await context.db
    .deleteFrom('subscriptions')
    .where('familyId', '=', context.family.id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

async function applyBillingPlan(context: FamilyWriteContext, plan: Plan): Promise<void> {
  const hadSubscription = await deleteSubscription(context);
  const isSetByOperator = context.family.plan === 'premium' && !hadSubscription;
  if (isSetByOperator && plan === 'free') throw new RefusalError(planRefusals.setByOperator);
  if (isSetByOperator) return;
  if (plan === 'premium') {
    await context.db
      .insertInto('subscriptions')
      .values({ familyId: context.family.id, nextCheckAt: getNextCheckAt(context) })
      .execute();
  }
  await applyPlan(context, plan);
}

/** Asks billing before taking the family lock, so that a slow billing service blocks no other write. */
export async function confirmPlan(context: FamilyContext, runtime: Runtime, plan: Plan): Promise<FamilyRow> {
  const { billing } = context.services;
  const familyId = context.family.id;
  if (!billing) throw new RefusalError(planRefusals.setByOperator);
  const billedPlan = await billing.getPlan(familyId).catch((error) => {
    context.log.warn({ err: error, familyId }, 'billing.getPlan failed');
    throw new RefusalError(planRefusals.billingUnavailable);
  });
  if (billedPlan !== plan) {
    throw new RefusalError(plan === 'premium' ? planRefusals.notConfirmed : planRefusals.stillSubscribed);
  }
  return runFamilyTransaction(runtime, familyId, async (lockedContext) => {
    await applyBillingPlan(lockedContext, plan);
    return lockedContext.family;
  });
}

/** Moves `nextCheckAt` forward in the same statement, so that only one process asks about each family. */
function claimDueSubscriptions(context: BaseContext): Promise<SubscriptionTable[]> {
  const dueFamilyIds = context.db
    .selectFrom('subscriptions')
    .innerJoin('families', 'families.id', 'subscriptions.familyId')
    .select('familyId')
    .where('nextCheckAt', '<=', context.nowIso)
    .where('deletedAt', 'is', null)
    .orderBy('nextCheckAt')
    .limit(MAX_CHECKS_PER_RUN)
    .forUpdate('subscriptions')
    .skipLocked();
  return context.db
    .updateTable('subscriptions')
    .set({ nextCheckAt: getNextCheckAt(context) })
    .where('familyId', 'in', dueFamilyIds)
    .returningAll()
    .execute();
}

async function lapseSubscription(context: FamilyWriteContext, claimed: SubscriptionTable): Promise<void> {
  // A purchase or an operator's change since the claim replaced the row, and then billing's answer is stale.
  const { numDeletedRows } = await context.db
    .deleteFrom('subscriptions')
    .where('familyId', '=', claimed.familyId)
    .where('nextCheckAt', '=', claimed.nextCheckAt)
    .executeTakeFirst();
  if (numDeletedRows > 0) await applyPlan(context, 'free');
}

/** When billing fails, the family keeps Premium until the next check. */
export const checkSubscriptionsJob: Job = {
  name: 'check-subscriptions',
  async run(context, runtime) {
    const { billing } = context.services;
    if (!billing) return;
    await pMap(
      await claimDueSubscriptions(context),
      async (subscription) => {
        if ((await billing.getPlan(subscription.familyId)) === 'premium') return;
        await runFamilyTransaction(runtime, subscription.familyId, (lockedContext) =>
          lapseSubscription(lockedContext, subscription),
        );
      },
      { concurrency: CHECK_CONCURRENCY, stopOnError: false },
    );
  },
};
