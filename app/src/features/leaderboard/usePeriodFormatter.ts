import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';

import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import type { PeriodSelection } from './periodParams';

/** Returns a function that names a period: "This week", "Feb 1 – Feb 7" or "January 2027". */
export function usePeriodFormatter() {
  const { t, formatDate } = useLocale();
  const { today } = useOverview();
  return function formatPeriod({ period, date }: PeriodSelection): string {
    const { startDate, endDate } = getPeriodRange(period, date);
    if (startDate <= today && today <= endDate) return t(`leaderboard.currentPeriod.${period}`);
    if (period === 'month') return formatDate(startDate, 'monthYear');
    const isCurrentYear = endDate.slice(0, 4) === today.slice(0, 4);
    return t('leaderboard.dateRange', {
      start: formatDate(startDate, isCurrentYear ? 'dayMonthShort' : 'dayMonth'),
      end: formatDate(endDate, isCurrentYear ? 'dayMonthShort' : 'fullDate'),
    });
  };
}
