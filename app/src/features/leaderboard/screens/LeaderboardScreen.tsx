import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useLocale } from '@/lib/i18n/useLocale';

export function LeaderboardScreen() {
  const { t } = useLocale();
  return <ScreenFrame title={t('navigation.tabs.Leaderboard')} />;
}
