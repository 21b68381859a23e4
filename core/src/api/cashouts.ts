import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { coinsSchema, idSchema } from './fields';
import { defineRefusal } from './refusals';
import { approvalRequestSchema } from './requests';

export const cashoutRefusals = {
  otherAdult: defineRefusal(403, 'forbidden', 'cashouts.refusals.otherAdult'),
};

export const cashoutEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/cashouts',
    summary: 'Request a cash-out: hold the coins and freeze the rate. A parent may name a child as memberId',
    access: 'member',
    body: z.object({
      coins: coinsSchema,
      memberId: idSchema.optional(),
      /** Client-generated, so that a request queued offline can be cancelled before it syncs. */
      requestId: idSchema.optional(),
    }),
    response: approvalRequestSchema,
  }),
};
