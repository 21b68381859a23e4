import { familyEndpoints } from '@kaurimi/core/api/family';

import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { createFamily } from './createFamily';
import { serializeFamily } from './serializeFamily';
import { unlockWithPin } from './unlockWithPin';

export const familyFeature: Feature = {
  routes: [
    defineRoute(familyEndpoints.create, async (context, { body }) =>
      serializeFamily(await createFamily(context, body)),
    ),
    defineRoute(familyEndpoints.get, (context) => serializeFamily(context.family)),
    defineRoute(familyEndpoints.unlock, async (context, { body }) => ({
      unlockedUntil: await unlockWithPin(context, body.pin),
    })),
  ],
};
