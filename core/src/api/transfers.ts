import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { coinsSchema, idParamsSchema, idSchema, noteSchema } from './fields';
import { memberSchema } from './members';
import { defineRefusal } from './refusals';

const transferSchema = z.object({ recipientId: idSchema, coins: coinsSchema, note: noteSchema.optional() });
export type Transfer = z.infer<typeof transferSchema>;

export const transferRefusals = {
  selfTransfer: defineRefusal(400, 'invalid_input', 'transfers.refusals.selfTransfer'),
  overTransferCap: defineRefusal(409, 'over_cap', 'transfers.refusals.overTransferCap'),
  overDailyLimit: defineRefusal(409, 'over_cap', 'transfers.refusals.overDailyLimit'),
};

export const transferEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Send spendable coins to another member. The reply is the sender',
    access: 'member',
    body: transferSchema,
    response: memberSchema,
  }),
  getDailySpending: defineEndpoint({
    method: 'GET',
    path: '/members/:id/daily-spending',
    summary: "Get the coins that count toward a member's daily spend limit today",
    access: 'member',
    params: idParamsSchema,
    response: z.object({ spentCoins: z.number() }),
  }),
};
