import { Column } from '@/components/layout/Column';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { MenuLink } from '../components/MenuLink';

export function MoreScreen() {
  const { t } = useLocale();
  const { family, viewer, unreadNotificationCount } = useOverview();
  return (
    <ScreenFrame title={t('navigation.tabs.More')} subtitle={family.name}>
      <Card overline={t('navigation.sections.account')}>
        <Column gap="xs">
          <MenuLink screen="Inbox" newCount={unreadNotificationCount} />
          <MenuLink screen="Achievements" />
          <MenuLink screen="Settings" />
        </Column>
      </Card>
      <Card overline={t('navigation.sections.family')}>
        <Column gap="xs">
          <MenuLink screen="Members" />
          <MenuLink screen="Challenges" />
          {viewer.role !== 'child' && <MenuLink screen="FamilyLinks" />}
        </Column>
      </Card>
      <Card overline={t('navigation.sections.coins')}>
        <Column gap="xs">
          {viewer.hasParentRights && <MenuLink screen="Allowances" />}
          <MenuLink screen="Market" />
          <MenuLink screen="Bills" />
          <MenuLink screen="Cashout" />
          <MenuLink screen="SendCoins" />
          <MenuLink screen="History" />
          <MenuLink screen="Reports" />
        </Column>
      </Card>
    </ScreenFrame>
  );
}
