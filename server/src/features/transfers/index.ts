import { transferEndpoints } from '@kaurimi/core/api/transfers';

import { getVisibleMember } from '../../context/guards';
import { defineRoute } from '../../http/route';
import { serializeMember } from '../members/serializeMember';
import type { Feature } from '../types';
import { sumCoinsSpentToday } from './spendLimits';
import { transferCoins } from './transferCoins';

export const transfersFeature: Feature = {
  routes: [
    defineRoute(transferEndpoints.create, async (context, { body }) => {
      await transferCoins(context, body);
      return serializeMember(context, context.viewer);
    }),

    defineRoute(transferEndpoints.getDailySpending, async (context, { params }) => ({
      spentCoins: await sumCoinsSpentToday(context, getVisibleMember(context, params.id)),
    })),
  ],
};
