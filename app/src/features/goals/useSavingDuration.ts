import type { Goal } from '@kaurimi/core/api/goals';
import { countDaysBetween } from '@kaurimi/core/rules/calendar';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

/** Describes how long a reached goal took. */
export function useSavingDuration({ createdAt, reachedAt }: Goal): string {
  const { t } = useLocale();
  const { timeZone } = useFamily();
  const count = countDaysBetween(
    getLocalDate(createdAt, timeZone),
    getLocalDate(reachedAt ?? createdAt, timeZone),
  );
  return count === 0 ? t('goals.trophies.sameDay') : t('goals.trophies.duration', { count });
}
