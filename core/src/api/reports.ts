import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { idSchema } from './fields';

export const reportPeriodSchema = z.enum(['daily', 'weekly', 'monthly']);

const reportTotalsSchema = z.object({
  /** Task and challenge rewards before the split, by the date of the work. */
  earned: z.number(),
  /** Purchases, redeemed goals, bills and cash-outs. */
  spent: z.number(),
  /** Own coins that entered savings or goals, minus withdrawals. Negative when more was withdrawn. */
  saved: z.number(),
});
export type ReportTotals = z.infer<typeof reportTotalsSchema>;

const reportSchema = z.object({
  totals: reportTotalsSchema,
  /** Oldest first. The last one contains today. */
  periods: z.array(reportTotalsSchema.extend({ startDate: z.string() })),
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary:
      "Sum the coins earned, spent and saved in recent periods. Without parent rights, the caller's own",
    access: 'member',
    query: z.object({ period: reportPeriodSchema.default('weekly'), memberId: idSchema.optional() }),
    response: reportSchema,
  }),
};
