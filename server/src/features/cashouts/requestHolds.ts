import type { CauseType, TransactionKind } from '@kaurimi/core/api/transactions';

import { getMember } from '../../context/guards';
import type { FamilyWriteContext } from '../../context/types';
import { releaseCoins } from '../../ledger/holds';
import { postEntries } from '../../ledger/postEntries';
import { getRequestCause } from '../requests/requestCause';
import type { RequestRow } from '../requests/tables';

/** Returns the coins that a pending cash-out or purchase holds to spendable. */
export function releaseRequestHold(context: FamilyWriteContext, request: RequestRow): void {
  releaseCoins(context, getMember(context, request.memberId), request.coins);
}

/** Replaces the hold of an approved cash-out or purchase with a ledger debit. */
export function settleRequestHold(
  context: FamilyWriteContext,
  request: RequestRow,
  { causeType, kind }: { causeType: CauseType; kind: TransactionKind },
): void {
  releaseRequestHold(context, request);
  postEntries(context, getRequestCause(causeType, request), [
    { memberId: request.memberId, kind, bucket: 'spendable', coins: -request.coins, note: request.title },
  ]);
}
