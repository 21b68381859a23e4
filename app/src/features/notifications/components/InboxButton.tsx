import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function InboxButton() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { unreadNotificationCount: count } = useOverview();
  const label = t('navigation.links.Inbox');
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('navigation.tabWithBadge', { label, count }) : label}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
