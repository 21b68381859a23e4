import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The header's link to Settings, for a user who has no More tab. */
export function SettingsButton() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('navigation.links.Settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
