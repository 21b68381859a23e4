import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { DAY_MS } from './duration';

// Dates parse as UTC midnight, where every day has DAY_MS. dayjs handles months and years.
dayjs.extend(utc);

/** A calendar date without a time zone, as YYYY-MM-DD. String order equals date order. */
export type CalendarDate = string;
export type CalendarPeriod = 'daily' | 'weekly' | 'monthly';

function formatCalendarDate(value: Date | dayjs.Dayjs): CalendarDate {
  return value.toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Clamps to the last day of a shorter month: 31 January + 1 is 28 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatCalendarDate(dayjs.utc(date).add(monthCount, 'month'));
}

/** Always pass the original anchor: stepping from a clamped date would lose the day of the month. */
export function addPeriods(anchor: CalendarDate, period: CalendarPeriod, periodCount: number): CalendarDate {
  if (period === 'monthly') return addMonths(anchor, periodCount);
  return addDays(anchor, period === 'weekly' ? periodCount * 7 : periodCount);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns the largest index for which `addPeriods(anchor, period, index)` is not after `date`. */
export function getPeriodIndex(anchor: CalendarDate, period: CalendarPeriod, date: CalendarDate): number {
  if (period === 'daily') return countDaysBetween(anchor, date);
  if (period === 'weekly') return Math.floor(countDaysBetween(anchor, date) / 7);
  const monthCount = dayjs.utc(getMonthStart(date)).diff(dayjs.utc(getMonthStart(anchor)), 'month');
  return addMonths(anchor, monthCount) <= date ? monthCount : monthCount - 1;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first date of the day, Monday-to-Sunday week or month that contains `date`. */
export function getPeriodStart(period: CalendarPeriod, date: CalendarDate): CalendarDate {
  if (period === 'daily') return date;
  return period === 'weekly' ? getWeekStart(date) : getMonthStart(date);
}

/** Lists the first dates of `periodCount` periods, oldest first. The last period contains `today`. */
export function listRecentPeriodStarts(
  period: CalendarPeriod,
  today: CalendarDate,
  periodCount: number,
): CalendarDate[] {
  const currentStartDate = getPeriodStart(period, today);
  return Array.from({ length: periodCount }, (_, index) =>
    addPeriods(currentStartDate, period, index + 1 - periodCount),
  );
}

/** Lists `firstDate` and its successors by `getNextDate`, up to `lastDate` inclusive. */
export function listDates(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  getNextDate: (afterDate: CalendarDate) => CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = firstDate; date <= lastDate; date = getNextDate(date)) dates.push(date);
  return dates;
}

export function calculateAge(birthday: CalendarDate, today: CalendarDate): number {
  return dayjs.utc(today).diff(dayjs.utc(birthday), 'year');
}

/** Returns the first anniversary on or after `today`. 29 February maps to the 28th in common years. */
export function getNextBirthday(birthday: CalendarDate, today: CalendarDate): CalendarDate {
  const yearCount = dayjs.utc(today).year() - dayjs.utc(birthday).year();
  const anniversary = addMonths(birthday, yearCount * 12);
  return anniversary >= today ? anniversary : addMonths(birthday, (yearCount + 1) * 12);
}
