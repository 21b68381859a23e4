import { z } from 'zod';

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
