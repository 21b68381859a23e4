import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import { CURRENCY_CODES } from '../rules/currencyCodes';
import { MAX_COIN_RATE } from '../rules/limits';
import { isValidTimeZone } from '../rules/timeZone';
import { defineEndpoint } from './endpoint';
import { createDecimalSchema, languageSchema, nameSchema, pinSchema } from './fields';

export const planSchema = z.enum(['free', 'premium']);
export type Plan = z.infer<typeof planSchema>;

/** Whether a streak counts the days of approvals or the days on which the approved work was done. */
export const streakBasisSchema = z.enum(['approval', 'work']);
export type StreakBasis = z.infer<typeof streakBasisSchema>;

export const coinRateSchema = createDecimalSchema(0.0001, MAX_COIN_RATE, 4);
export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.has(code), createIssueMessage('validation.currency'));
export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isValidTimeZone, createIssueMessage('validation.timeZone'));

export const familySchema = z.object({
  id: z.string(),
  name: z.string(),
  currencyCode: z.string(),
  coinRate: z.number(),
  coinRateScaled: z.number(),
  timeZone: z.string(),
  language: languageSchema,
  plan: planSchema,
  /** Set while a family that had Premium is on the free plan. */
  premiumLapsedAt: z.string().nullable(),
  streakBasis: streakBasisSchema,
  /** The user id of the owner. */
  ownerId: z.string().nullable(),
  createdAt: z.string(),
});
export type Family = z.infer<typeof familySchema>;

export const familyEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/family',
    summary: 'Create a family with the caller as its first parent',
    access: 'session',
    isSensitive: true,
    body: z.object({
      name: nameSchema,
      parentName: nameSchema,
      currencyCode: currencyCodeSchema,
      coinRate: coinRateSchema,
      language: languageSchema,
      timeZone: timeZoneSchema,
      pin: pinSchema,
    }),
    response: familySchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/family',
    summary: "Get the caller's family",
    access: 'member',
    response: familySchema,
  }),
  unlock: defineEndpoint({
    method: 'POST',
    path: '/family/unlock',
    summary: 'Open the PIN-protected routes to this token for 5 minutes',
    access: 'parent',
    isSensitive: true,
    body: z.object({ pin: pinSchema }),
    response: z.object({ unlockedUntil: z.string() }),
  }),
};
