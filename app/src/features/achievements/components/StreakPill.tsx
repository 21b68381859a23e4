import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

export function StreakPill({ streakDays }: { streakDays: number }) {
  const { t } = useLocale();
  if (streakDays === 0) return <Pill icon="flame-outline" label={t('achievements.streak.none')} />;
  return <Pill icon="flame" tone="warning" label={t('achievements.streak.days', { count: streakDays })} />;
}
