import { planSchema } from '@kaurimi/core/api/family';
import { idSchema } from '@kaurimi/core/api/fields';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { z } from 'zod';

import { runFamilyTransaction } from '../../context/transaction';
import { StartupError } from '../../startup';
import type { AdminCommand } from '../types';
import { applyPlan } from './applyPlan';
import { deleteSubscription } from './subscriptions';

const USAGE = 'set-plan <familyId> free|premium';
const argumentsSchema = z.tuple([idSchema, planSchema]);

export const setPlanCommand: AdminCommand = {
  name: 'set-plan',
  usage: USAGE,
  async run(runtime, commandArguments) {
    const parsedArguments = argumentsSchema.safeParse(commandArguments);
    if (!parsedArguments.success) {
      throw new StartupError(
        `Expected a family UUID and a plan, got "${commandArguments.join(' ')}".\nUsage: npm run admin -- ${USAGE}`,
      );
    }
    const [familyId, plan] = parsedArguments.data;
    try {
      return await runFamilyTransaction(runtime, familyId, async (context) => {
        // Without a subscription row, billing never lapses the plan.
        await deleteSubscription(context);
        await applyPlan(context, plan);
        return `Family "${context.family.name}" is on the ${plan} plan.`;
      });
    } catch (error) {
      const isUnknownFamily = error instanceof RefusalError && error.refusal === refusals.notFound;
      throw isUnknownFamily ? new StartupError(`No family has id ${familyId}.`) : error;
    }
  },
};
