import type { Bill, BillShare } from '@kaurimi/core/api/bills';
import { countUnpaidPeriods, getBillPeriodStart, getCurrentBillPeriodIndex } from '@kaurimi/core/rules/bills';

import type { FamilyState } from '../../context/types';
import type { BillRow, BillShareRow, BillWithShares } from './tables';

function serializeShare({ today }: FamilyState, bill: BillRow, share: BillShareRow): BillShare {
  const { memberId, weight, amount, unpaidPeriodIndex } = share;
  const unpaidPeriodCount = countUnpaidPeriods(bill, unpaidPeriodIndex, today);
  return {
    memberId,
    weight,
    amount,
    paid: unpaidPeriodCount === 0,
    owedCoins: amount * unpaidPeriodCount,
    unpaidPeriodStart: unpaidPeriodCount === 0 ? null : getBillPeriodStart(bill, unpaidPeriodIndex),
  };
}

export function serializeBill(state: FamilyState, bill: BillWithShares): Bill {
  return {
    ...bill,
    nextPeriodStart: getBillPeriodStart(bill, getCurrentBillPeriodIndex(bill, state.today) + 1),
    shares: bill.shares.map((share) => serializeShare(state, bill, share)),
  };
}
