import type { Challenge } from '@kaurimi/core/api/challenges';
import { countDaysBetween } from '@kaurimi/core/rules/calendar';

import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

export function ChallengeStatusPill({ status, endDate }: Pick<Challenge, 'status' | 'endDate'>) {
  const { t } = useLocale();
  const { today } = useOverview();
  if (status === 'won') return <Pill tone="good" icon="trophy" label={t('challenges.status.won')} />;
  if (status === 'expired') return <Pill icon="flag" label={t('challenges.status.expired')} />;
  if (endDate === today) return <Pill tone="warning" icon="alarm" label={t('challenges.status.lastDay')} />;
  const remainingDayCount = countDaysBetween(today, endDate) + 1;
  return (
    <Pill
      tone="accent"
      icon="hourglass"
      label={t('challenges.status.daysLeft', { days: remainingDayCount })}
    />
  );
}
