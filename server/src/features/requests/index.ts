import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';

import { assertParent, getMemberName, getVisibleMember } from '../../context/guards';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { serializeTransaction } from '../../ledger/serializeTransaction';
import type { Feature } from '../types';
import { approveBatch } from './approveBatch';
import { approveRequest, cancelRequest, rejectRequest, undoApproval } from './decisions';
import { getRequest } from './queries';
import { serializeRequest } from './serializeRequest';

export const requestsFeature: Feature = {
  routes: [
    defineRoute(requestEndpoints.list, async (context, { query }) => {
      let builder = context.db
        .selectFrom('requests')
        .selectAll()
        .where('familyId', '=', context.family.id)
        .where('sequence', '<', parseCursor(query.cursor));
      if (query.status) builder = builder.where('status', '=', query.status);
      if (query.type) builder = builder.where('type', '=', query.type);
      if (query.memberId || !context.viewer.hasParentRights) {
        builder = builder.where('memberId', '=', getVisibleMember(context, query.memberId).id);
      }
      if (!context.viewer.hasParentRights) {
        // An earner learns of a gift only once it is approved.
        builder = builder.where((eb) => eb('type', '<>', 'gift').or('status', '=', 'approved'));
      }
      const requests = await builder.orderBy('sequence', 'desc').limit(PAGE_QUERY_LIMIT).execute();
      return buildPage(
        requests,
        (request) => request.sequence,
        (request) => serializeRequest(context, request),
      );
    }),

    defineRoute(requestEndpoints.approve, async (context, { params, body }) => {
      const request = await getRequest(context, params.id);
      return serializeRequest(context, await approveRequest(context, request, body));
    }),

    defineRoute(requestEndpoints.approveBatch, async (context, { body }) => {
      const { approved, refused } = await approveBatch(context, body.ids);
      return { approved: approved.map((request) => serializeRequest(context, request)), refused };
    }),

    defineRoute(requestEndpoints.reject, async (context, { params, body }) => {
      const request = await getRequest(context, params.id);
      return serializeRequest(context, await rejectRequest(context, request, body.reason));
    }),

    defineRoute(requestEndpoints.cancel, async (context, { params }) => {
      const request = await getRequest(context, params.id);
      return serializeRequest(context, await cancelRequest(context, request));
    }),

    defineRoute(requestEndpoints.undo, async (context, { params }) => {
      const request = await getRequest(context, params.id);
      return serializeRequest(context, await undoApproval(context, request));
    }),

    defineRoute(requestEndpoints.getReceipt, async (context, { params }) => {
      const request = await getRequest(context, params.id);
      if (request.memberId !== context.viewer.id) assertParent(context);
      if (request.type === 'gift' && request.status !== 'approved' && !context.viewer.hasParentRights) {
        throw new RefusalError(refusals.notFound);
      }
      const transactions = await context.db
        .selectFrom('transactions')
        .selectAll()
        .where('causeId', '=', request.id)
        .where('causeKey', '=', String(request.approvalCount))
        .where('memberId', '=', request.memberId)
        .orderBy('id')
        .execute();
      return {
        request: serializeRequest(context, request),
        decidedByName: getMemberName(context, request.decidedBy) ?? null,
        transactions: transactions.map(serializeTransaction),
      };
    }),
  ],
};
