import { z } from 'zod';

import { MAX_BALANCE, MAX_INTEREST_PERCENT } from '../rules/limits';
import { platformSchema } from './auth';
import { defineEndpoint } from './endpoint';
import {
  createDecimalSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  nameSchema,
} from './fields';
import { defineRefusal } from './refusals';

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

/** One signed-in device. */
export const memberSessionSchema = z.object({
  id: z.string(),
  platform: platformSchema,
  createdAt: z.string(),
  /** Accurate to one hour. */
  lastUsedAt: z.string(),
  isCurrent: z.boolean(),
});
export type MemberSession = z.infer<typeof memberSessionSchema>;

export const memberRefusals = {
  birthdayInFuture: defineRefusal(400, 'invalid_input', 'members.refusals.birthdayInFuture'),
  ownerProtected: defineRefusal(403, 'owner_protected', 'members.refusals.ownerProtected'),
  adultRequired: defineRefusal(409, 'adult_required', 'members.refusals.adultRequired'),
  lastParent: defineRefusal(409, 'last_parent', 'members.refusals.lastParent'),
};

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
    body: z.object({
      name: nameSchema,
      role: roleSchema,
      birthday: dateSchema.nullish(),
      avatarPhotoId: idSchema.nullish(),
    }),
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
        avatarPhotoId: idSchema.nullable(),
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
  issueInvite: defineEndpoint({
    method: 'POST',
    path: '/members/:id/invite',
    summary: "Replace a member's invite code. Requires the PIN when the member has parent rights",
    access: 'parent',
    isSensitive: true,
    params: idParamsSchema,
    response: z.object({ inviteCode: z.string() }),
  }),
  setParentRights: defineEndpoint({
    method: 'PUT',
    path: '/members/:id/parent-rights',
    summary: "Grant or revoke an adult's parent rights",
    access: 'parentWithPin',
    params: idParamsSchema,
    body: z.object({ hasParentRights: z.boolean() }),
    response: memberSchema,
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/members/:id/sessions',
    summary: 'List the devices that are signed in as a member, most recently used first',
    access: 'parent',
    params: idParamsSchema,
    response: createPageSchema(memberSessionSchema),
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/members/:id/sessions/:sessionId',
    summary: 'Sign a device out. Requires the PIN when the member has parent rights',
    access: 'parent',
    params: idParamsSchema.extend({ sessionId: idSchema }),
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member from the family. Their history stays',
    access: 'parentWithPin',
    params: idParamsSchema,
  }),
};
