import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import { defineEndpoint } from './endpoint';
import { coinsSchema, createPageSchema, dateSchema, idParamsSchema, idSchema, titleSchema } from './fields';
import { defineRefusal } from './refusals';
import { recurrenceSchema } from './tasks';

export const MAX_BILL_COUNT = 100;
const MAX_PAYER_COUNT = 100;
const MAX_PAYER_WEIGHT = 1_000_000;

export const billKindSchema = z.enum(['rent', 'meal_split', 'holiday_fund', 'phone', 'other']);
export type BillKind = z.infer<typeof billKindSchema>;

export const payerWeightSchema = z.number().min(1).max(MAX_PAYER_WEIGHT).int();

/** Takes the element schema, because a form holds each weight as text and the API as a number. */
export function createPayersSchema<Payer extends z.ZodType<{ memberId: string }>>(payerSchema: Payer) {
  return z
    .array(payerSchema)
    .min(1)
    .max(MAX_PAYER_COUNT)
    .refine(
      (payers) => new Set(payers.map(({ memberId }) => memberId)).size === payers.length,
      createIssueMessage('bills.validation.duplicatePayer'),
    );
}

const billShareSchema = z.object({
  memberId: z.string(),
  weight: z.number(),
  /** The coins due for one period. */
  amount: z.number(),
  /** True when every period that has started is paid. */
  paid: z.boolean(),
  /** `amount` times the number of unpaid periods. */
  owedCoins: z.number(),
  /** The first day of the oldest unpaid period. null when `paid` is true. */
  unpaidPeriodStart: z.string().nullable(),
});
export type BillShare = z.infer<typeof billShareSchema>;

export const billSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  kind: billKindSchema,
  title: z.string(),
  total: z.number(),
  recurrence: recurrenceSchema,
  startDate: z.string(),
  /** null for a bill that does not recur. */
  nextPeriodStart: z.string().nullable(),
  /** The sum of all payments. */
  collectedCoins: z.number(),
  shares: z.array(billShareSchema),
});
export type Bill = z.infer<typeof billSchema>;

const billTermsSchema = z.object({
  title: titleSchema,
  total: coinsSchema,
  payers: createPayersSchema(z.object({ memberId: idSchema, weight: payerWeightSchema.default(1) })),
});
export type BillTerms = z.infer<typeof billTermsSchema>;

const newBillSchema = billTermsSchema.extend({
  id: idSchema.optional(),
  kind: billKindSchema,
  recurrence: recurrenceSchema.default('none'),
});
export type NewBill = z.infer<typeof newBillSchema>;

/** Both fields repeat what the payer saw, so a delayed or repeated call cannot pay anything else. */
const billPaymentSchema = z.object({ periodStart: dateSchema, coins: coinsSchema });
export type BillPayment = z.infer<typeof billPaymentSchema>;

export const billRefusals = {
  notPayer: defineRefusal(403, 'forbidden', 'bills.refusals.notPayer'),
  alreadyPaid: defineRefusal(409, 'already_paid', 'bills.refusals.alreadyPaid'),
  periodNotDue: defineRefusal(409, 'period_not_due', 'bills.refusals.periodNotDue'),
  shareChanged: defineRefusal(409, 'share_changed', 'bills.refusals.shareChanged'),
  sharesFrozen: defineRefusal(409, 'shares_frozen', 'bills.refusals.sharesFrozen'),
  emptyShare: defineRefusal(400, 'invalid_input', 'bills.refusals.emptyShare'),
  tooManyBills: defineRefusal(409, 'limit_reached', 'bills.refusals.tooManyBills'),
};

export const billEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/bills',
    summary: 'List bills, newest first. Without parent rights, only those that the caller pays',
    access: 'member',
    response: createPageSchema(billSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/bills',
    summary: "Create a bill whose first period starts today, split by the payers' weights",
    access: 'parent',
    body: newBillSchema,
    response: billSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/bills/:id',
    summary: "Replace a bill's title, total and payers. The new shares apply to every unpaid period",
    access: 'parent',
    params: idParamsSchema,
    body: billTermsSchema,
    response: billSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/bills/:id',
    summary: 'Delete a bill. Nothing more is owed, and nothing is refunded',
    access: 'parent',
    params: idParamsSchema,
  }),
  pay: defineEndpoint({
    method: 'POST',
    path: '/bills/:id/pay',
    summary: "Pay the caller's share of their oldest unpaid period from spendable",
    access: 'member',
    params: idParamsSchema,
    body: billPaymentSchema,
    response: billSchema,
  }),
};
