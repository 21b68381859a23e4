import type { Member } from '@kaurimi/core/api/members';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MemberRuleLinks } from './MemberRuleLinks';

export function MemberCoinLinks({ member }: { member: Member }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card overline={t('navigation.sections.coins')} title={t('members.links.title')}>
      <ListRow
        leading={<IconTile icon="wallet" tone="warning" size={40} />}
        title={t('members.links.overview')}
        onPress={() => navigation.navigate('MemberOverview', { memberId: member.id })}
      />
      <ListRow
        leading={<IconTile icon="calendar" tone="warning" size={40} />}
        title={t('navigation.links.Allowances')}
        onPress={() => navigation.navigate('Allowances')}
      />
      <MemberRuleLinks member={member} />
    </Card>
  );
}
