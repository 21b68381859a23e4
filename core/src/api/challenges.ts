import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  rewardSchema,
  titleSchema,
} from './fields';
import { defineRefusal } from './refusals';

export const MAX_ACTIVE_CHALLENGES = 20;
const MAX_TARGET_COUNT = 1000;

export const targetCountSchema = z.number().min(1).max(MAX_TARGET_COUNT).int();

export const challengeSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  title: z.string(),
  targetCount: z.number(),
  progress: z.number(),
  /** Paid in full to each winner. */
  reward: z.number(),
  /** The last date on which work counts, in the family's time zone. */
  endDate: z.string(),
  /** The instant at which `endDate` ends. */
  endsAt: z.string(),
  status: z.enum(['active', 'won', 'expired']),
  wonAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Challenge = z.infer<typeof challengeSchema>;

const newChallengeSchema = z.object({
  /** Lets a device refer to a challenge that it created offline. */
  id: idSchema.optional(),
  title: titleSchema,
  targetCount: targetCountSchema,
  reward: rewardSchema,
  endDate: dateSchema,
});
export type NewChallenge = z.infer<typeof newChallengeSchema>;

export const challengeRefusals = {
  endDateInPast: defineRefusal(400, 'invalid_input', 'challenges.refusals.endDateInPast'),
  tooManyActive: defineRefusal(409, 'limit_reached', 'challenges.refusals.tooManyActive'),
  alreadyWon: defineRefusal(409, 'challenge_won', 'challenges.refusals.alreadyWon'),
};

export const challengeEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/challenges',
    summary: "List the family's challenges, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(challengeSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/challenges',
    summary: 'Start a challenge now. Requires Premium',
    access: 'parent',
    body: newChallengeSchema,
    response: challengeSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/challenges/:id',
    summary: 'Delete a challenge that is not won. Requires Premium',
    access: 'parent',
    params: idParamsSchema,
  }),
};
