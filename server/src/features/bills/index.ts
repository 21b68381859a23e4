import { billEndpoints } from '@kaurimi/core/api/bills';

import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { payBill } from './payBill';
import { getBill, listBills } from './queries';
import { createBill, deleteBill, updateBill } from './saveBill';
import { serializeBill } from './serializeBill';

export const billsFeature: Feature = {
  routes: [
    defineRoute(billEndpoints.list, async (context) => {
      const { viewer } = context;
      const visibleBills = (await listBills(context)).filter(
        (bill) => viewer.hasParentRights || bill.shares.some((share) => share.memberId === viewer.id),
      );
      return buildSinglePage(visibleBills.map((bill) => serializeBill(context, bill)));
    }),

    defineRoute(billEndpoints.create, async (context, { body }) =>
      serializeBill(context, await createBill(context, body)),
    ),

    defineRoute(billEndpoints.update, async (context, { params, body }) => {
      const bill = await getBill(context, params.id);
      return serializeBill(context, await updateBill(context, bill, body));
    }),

    defineRoute(billEndpoints.delete, async (context, { params }) =>
      deleteBill(context, await getBill(context, params.id)),
    ),

    defineRoute(billEndpoints.pay, async (context, { params, body }) => {
      const bill = await getBill(context, params.id);
      return serializeBill(context, await payBill(context, bill, body));
    }),
  ],
};
