import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { type Locale, useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

function formatDay(date: CalendarDate, today: CalendarDate, { t, formatDate }: Locale): string {
  if (date === today) return t('approvals.queue.today');
  return date === addDays(today, -1) ? t('approvals.queue.yesterday') : formatDate(date, 'weekdayDate');
}

export const QueueDayHeading = memo(function QueueDayHeading({ date }: { date: CalendarDate }) {
  const locale = useLocale();
  const { today } = useOverview();
  return (
    <AppText variant="captionStrong" color="secondary" role="heading" aria-level={3}>
      {formatDay(date, today, locale)}
    </AppText>
  );
});
