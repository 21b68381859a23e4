import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { coinsSchema, createPageSchema, idSchema } from './fields';
import { interestPeriodSchema, memberSchema } from './members';

const interestSummarySchema = z.object({
  /** null while the rate is 0. */
  nextPayment: z.object({ date: z.string(), coins: z.number() }).nullable(),
  /** All interest ever paid to the member. */
  totalInterest: z.number(),
});
export type InterestSummary = z.infer<typeof interestSummarySchema>;

/** The coins in savings and goals at the end of one week or month, split by origin. */
const savingsSnapshotSchema = z.object({
  startDate: z.string(),
  principal: z.number(),
  interest: z.number(),
});
export type SavingsSnapshot = z.infer<typeof savingsSnapshotSchema>;

const moveBodySchema = z.object({ coins: coinsSchema });

export const savingsEndpoints = {
  deposit: defineEndpoint({
    method: 'POST',
    path: '/savings/deposit',
    summary: "Move the caller's coins from spendable to savings",
    access: 'member',
    body: moveBodySchema,
    response: memberSchema,
  }),
  withdraw: defineEndpoint({
    method: 'POST',
    path: '/savings/withdraw',
    summary: "Move the caller's coins from savings to spendable. Refused while savings are locked",
    access: 'member',
    body: moveBodySchema,
    response: memberSchema,
  }),
  getInterest: defineEndpoint({
    method: 'GET',
    path: '/savings/interest',
    summary: "Get a member's next interest payment and total interest. Only parents may name another member",
    access: 'member',
    query: z.object({ memberId: idSchema.optional() }),
    response: interestSummarySchema,
  }),
  listHistory: defineEndpoint({
    method: 'GET',
    path: '/savings/history',
    summary: "List a member's saved coins over the last 6 weeks or months, oldest first",
    access: 'member',
    query: z.object({ memberId: idSchema.optional(), period: interestPeriodSchema.default('monthly') }),
    response: createPageSchema(savingsSnapshotSchema),
  }),
};
