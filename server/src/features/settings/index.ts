import { settingsEndpoints } from '@kaurimi/core/api/settings';

import { defineRawRoute, defineRoute } from '../../http/route';
import { getClientAddress, SENT_MAIL_LIMIT } from '../../security/addressLimits';
import { consumeRateLimit } from '../../security/rateLimits';
import { serializeFamily } from '../family/serializeFamily';
import type { Feature } from '../types';
import { changePin, resetPin, sendPinResetCode } from './pinChanges';
import { updateFamilySettings } from './updateFamilySettings';

export const settingsFeature: Feature = {
  routes: [
    defineRoute(settingsEndpoints.updateFamily, async (context, { body }) => {
      await updateFamilySettings(context, body);
      return serializeFamily(context.family);
    }),

    defineRoute(settingsEndpoints.changePin, (context, { body }) =>
      changePin(context, body.currentPin, body.newPin),
    ),

    defineRawRoute(settingsEndpoints.sendPinResetCode, async (context, _input, { request }) => {
      await consumeRateLimit(context, SENT_MAIL_LIMIT, getClientAddress(request));
      return sendPinResetCode(context);
    }),

    defineRoute(settingsEndpoints.resetPin, (context, { body }) => resetPin(context, body.code, body.newPin)),
  ],
};
