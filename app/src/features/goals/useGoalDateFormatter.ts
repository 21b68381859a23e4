import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

/** Returns a formatter that includes the year unless it is the current one. */
export function useGoalDateFormatter(): (date: CalendarDate) => string {
  const { formatDate } = useLocale();
  const currentYear = useOverview().today.slice(0, 4);
  return (date) => formatDate(date, date.startsWith(currentYear) ? 'dayMonth' : 'fullDate');
}
