import type { CauseType } from '@kaurimi/core/api/transactions';

import type { LedgerCause } from '../../ledger/postEntries';
import type { RequestRow } from './tables';

/** Identifies the latest approval of `request`, so that the database accepts one payment for it. */
export function getRequestCause(type: CauseType, request: RequestRow): LedgerCause {
  return { type, id: request.id, key: String(request.approvalCount) };
}
