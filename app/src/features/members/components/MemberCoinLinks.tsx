import type { Member } from '@kaurimi/core/api/members';

import { Card } from '@/components/ui/Card';
import { SettingsLink } from '@/components/ui/SettingsLink';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MemberRuleLinks } from './MemberRuleLinks';

export function MemberCoinLinks({ member }: { member: Member }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card overline={t('navigation.sections.coins')} title={t('members.links.title')}>
      <SettingsLink
        icon="wallet"
        tone="warning"
        title={t('members.links.overview')}
        onPress={() => navigation.navigate('MemberOverview', { memberId: member.id })}
      />
      <SettingsLink
        icon="calendar"
        tone="warning"
        title={t('navigation.links.Allowances')}
        onPress={() => navigation.navigate('Allowances')}
      />
      <MemberRuleLinks member={member} />
    </Card>
  );
}
