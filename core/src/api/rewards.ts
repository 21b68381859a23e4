import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import { MAX_BALANCE } from '../rules/limits';
import { defineEndpoint } from './endpoint';
import { createPageSchema, idParamsSchema, noteSchema } from './fields';
import { memberSchema } from './members';
import { approvalRequestSchema } from './requests';

export const badgeSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  /** `streak_<days>` for each streak milestone, or `rank_<rank>` for ranks 2 to 6. */
  code: z.string(),
  earnedAt: z.string(),
});
export type EarnedBadge = z.infer<typeof badgeSchema>;

export const rewardEndpoints = {
  adjustBalance: defineEndpoint({
    method: 'POST',
    path: '/members/:id/adjustments',
    summary: 'Give a bonus (positive coins) or make a deduction (negative coins) on the spendable balance',
    access: 'parentWithPin',
    params: idParamsSchema,
    body: z.object({
      coins: z
        .number()
        .min(-MAX_BALANCE)
        .max(MAX_BALANCE)
        .int()
        .refine((coins) => coins !== 0, createIssueMessage('validation.nonZero')),
      note: noteSchema.min(1),
    }),
    response: memberSchema,
  }),
  listBadges: defineEndpoint({
    method: 'GET',
    path: '/members/:id/badges',
    summary: "List a member's badges",
    access: 'member',
    params: idParamsSchema,
    response: createPageSchema(badgeSchema),
  }),
  listUndoable: defineEndpoint({
    method: 'GET',
    path: '/rewards/undoable',
    summary: 'List the completions approved in the last 24 hours, newest first',
    access: 'parent',
    response: createPageSchema(approvalRequestSchema),
  }),
};
