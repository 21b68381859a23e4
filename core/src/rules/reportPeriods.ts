import { type CalendarDate, type CalendarPeriod, listRecentPeriodStarts } from './calendar';

/** How many periods a report covers, the current one included. */
export const REPORT_PERIOD_COUNTS: Record<CalendarPeriod, number> = { daily: 7, weekly: 4, monthly: 6 };

/** Returns the first date of each period of a report, oldest first. */
export function listReportStartDates(period: CalendarPeriod, today: CalendarDate): CalendarDate[] {
  return listRecentPeriodStarts(period, today, REPORT_PERIOD_COUNTS[period]);
}
