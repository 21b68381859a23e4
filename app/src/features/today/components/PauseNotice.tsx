import type { TaskPause } from '@kaurimi/core/rules/pauses';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

export function PauseNotice({ pause }: { pause: TaskPause }) {
  const { t, formatDate } = useLocale();
  const message = pause.endDate
    ? t('today.paused.untilDate', { date: formatDate(pause.endDate, 'weekdayDate') })
    : t('today.paused.untilResumed');
  return <Notice icon="sunny" title={t('today.paused.title')} message={message} />;
}
