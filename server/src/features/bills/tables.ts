import type { BillKind } from '@kaurimi/core/api/bills';
import type { Recurrence } from '@kaurimi/core/rules/recurrence';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface BillTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  kind: BillKind;
  title: string;
  total: number;
  recurrence: Recurrence;
  startDate: string;
  /** A running sum of the bill's payments, so that listing bills reads no ledger rows. */
  collectedCoins: Generated<number>;
  /** Set when a one-time bill is fully paid. After this instant, GET /bills omits it. */
  listedUntil: string | null;
  deletedAt: string | null;
}

export interface BillShareRow {
  billId: string;
  memberId: string;
  payerIndex: number;
  weight: number;
  amount: number;
  /** The period that the next payment is for. Periods are paid in order. */
  unpaidPeriodIndex: number;
  /** False for a former payer. The row is kept so that adding them again cannot reopen a paid period. */
  isActive: boolean;
}

declare module '../../db/tables' {
  interface Tables {
    bills: BillTable;
    billShares: BillShareRow;
  }
}

export type BillRow = Selectable<BillTable>;

export interface BillWithShares extends BillRow {
  /** The active shares of current members, in payer order. */
  shares: BillShareRow[];
}
