import type { TaskPause } from '@kaurimi/core/rules/pauses';

import type { Locale } from '@/lib/i18n/useLocale';

export function describePauseEnd({ endDate }: TaskPause, { t, formatDate }: Locale): string {
  if (endDate === null) return t('approvals.pause.untilResumed');
  return t('approvals.pause.throughDate', { date: formatDate(endDate, 'weekdayDate') });
}
