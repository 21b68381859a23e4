import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { familySchema, planSchema } from './family';
import { defineRefusal } from './refusals';

export const planRefusals = {
  setByOperator: defineRefusal(403, 'plan_set_by_operator', 'plan.refusals.setByOperator'),
  notConfirmed: defineRefusal(409, 'plan_not_confirmed', 'plan.refusals.notConfirmed'),
  stillSubscribed: defineRefusal(409, 'plan_not_confirmed', 'plan.refusals.stillSubscribed'),
  billingUnavailable: defineRefusal(503, 'billing_unavailable', 'plan.refusals.billingUnavailable'),
};

export const planEndpoints = {
  set: defineEndpoint({
    method: 'PUT',
    path: '/family/plan',
    summary: "Change the family's plan, once the billing service confirms it",
    access: 'parentWithPin',
    body: z.object({ plan: planSchema }),
    response: familySchema,
  }),
};
