import { apportionCoins } from './apportion';
import { addPeriods, type CalendarDate, getPeriodIndex } from './calendar';
import type { Recurrence } from './recurrence';

export interface BillSchedule {
  recurrence: Recurrence;
  /** The first day of period 0. */
  startDate: CalendarDate;
}

/** Splits `total` by the payers' positive integer weights. The amounts sum to `total`. */
export function splitBill<Payer extends { weight: number }>(
  total: number,
  payers: Payer[],
): (Payer & { amount: number })[] {
  const weights = payers.map(({ weight }) => weight);
  const amounts = apportionCoins(total, weights);
  return payers.map((payer, index) => ({ ...payer, amount: amounts[index] ?? 0 }));
}

/** Never negative, although a change of time zone can move `today` before `startDate`. */
export function getCurrentBillPeriodIndex(schedule: BillSchedule, today: CalendarDate): number {
  if (schedule.recurrence === 'none') return 0;
  return Math.max(0, getPeriodIndex(schedule.startDate, schedule.recurrence, today));
}

/** Returns null when the bill does not recur and `periodIndex` is past its only period. */
export function getBillPeriodStart(schedule: BillSchedule, periodIndex: number): CalendarDate | null {
  if (schedule.recurrence === 'none') return periodIndex === 0 ? schedule.startDate : null;
  return addPeriods(schedule.startDate, schedule.recurrence, periodIndex);
}

/** Counts the periods from `unpaidPeriodIndex` to the one that contains `today`, inclusive. */
export function countUnpaidPeriods(
  schedule: BillSchedule,
  unpaidPeriodIndex: number,
  today: CalendarDate,
): number {
  return Math.max(0, getCurrentBillPeriodIndex(schedule, today) - unpaidPeriodIndex + 1);
}

/** Splitting a one-time bill again after a payment would make its payments differ from its total. */
export function hasFrozenShares(bill: { recurrence: Recurrence; collectedCoins: number }): boolean {
  return bill.recurrence === 'none' && bill.collectedCoins > 0;
}
