import { type BillPayment, billRefusals } from '@kaurimi/core/api/bills';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { countUnpaidPeriods, getBillPeriodStart } from '@kaurimi/core/rules/bills';

import type { MemberContext, MemberWriteContext } from '../../context/types';
import { postEntries } from '../../ledger/postEntries';
import { getBill } from './queries';
import { calculateListedUntil } from './settlement';
import type { BillShareRow, BillWithShares } from './tables';

/** Refuses unless `payment` names exactly the viewer's oldest unpaid period and its amount. */
function getPayableShare(context: MemberContext, bill: BillWithShares, payment: BillPayment): BillShareRow {
  const share = bill.shares.find(({ memberId }) => memberId === context.viewer.id);
  if (!share) throw new RefusalError(billRefusals.notPayer);

  const unpaidPeriodStart = getBillPeriodStart(bill, share.unpaidPeriodIndex);
  if (unpaidPeriodStart === null || payment.periodStart < unpaidPeriodStart) {
    throw new RefusalError(billRefusals.alreadyPaid);
  }
  const hasPeriodStarted = countUnpaidPeriods(bill, share.unpaidPeriodIndex, context.today) > 0;
  if (payment.periodStart > unpaidPeriodStart || !hasPeriodStarted) {
    throw new RefusalError(billRefusals.periodNotDue);
  }
  if (payment.coins !== share.amount) {
    throw new RefusalError(billRefusals.shareChanged, { count: share.amount });
  }
  return share;
}

export async function payBill(
  context: MemberWriteContext,
  bill: BillWithShares,
  payment: BillPayment,
): Promise<BillWithShares> {
  const share = getPayableShare(context, bill, payment);
  postEntries(context, { type: 'bill', id: bill.id, key: `${share.memberId}:${payment.periodStart}` }, [
    { memberId: share.memberId, kind: 'bill', bucket: 'spendable', coins: -share.amount, note: bill.title },
  ]);
  await context.db
    .updateTable('billShares')
    .set({ unpaidPeriodIndex: share.unpaidPeriodIndex + 1 })
    .where('billId', '=', bill.id)
    .where('memberId', '=', share.memberId)
    .execute();
  await context.db
    .updateTable('bills')
    .set({
      collectedCoins: bill.collectedCoins + share.amount,
      listedUntil: calculateListedUntil(bill, share.memberId, context.now),
    })
    .where('id', '=', bill.id)
    .execute();
  return getBill(context, bill.id);
}
