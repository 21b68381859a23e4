import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { MemberRuleLinks } from '@/features/members/components/MemberRuleLinks';
import { UnavailableFrame } from '@/features/members/components/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

export function MemberRulesScreen() {
  const { t } = useLocale();
  const { family, viewer, members } = useOverview();
  if (!viewer.hasParentRights) return <UnavailableFrame title={t('settings.memberRules.title')} />;

  const earners = members.filter(({ role }) => role !== 'parent');
  const parents = members.filter(({ role }) => role === 'parent');
  return (
    <ScreenFrame title={t('settings.memberRules.title')} subtitle={family.name}>
      {[...earners, ...parents].map((member) => (
        <Card
          key={member.id}
          overline={t(`common.role.${member.role}`)}
          title={member.name}
          trailing={<Avatar member={member} />}
        >
          <MemberRuleLinks member={member} />
        </Card>
      ))}
    </ScreenFrame>
  );
}
