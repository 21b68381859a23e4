import { z } from 'zod';

import { MAX_BALANCE, MAX_INTEREST_PERCENT } from '../rules/limits';
import { defineEndpoint } from './endpoint';
import {
  createDecimalSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  languageSchema,
  nameSchema,
} from './fields';

export const roleSchema = z.enum(['parent', 'child', 'adult']);
export type Role = z.infer<typeof roleSchema>;

export const interestPeriodSchema = z.enum(['weekly', 'monthly']);
export type InterestPeriod = z.infer<typeof interestPeriodSchema>;

export const savePercentSchema = z.number().min(0).max(100).int();
export const interestRateSchema = createDecimalSchema(0, MAX_INTEREST_PERCENT, 2);
/** null means no limit; 0 means nothing is allowed. */
export const coinLimitSchema = z.number().min(0).max(MAX_BALANCE).int().nullable();

/** What every member of a family may see of every other member. */
export const memberProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: roleSchema,
  hasParentRights: z.boolean(),
  birthday: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  colorIndex: z.number(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

/** Visible to the member and to parents only. */
export const memberSchema = memberProfileSchema.extend({
  familyId: z.string(),
  userId: z.string().nullable(),
  language: languageSchema,
  spendable: z.number(),
  /** Coins reserved by pending cash-outs and purchases. Not included in `spendable`. */
  held: z.number(),
  savings: z.number(),
  /** Coins in goals. Not included in `savings`. */
  goalBalance: z.number(),
  savePercent: z.number(),
  interestRatePct: z.number(),
  interestBasisPoints: z.number(),
  interestPeriod: interestPeriodSchema,
  interestOnGoals: z.boolean(),
  savingsLocked: z.boolean(),
  dailySpendLimit: z.number().nullable(),
  transferCap: z.number().nullable(),
  streakDays: z.number(),
  lastCompletionDate: z.string().nullable(),
  lifetimeEarned: z.number(),
  rank: z.number(),
  /** Stored as a hash, so it is non-null only in the reply that issues it. */
  inviteCode: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/members',
    summary: 'List members. Without parent rights, other members are profiles only',
    access: 'member',
    response: createPageSchema(z.union([memberSchema, memberProfileSchema])),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/members',
    summary: 'Add a member and issue an invite code. Adding a parent requires the PIN',
    access: 'parent',
    isSensitive: true,
    body: z.object({ name: nameSchema, role: roleSchema, birthday: dateSchema.nullish() }),
    response: memberSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's details and economy settings",
    access: 'parentWithPin',
    params: idParamsSchema,
    body: z
      .object({
        name: nameSchema,
        birthday: dateSchema.nullable(),
        savePercent: savePercentSchema,
        interestRatePct: interestRateSchema,
        interestPeriod: interestPeriodSchema,
        interestOnGoals: z.boolean(),
        savingsLocked: z.boolean(),
        dailySpendLimit: coinLimitSchema,
        transferCap: coinLimitSchema,
      })
      .partial(),
    response: memberSchema,
  }),
};
