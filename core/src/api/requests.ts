import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  iconSchema,
  idParamsSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  rewardSchema,
  titleSchema,
} from './fields';
import { defineRefusal, refusalBodySchema } from './refusals';
import { transactionSchema } from './transactions';

export const UNDO_WINDOW_HOURS = 24;
/** The most pending requests that Home returns, and that one batch approves. */
export const MAX_QUEUE_LENGTH = 500;

export const requestTypeSchema = z.enum(['completion', 'proposal', 'gift', 'cashout', 'purchase']);
export type RequestType = z.infer<typeof requestTypeSchema>;

export const requestStatusSchema = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const requestRefTypeSchema = z.enum(['task', 'marketItem', 'goal', 'familyLink']);
export type RequestRefType = z.infer<typeof requestRefTypeSchema>;

export const approvalRequestSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  type: requestTypeSchema,
  /** The member whose balance the request concerns. */
  memberId: z.string(),
  refType: requestRefTypeSchema.nullable(),
  refId: z.string().nullable(),
  /** Frozen when the request is created, as are `title` and `icon`. */
  coins: z.number(),
  title: z.string(),
  icon: iconSchema.nullable(),
  photoUrl: z.string().nullable(),
  status: requestStatusSchema,
  decidedBy: z.string().nullable(),
  decidedAt: z.string().nullable(),
  /** The parent's praise or reason for rejecting. */
  decisionNote: z.string().nullable(),
  createdAt: z.string(),
  /** Completion only: when the work was done, and that instant's date in the family's time zone. */
  doneAt: z.string().nullable(),
  workDate: z.string().nullable(),
  /** Completion only: it reached the server on a later date than `workDate`. */
  isBackdated: z.boolean(),
  /** Approved completion only: the amount paid and the percentage that split it. */
  paidCoins: z.number().nullable(),
  savePercent: z.number().nullable(),
  /** Cash-out only: the value at the frozen rate, such as "5.00". */
  moneyValue: z.string().nullable(),
  /** Gift only. */
  senderName: z.string().nullable(),
  message: z.string().nullable(),
});
/** The data model's Request. The longer name avoids the global fetch `Request`. */
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

const approvalOptionsSchema = z
  .object({ coins: rewardSchema, title: titleSchema, note: noteSchema })
  .partial();
export type ApprovalOptions = z.infer<typeof approvalOptionsSchema>;

export const requestRefusals = {
  notUndoable: defineRefusal(409, 'not_undoable', 'refusals.notUndoable'),
  undoExpired: defineRefusal(409, 'undo_expired', 'refusals.undoExpired'),
  undoCoinsSpent: defineRefusal(409, 'insufficient_balance', 'refusals.undoCoinsSpent'),
};

export const requestEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/requests',
    summary: "List requests, newest first. Without parent rights, only the caller's own",
    access: 'member',
    query: pageQuerySchema.extend({
      status: requestStatusSchema.optional(),
      type: requestTypeSchema.optional(),
      memberId: idSchema.optional(),
    }),
    response: createPageSchema(approvalRequestSchema),
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/requests/:id/approve',
    summary: 'Approve a pending request',
    access: 'parent',
    params: idParamsSchema,
    body: approvalOptionsSchema,
    response: approvalRequestSchema,
  }),
  reject: defineEndpoint({
    method: 'POST',
    path: '/requests/:id/reject',
    summary: 'Reject a pending request',
    access: 'parent',
    params: idParamsSchema,
    body: z.object({ reason: noteSchema.optional() }),
    response: approvalRequestSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Withdraw a pending request',
    access: 'member',
    params: idParamsSchema,
    response: approvalRequestSchema,
  }),
  undo: defineEndpoint({
    method: 'POST',
    path: '/requests/:id/undo',
    summary: 'Reverse the payment of a completion approved in the last 24 hours, and make it pending again',
    access: 'parent',
    params: idParamsSchema,
    response: approvalRequestSchema,
  }),
  approveBatch: defineEndpoint({
    method: 'POST',
    path: '/requests/approve',
    summary: 'Approve exactly the listed requests. Each one that is refused is reported and changes nothing',
    access: 'parent',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_QUEUE_LENGTH) }),
    response: z.object({
      approved: z.array(approvalRequestSchema),
      refused: z.array(refusalBodySchema.extend({ id: z.string() })),
    }),
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/requests/:id/receipt',
    summary: 'Get a request with the transactions of its latest approval',
    access: 'member',
    params: idParamsSchema,
    response: z.object({
      request: approvalRequestSchema,
      /** null for an automatic approval. */
      decidedByName: z.string().nullable(),
      transactions: z.array(transactionSchema),
    }),
  }),
};
