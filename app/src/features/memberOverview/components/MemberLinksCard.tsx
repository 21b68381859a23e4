import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PauseRow } from './PauseRow';

const LINKS = [
  { screenName: 'History', icon: 'receipt', titleKey: 'navigation.links.History' },
  { screenName: 'Savings', icon: 'trending-up', titleKey: 'common.bucket.savings' },
  { screenName: 'Achievements', icon: 'ribbon', titleKey: 'navigation.links.Achievements' },
  { screenName: 'Member', icon: 'person', titleKey: 'approvals.memberSettings' },
] as const;

export function MemberLinksCard({ memberId }: { memberId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card>
      {LINKS.map(({ screenName, icon, titleKey }) => (
        <ListRow
          key={screenName}
          leading={<IconTile icon={icon} />}
          title={t(titleKey)}
          onPress={() => navigation.navigate(screenName, { memberId })}
        />
      ))}
      <PauseRow memberId={memberId} />
    </Card>
  );
}
