import { savingsEndpoints } from '@kaurimi/core/api/savings';

import { getVisibleMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { serializeMember } from '../members/serializeMember';
import type { Feature } from '../types';
import { depositSavings, withdrawSavings } from './moveSavings';
import { getInterestSummary, listSavingsHistory } from './queries';
import { scheduledPaymentsJob } from './scheduledPayments';

export const savingsFeature: Feature = {
  routes: [
    defineRoute(savingsEndpoints.deposit, async (context, { body }) => {
      await depositSavings(context, body.coins);
      return serializeMember(context, context.viewer);
    }),

    defineRoute(savingsEndpoints.withdraw, async (context, { body }) => {
      await withdrawSavings(context, body.coins);
      return serializeMember(context, context.viewer);
    }),

    defineRoute(savingsEndpoints.getInterest, (context, { query }) =>
      getInterestSummary(context, getVisibleMember(context, query.memberId)),
    ),

    defineRoute(savingsEndpoints.listHistory, async (context, { query }) => {
      const member = getVisibleMember(context, query.memberId);
      return buildSinglePage(await listSavingsHistory(context, member, query.period));
    }),
  ],
  jobs: [scheduledPaymentsJob],
};
