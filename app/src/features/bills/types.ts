import type { Bill, BillPayment } from '@kaurimi/core/api/bills';

/** Captured when Pay is tapped, so a refetch cannot change which period the confirmation pays. */
export interface PaymentTarget {
  bill: Bill;
  payment: BillPayment;
}
