import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { NotificationSettingsCard } from '@/features/notifications/components/NotificationSettingsCard';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHome } from '@/lib/session/useOverview';

import { AccountCard } from '../components/AccountCard';
import { DeletionLinksCard } from '../components/DeletionLinksCard';
import { ParentSettingsCards } from '../components/ParentSettingsCards';

export function SettingsScreen() {
  const { t } = useLocale();
  const { user, overview } = useHome();
  const hasParentRights = overview?.viewer.hasParentRights ?? false;
  const hasAccount = Boolean(user ?? overview?.viewer.userId);
  return (
    <ScreenFrame title={t('navigation.links.Settings')} subtitle={overview?.family.name}>
      <AccountCard />
      {hasParentRights && <ParentSettingsCards />}
      {/* Notifications go to members only. */}
      {overview && <NotificationSettingsCard />}
      {hasAccount && <DeletionLinksCard canDeleteFamily={hasParentRights} />}
    </ScreenFrame>
  );
}
