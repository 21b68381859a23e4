import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PinSavedFrame({ title }: { title: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame
      title={title}
      footer={<ActionButtons primary={{ label: t('common.done'), onPress: navigation.goBack }} />}
    >
      <Card>
        <EmptyState
          icon="shield-checkmark"
          tone="good"
          title={t('settings.pin.savedTitle')}
          message={t('settings.pin.savedMessage')}
        />
      </Card>
    </ScreenFrame>
  );
}
