import type { ApprovalOptions } from '@kaurimi/core/api/requests';

import type { MemberWriteContext } from '../../context/types';
import type { RequestRow } from './tables';

/** Columns that a handler sets on the request as part of its approval. */
export type ApprovalChanges = Partial<Pick<RequestRow, 'title' | 'approvedOn' | 'paidCoins' | 'savePercent'>>;

/** The type-specific effects of a decision. Each runs under the family lock, and only on a pending request. */
export interface RequestHandler {
  /** Applies the approval and notifies the member. `request.approvalCount` is already incremented. */
  approve(
    context: MemberWriteContext,
    request: RequestRow,
    options: ApprovalOptions,
  ): Promise<ApprovalChanges | void> | void;
  /** Frees what the request reserved. Runs on rejection and on cancellation. */
  release?(context: MemberWriteContext, request: RequestRow): Promise<void> | void;
}
