import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import type { Generated, Selectable } from 'kysely';

/** Exists for each member whose interest settings were ever saved. */
interface InterestScheduleTable {
  memberId: string;
  familyId: string;
  /** null while the rate is 0. */
  nextPaymentDate: CalendarDate | null;
  /** The latest settled payment date, even if its interest was 0 coins. */
  lastPaymentDate: CalendarDate | null;
  totalInterest: Generated<number>;
  /** When the payment job next loads this row. null when the rate is 0 or the member was removed. */
  checkAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    interestSchedules: InterestScheduleTable;
  }
}

export type InterestScheduleRow = Selectable<InterestScheduleTable>;
