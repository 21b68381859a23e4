import { type BillPayment, billRefusals } from '@kaurimi/core/api/bills';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { countUnpaidPeriods, getBillPeriodStart } from '@kaurimi/core/rules/bills';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';

import type { MemberContext, MemberWriteContext } from '../../context/types';
import { postEntries } from '../../ledger/postEntries';
import { getBill } from './queries';
import type { BillShareRow, BillWithShares } from './tables';

const SETTLED_BILL_VISIBILITY_MS = 7 * DAY_MS;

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

/** A holiday fund is never settled, because it keeps showing its collected coins. */
function isSettledByPayment(bill: BillWithShares, paidShare: BillShareRow): boolean {
  if (bill.recurrence !== 'none' || bill.kind === 'holiday_fund') return false;
  return bill.shares.every((share) => share === paidShare || share.unpaidPeriodIndex > 0);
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
      listedUntil: isSettledByPayment(bill, share)
        ? addMilliseconds(context.now, SETTLED_BILL_VISIBILITY_MS).toISOString()
        : null,
    })
    .where('id', '=', bill.id)
    .execute();
  return getBill(context, bill.id);
}
