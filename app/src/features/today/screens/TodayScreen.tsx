import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useLocale } from '@/lib/i18n/useLocale';

export function TodayScreen() {
  const { t } = useLocale();
  return <ScreenFrame title={t('navigation.tabs.Home')} />;
}
