import { Card } from '@/components/ui/Card';
import { SettingsLink } from '@/components/ui/SettingsLink';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DeletionLinksCard({ canDeleteFamily }: { canDeleteFamily: boolean }) {
  const { t } = useLocale();
  const { navigate } = useAppNavigation();
  return (
    <Card title={t('settings.deletion.title')}>
      <SettingsLink
        icon="person-remove"
        tone="danger"
        title={t('settings.deleteAccount.title')}
        onPress={() => navigate('DeleteAccount')}
      />
      {canDeleteFamily && (
        <SettingsLink
          icon="trash"
          tone="danger"
          title={t('settings.deleteFamily.title')}
          onPress={() => navigate('DeleteFamily')}
        />
      )}
    </Card>
  );
}
