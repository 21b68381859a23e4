import type { CalendarDate, CalendarPeriod } from '@kaurimi/core/rules/calendar';

export interface AllowanceRow {
  id: string;
  memberId: string;
  familyId: string;
  amount: number;
  period: CalendarPeriod;
  startDate: CalendarDate;
  paused: boolean;
  /** Not advanced while `paused` is set. */
  nextPaymentDate: CalendarDate;
  paidThroughDate: CalendarDate | null;
  /** When the payment job next loads this row. null when paused or when the member was removed. */
  checkAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    allowances: AllowanceRow;
  }
}
