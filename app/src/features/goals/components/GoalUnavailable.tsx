import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function GoalUnavailable() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={t('goals.detail.title')}>
      <EmptyState
        icon="flag"
        title={t('goals.detail.unavailable')}
        message={t('goals.detail.unavailableMessage')}
        action={{
          label: t('goals.detail.seeGoals'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Goals' }, { pop: true }),
        }}
      />
    </ScreenFrame>
  );
}
