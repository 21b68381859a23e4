import { type Plan, planSchema } from '@kaurimi/core/api/family';
import { createContext } from '@kaurimi/server/context/transaction';
import { checkSubscriptionsJob } from '@kaurimi/server/features/plan/subscriptions';
import type { Runtime } from '@kaurimi/server/runtime';
import type { BillingVerifier } from '@kaurimi/server/services/types';
import type { FastifyInstance } from 'fastify';

/** A store that keeps each family's plan in memory. */
export class BillingStandIn implements BillingVerifier {
  private readonly plansByFamilyId = new Map<string, Plan>();

  async getPlan(familyId: string): Promise<Plan> {
    return this.plansByFamilyId.get(familyId) ?? 'free';
  }

  setPlan(familyId: string, plan: Plan): void {
    this.plansByFamilyId.set(familyId, plan);
  }
}

/** Runs the server's hourly check at once, so that a developer does not wait for a lapse. */
async function checkSubscriptionNow(runtime: Runtime, familyId: string): Promise<void> {
  const context = createContext(runtime);
  await context.db
    .updateTable('subscriptions')
    .set({ nextCheckAt: context.nowIso })
    .where('familyId', '=', familyId)
    .execute();
  await checkSubscriptionsJob.run(context, runtime);
}

/** The store's side of the app's billing stand-in. */
export function registerBillingStandIn(
  server: FastifyInstance,
  runtime: Runtime,
  billing: BillingStandIn,
): void {
  server.get<{ Params: { familyId: string } }>('/dev/billing/:familyId', async ({ params }) => ({
    plan: await billing.getPlan(params.familyId),
  }));

  server.put<{ Params: { familyId: string }; Body: { plan: string } }>(
    '/dev/billing/:familyId',
    async ({ params: { familyId }, body }) => {
      const plan = planSchema.parse(body.plan);
      billing.setPlan(familyId, plan);
      if (plan === 'free') await checkSubscriptionNow(runtime, familyId);
      return { plan };
    },
  );
}
