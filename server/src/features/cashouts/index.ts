import { cashoutEndpoints, cashoutRefusals } from '@kaurimi/core/api/cashouts';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { canSpendCoinsOf } from '@kaurimi/core/rules/members';

import { getVisibleMember } from '../../context/guards';
import { defineRoute } from '../../http/route';
import { holdCoins } from '../../ledger/holds';
import { insertRequest, notifyApprovers } from '../requests/insertRequest';
import { serializeRequest } from '../requests/serializeRequest';
import type { Feature } from '../types';

export const cashoutsFeature: Feature = {
  routes: [
    defineRoute(cashoutEndpoints.create, async (context, { body }) => {
      const member = getVisibleMember(context, body.memberId);
      if (!canSpendCoinsOf(context.viewer, member)) throw new RefusalError(cashoutRefusals.otherAdult);
      holdCoins(context, member, body.coins);
      const request = await insertRequest(context, {
        id: body.requestId,
        type: 'cashout',
        memberId: member.id,
        coins: body.coins,
        title: '',
        coinRateScaled: context.family.coinRateScaled,
        createdBy: context.viewer.id,
      });
      notifyApprovers(context, request);
      return serializeRequest(context, request);
    }),
  ],
};
