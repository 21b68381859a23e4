import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';

import type { BillWithShares } from './tables';

const SETTLED_BILL_VISIBILITY_MS = 7 * DAY_MS;

/**
 * Returns the bill's `listedUntil` once `memberId` owes nothing, or null while the bill is unsettled. A holiday
 * fund is never settled, because it keeps showing its collected coins.
 */
export function calculateListedUntil(bill: BillWithShares, memberId: string, now: Date): string | null {
  if (bill.recurrence !== 'none' || bill.kind === 'holiday_fund') return null;
  const isSettled = bill.shares.every((share) => share.memberId === memberId || share.unpaidPeriodIndex > 0);
  return isSettled ? addMilliseconds(now, SETTLED_BILL_VISIBILITY_MS).toISOString() : null;
}
