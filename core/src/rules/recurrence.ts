import {
  addDays,
  addPeriods,
  type CalendarDate,
  type CalendarPeriod,
  countDaysBetween,
  getIsoWeekday,
  getPeriodIndex,
  getPeriodStart,
} from './calendar';

export type Recurrence = 'none' | CalendarPeriod;

export interface Schedule {
  recurrence: Recurrence;
  /** For `daily` only: the ISO weekdays on which it occurs. Empty means every day. */
  weekdays: number[];
  /** The due date of the first occurrence. Later ones keep its weekday or day of the month. */
  startDate: CalendarDate;
}

/** One payable instance of a task: a day, a Monday-to-Sunday week, a calendar month, or all time. */
export interface Occurrence {
  /** 0 for the first occurrence. */
  index: number;
  startDate: CalendarDate;
  /** Inclusive. null for a task that does not recur. */
  endDate: CalendarDate | null;
  dueDate: CalendarDate;
}

function occursOnWeekday({ weekdays }: Schedule, date: CalendarDate): boolean {
  return weekdays.length === 0 || weekdays.includes(getIsoWeekday(date));
}

function countEarlierDailyOccurrences(schedule: Schedule, date: CalendarDate): number {
  const dayCount = countDaysBetween(schedule.startDate, date);
  if (schedule.weekdays.length === 0) return dayCount;
  const partialWeekDates = Array.from({ length: dayCount % 7 }, (_, index) => addDays(date, -index - 1));
  const partialWeekCount = partialWeekDates.filter((earlierDate) =>
    occursOnWeekday(schedule, earlierDate),
  ).length;
  return Math.floor(dayCount / 7) * schedule.weekdays.length + partialWeekCount;
}

/**
 * Returns the occurrence that work done on `workDate` counts for, or null on an unscheduled weekday.
 * Work done before the first occurrence counts for the first.
 */
export function getOccurrence(schedule: Schedule, workDate: CalendarDate): Occurrence | null {
  const { recurrence, startDate: anchor } = schedule;
  const date = workDate < anchor ? anchor : workDate;
  if (recurrence === 'none') return { index: 0, startDate: anchor, endDate: null, dueDate: anchor };
  if (recurrence === 'daily') {
    if (!occursOnWeekday(schedule, date)) return null;
    return {
      index: countEarlierDailyOccurrences(schedule, date),
      startDate: date,
      endDate: date,
      dueDate: date,
    };
  }
  const startDate = getPeriodStart(recurrence, date);
  const index = getPeriodIndex(getPeriodStart(recurrence, anchor), recurrence, startDate);
  const endDate = addDays(addPeriods(startDate, recurrence, 1), -1);
  return { index, startDate, endDate, dueDate: addPeriods(anchor, recurrence, index) };
}

/** Returns the occurrence of `date`, or the next one when `date` is an unscheduled weekday. */
export function getUpcomingOccurrence(schedule: Schedule, date: CalendarDate): Occurrence {
  const searchDate = date < schedule.startDate ? schedule.startDate : date;
  return getOccurrence(schedule, searchDate) ?? getUpcomingOccurrence(schedule, addDays(searchDate, 1));
}

export function getNextOccurrence(schedule: Schedule, occurrence: Occurrence): Occurrence | null {
  return occurrence.endDate === null ? null : getUpcomingOccurrence(schedule, addDays(occurrence.endDate, 1));
}

/** Lists the occurrences that overlap the inclusive range. */
export function listOccurrences(
  schedule: Schedule,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let occurrence: Occurrence | null = getUpcomingOccurrence(schedule, startDate);
  while (occurrence && occurrence.startDate <= endDate) {
    occurrences.push(occurrence);
    occurrence = getNextOccurrence(schedule, occurrence);
  }
  return occurrences;
}

export function isDateInOccurrence(occurrence: Occurrence, date: CalendarDate): boolean {
  return occurrence.endDate === null
    ? date >= occurrence.startDate
    : date >= occurrence.startDate && date <= occurrence.endDate;
}

/** Returns the turn order after `turnCount` turns. A negative `turnCount` goes back. */
export function rotateTurnOrder(memberIds: string[], turnCount: number): string[] {
  const splitIndex = turnCount % (memberIds.length || 1);
  return [...memberIds.slice(splitIndex), ...memberIds.slice(0, splitIndex)];
}
