import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { reportEndpoints } from '@kaurimi/core/api/reports';
import { getCsvFileName, transactionEndpoints } from '@kaurimi/core/api/transactions';
import { hasPremiumHistory } from '@kaurimi/core/rules/plan';

import { getMemberName } from '../../context/guards';
import { buildPage, PAGE_QUERY_LIMIT } from '../../db/pagination';
import { defineRawRoute, defineRoute } from '../../http/route';
import { serializeTransaction } from '../../ledger/serializeTransaction';
import type { Feature } from '../types';
import { createCsvStream } from './csvExport';
import {
  formatTransactionCursor,
  listTransactions,
  parseTransactionCursor,
  resolveMemberScope,
} from './queries';
import { buildReport } from './report';

export const historyFeature: Feature = {
  routes: [
    defineRoute(transactionEndpoints.list, async (context, { query }) => {
      const filter = { ...query, memberId: resolveMemberScope(context, query.memberId) };
      const cursor = query.cursor ? parseTransactionCursor(query.cursor) : undefined;
      const rows = await listTransactions(context, filter, { cursor, limit: PAGE_QUERY_LIMIT });
      return buildPage(rows, formatTransactionCursor, (row) => ({
        ...serializeTransaction(row),
        memberName: getMemberName(context, row.memberId) ?? '',
      }));
    }),

    defineRawRoute(transactionEndpoints.exportCsv, async (context, { query }, { reply }) => {
      const filter = { ...query, memberId: resolveMemberScope(context, query.memberId) };
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${getCsvFileName(context.today)}"`);
      return createCsvStream(context, filter);
    }),

    defineRoute(reportEndpoints.get, (context, { query }) => {
      if (!hasPremiumHistory(context.family)) throw new RefusalError(refusals.premiumRequired);
      return buildReport(context, query.period, resolveMemberScope(context, query.memberId));
    }),
  ],
};
