import { addPeriods, type CalendarDate, type CalendarPeriod, getMonthStart, getWeekStart } from './calendar';

/** How many periods a report covers, the current one included. */
export const REPORT_PERIOD_COUNTS: Record<CalendarPeriod, number> = { daily: 7, weekly: 4, monthly: 6 };

/** Returns the first date of each period of a report, oldest first. */
export function listReportStartDates(period: CalendarPeriod, today: CalendarDate): CalendarDate[] {
  const currentStartDates = { daily: today, weekly: getWeekStart(today), monthly: getMonthStart(today) };
  const periodCount = REPORT_PERIOD_COUNTS[period];
  return Array.from({ length: periodCount }, (_item, index) =>
    addPeriods(currentStartDates[period], period, index + 1 - periodCount),
  );
}
