import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { MemberRuleLinks } from '@/features/members/components/MemberRuleLinks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { sortEarnersFirst } from '@/lib/sortEarnersFirst';

export function MemberRulesScreen() {
  const { t } = useLocale();
  const { family, viewer, members } = useOverview();
  if (!viewer.hasParentRights) return <UnavailableFrame title={t('settings.memberRules.title')} />;

  return (
    <ScreenFrame title={t('settings.memberRules.title')} subtitle={family.name}>
      {sortEarnersFirst(members).map((member) => (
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
