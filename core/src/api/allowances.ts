import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { coinsSchema, createPageSchema, dateSchema, idParamsSchema } from './fields';

export const allowancePeriodSchema = z.enum(['daily', 'weekly', 'monthly']);

export const allowanceSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  amount: z.number(),
  period: allowancePeriodSchema,
  startDate: z.string(),
  paused: z.boolean(),
  /** In the family's time zone. While paused, the date that resuming today would give. */
  nextPaymentDate: z.string(),
  /** The instant at which `nextPaymentDate` begins. */
  nextRunAt: z.string(),
  /** The last day of the latest paid period. null before the first payment. */
  paidThroughDate: z.string().nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

const allowanceTermsSchema = z.object({
  amount: coinsSchema,
  period: allowancePeriodSchema,
  startDate: dateSchema,
  paused: z.boolean().default(false),
});
export type AllowanceTerms = z.output<typeof allowanceTermsSchema>;

export const allowanceEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/allowances',
    summary: "List allowances. Without parent rights, only the caller's own",
    access: 'member',
    response: createPageSchema(allowanceSchema),
  }),
  save: defineEndpoint({
    method: 'PUT',
    path: '/members/:id/allowance',
    summary: "Create or replace a member's allowance",
    access: 'parentWithPin',
    params: idParamsSchema,
    body: allowanceTermsSchema,
    response: allowanceSchema,
  }),
};
