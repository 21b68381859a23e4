import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { v7 as createId } from 'uuid';

import { getMember, getVisibleMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { postEntries } from '../../ledger/postEntries';
import { serializeMember } from '../members/serializeMember';
import { notifyMembers } from '../notifications/notifyMembers';
import { serializeRequest } from '../requests/serializeRequest';
import type { Feature } from '../types';
import { listUndoableRewards } from './queries';

export const rewardsFeature: Feature = {
  routes: [
    defineRoute(rewardEndpoints.adjustBalance, (context, { params, body: { coins, note } }) => {
      const { viewer } = context;
      const member = getMember(context, params.id);
      postEntries(context, { type: 'adjustment', id: viewer.id, key: createId() }, [
        {
          memberId: member.id,
          kind: 'adjustment',
          bucket: 'spendable',
          coins,
          note,
          counterpartyName: viewer.name,
        },
      ]);
      notifyMembers(context, [member], {
        topic: 'coins',
        messageKey: coins > 0 ? 'events.bonus' : 'events.deduction',
        messageParams: { name: viewer.name, count: Math.abs(coins), note },
      });
      return serializeMember(context, member);
    }),

    defineRoute(rewardEndpoints.listBadges, async (context, { params }) => {
      const member = getVisibleMember(context, params.id);
      return buildSinglePage(
        await context.db
          .selectFrom('badges')
          .selectAll()
          .where('memberId', '=', member.id)
          .orderBy('id')
          .execute(),
      );
    }),

    defineRoute(rewardEndpoints.listUndoable, async (context) => {
      const requests = await listUndoableRewards(context);
      return buildSinglePage(requests.map((request) => serializeRequest(context, request)));
    }),
  ],
};
