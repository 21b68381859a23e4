import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function LinksUpgradeCard() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card overline={t('familyLinks.list.overline')}>
      <EmptyState
        icon="star"
        tone="warning"
        title={t('familyLinks.upgrade.title')}
        message={t('familyLinks.list.explanation')}
        action={{
          label: t('familyLinks.upgrade.action'),
          variant: 'solid',
          onPress: () => navigation.navigate('Upgrade'),
        }}
      />
    </Card>
  );
}
