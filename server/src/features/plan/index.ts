import { planEndpoints } from '@kaurimi/core/api/plan';

import { defineRawRoute } from '../../http/route';
import { serializeFamily } from '../family/serializeFamily';
import type { Feature } from '../types';
import { setPlanCommand } from './setPlanCommand';
import { checkSubscriptionsJob, confirmPlan } from './subscriptions';

export const planFeature: Feature = {
  routes: [
    defineRawRoute(planEndpoints.set, async (context, { body }, { runtime }) =>
      serializeFamily(await confirmPlan(context, runtime, body.plan)),
    ),
  ],
  jobs: [checkSubscriptionsJob],
  adminCommands: [setPlanCommand],
};
