import {
  addDays,
  addMonths,
  addPeriods,
  type CalendarDate,
  type CalendarPeriod,
  getPeriodIndex,
  listDates,
} from './calendar';

/** A new allowance with a past `startDate` pays no period that began more than this many months ago. */
const MAX_BACKDATED_MONTHS = 24;

/** Each period is paid on its first day. `startDate` is the first day of the first period. */
export interface AllowanceSchedule {
  period: CalendarPeriod;
  startDate: CalendarDate;
}

/** Returns the first payment date that is strictly after `afterDate`. */
export function getNextAllowanceDate(schedule: AllowanceSchedule, afterDate: CalendarDate): CalendarDate {
  const { startDate, period } = schedule;
  if (afterDate < startDate) return startDate;
  return addPeriods(startDate, period, getPeriodIndex(startDate, period, afterDate) + 1);
}

/** Lists the payment dates from `firstDate`, which must be a payment date, to `lastDate` inclusive. */
export function listAllowanceDates(
  schedule: AllowanceSchedule,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate[] {
  return listDates(firstDate, lastDate, (date) => getNextAllowanceDate(schedule, date));
}

/**
 * Returns the first payment date of an allowance that is saved on `today`. Only a new allowance, whose
 * `previous` is undefined, pays for past dates. An edited one also skips the days that are already paid.
 */
export function getFirstAllowanceDate(
  schedule: AllowanceSchedule,
  previous: { paidThroughDate: CalendarDate | null } | undefined,
  today: CalendarDate,
): CalendarDate {
  if (previous?.paidThroughDate && previous.paidThroughDate >= today) {
    return getNextAllowanceDate(schedule, previous.paidThroughDate);
  }
  const earliestDate = previous ? today : addMonths(today, -MAX_BACKDATED_MONTHS);
  return getNextAllowanceDate(schedule, addDays(earliestDate, -1));
}
