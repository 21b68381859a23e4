import { allowanceEndpoints } from '@kaurimi/core/api/allowances';

import { getMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { listAllowances, serializeAllowance } from './queries';
import { saveAllowance } from './saveAllowance';

/** Allowances are paid by the savings feature's `scheduledPaymentsJob`. */
export const allowancesFeature: Feature = {
  routes: [
    defineRoute(allowanceEndpoints.list, async (context) => {
      const { viewer } = context;
      const allowances = await listAllowances(context);
      return buildSinglePage(
        allowances.filter(({ memberId }) => viewer.hasParentRights || memberId === viewer.id),
      );
    }),

    defineRoute(allowanceEndpoints.save, async (context, { params, body }) =>
      serializeAllowance(context, await saveAllowance(context, getMember(context, params.id), body)),
    ),
  ],
};
