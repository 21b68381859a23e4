import { hasPremiumHistory } from '@kaurimi/core/rules/plan';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { LapsedNotice } from '@/features/plan/components/LapsedNotice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { LinkListCard } from '../components/LinkListCard';
import { LinksUpgradeCard } from '../components/LinksUpgradeCard';

/** Has no PremiumGate, because sending gifts to another family works on every plan. */
export function FamilyLinksScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const family = useFamily();
  const { role, hasParentRights } = useViewer();
  const title = t('navigation.links.FamilyLinks');
  const canCreateLink = hasParentRights && family.plan === 'premium';
  const openForm = () => navigation.navigate('NewFamilyLink');

  if (role === 'child') return <UnavailableFrame title={title} />;
  return (
    <ScreenFrame
      title={title}
      subtitle={t('familyLinks.subtitle')}
      footer={
        canCreateLink && (
          <ActionButtons primary={{ label: t('familyLinks.new'), icon: 'add', onPress: openForm }} />
        )
      }
    >
      {hasParentRights && (
        <>
          <LapsedNotice />
          {hasPremiumHistory(family) ? <LinkListCard /> : <LinksUpgradeCard />}
        </>
      )}
      <Card overline={t('familyLinks.outgoing.overline')}>
        <ListRow
          leading={<IconTile icon="gift" tone="warning" />}
          title={t('auth.start.relative')}
          subtitle={t('familyLinks.outgoing.hint')}
          onPress={() => navigation.navigate('RelativeHome')}
        />
      </Card>
    </ScreenFrame>
  );
}
