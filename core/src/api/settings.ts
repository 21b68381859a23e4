import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  coinRateSchema,
  currencyCodeSchema,
  familySchema,
  streakBasisSchema,
  timeZoneSchema,
} from './family';
import { nameSchema, pinSchema, signInCodeSchema } from './fields';
import { defineRefusal } from './refusals';

export const settingsRefusals = {
  emailRequired: defineRefusal(403, 'email_required', 'settings.refusals.resetNeedsEmail'),
};

export const settingsEndpoints = {
  updateFamily: defineEndpoint({
    method: 'PATCH',
    path: '/family',
    summary: "Change the family's settings",
    access: 'parentWithPin',
    body: z
      .object({
        name: nameSchema,
        currencyCode: currencyCodeSchema,
        coinRate: coinRateSchema,
        timeZone: timeZoneSchema,
        streakBasis: streakBasisSchema,
      })
      .partial(),
    response: familySchema,
  }),
  changePin: defineEndpoint({
    method: 'PUT',
    path: '/family/pin',
    summary: 'Change the PIN. A wrong `currentPin` counts toward the lock-out',
    access: 'parent',
    isSensitive: true,
    body: z.object({ currentPin: pinSchema, newPin: pinSchema }),
  }),
  sendPinResetCode: defineEndpoint({
    method: 'POST',
    path: '/family/pin/reset-code',
    summary: "E-mail a 6-digit code to the caller's own confirmed address",
    access: 'parent',
    response: z.object({ email: z.string(), expiresAt: z.string() }),
  }),
  resetPin: defineEndpoint({
    method: 'POST',
    path: '/family/pin/reset',
    summary: 'Replace a forgotten PIN, with the e-mailed code, and tell every parent',
    access: 'parent',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ code: signInCodeSchema, newPin: pinSchema }),
  }),
};
