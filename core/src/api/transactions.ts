import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { createPageSchema, dateSchema, idSchema } from './fields';

export const transactionKindSchema = z.enum([
  'reward',
  'allowance',
  'autosave',
  'interest',
  'spend',
  'bill',
  'gift',
  'cashout',
  'transfer',
  'challenge',
  'adjustment',
]);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

export const bucketSchema = z.enum(['spendable', 'savings', 'goal']);
export type Bucket = z.infer<typeof bucketSchema>;

/** The event that wrote a transaction. Each comment names the record that `causeId` refers to. */
export const causeTypeSchema = z.enum([
  'completion', // request
  'cashout', // request
  'purchase', // request
  'gift', // request
  'goalRedemption', // request
  'challenge', // challenge
  'bill', // bill
  'allowance', // member
  'interest', // member
  'adjustment', // member who made it
  'savingsMove', // member
  'memberTransfer', // member who sent it
  'goalMove', // goal
  'goalChipIn', // goal
  'goalAutoSave', // the cause of the reward whose saved part moved
]);
export type CauseType = z.infer<typeof causeTypeSchema>;

export const transactionSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: transactionKindSchema,
  coins: z.number(),
  bucket: bucketSchema,
  /** User-written text only, such as a task title. The app builds the localized line from `causeType`. */
  note: z.string(),
  /** The name of the other party of a transfer or gift. */
  counterpartyName: z.string().nullable(),
  goalId: z.string().nullable(),
  causeType: causeTypeSchema,
  causeId: z.string(),
  isReversal: z.boolean(),
  createdAt: z.string(),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** Carries the member's name, because history outlives membership. */
export const historyEntrySchema = transactionSchema.extend({ memberName: z.string() });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `from` and `to` are inclusive dates in the family's time zone. */
const transactionFilterSchema = z
  .object({ memberId: idSchema, kind: transactionKindSchema, from: dateSchema, to: dateSchema })
  .partial();
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

/** `<createdAt in epoch milliseconds>-<id>` of the last row of the previous page. */
const transactionCursorSchema = z.string().regex(/^\d{1,13}-\d{1,15}$/);

export const transactionEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/transactions',
    summary: "List transactions, newest first. Without parent rights, only the caller's own",
    access: 'member',
    query: transactionFilterSchema.extend({ cursor: transactionCursorSchema.optional() }),
    response: createPageSchema(historyEntrySchema),
  }),
  exportCsv: defineEndpoint({
    method: 'GET',
    path: '/transactions.csv',
    summary: 'Stream every page of GET /transactions as one CSV file. Available on every plan',
    access: 'member',
    query: transactionFilterSchema,
  }),
};

export function getCsvFileName(today: string): string {
  return `kaurimi-transactions-${today}.csv`;
}
