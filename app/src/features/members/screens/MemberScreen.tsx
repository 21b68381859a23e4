import { isFamilyOwner } from '@kaurimi/core/rules/members';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MemberCoinLinks } from '../components/MemberCoinLinks';
import { MemberDevicesCard } from '../components/MemberDevicesCard';
import { MemberListRow } from '../components/MemberListRow';
import { ParentRightsCard } from '../components/ParentRightsCard';
import { RemoveMemberButton } from '../components/RemoveMemberButton';
import { useMemberRemoval } from '../useMemberRemoval';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useLocale();
  const { family, viewer } = useOverview();
  const navigation = useAppNavigation();
  const member = useManagedMember(route.params?.memberId);
  const removal = useMemberRemoval();
  if (!member) return <UnavailableFrame title={t('navigation.links.Members')} />;

  const isOwner = isFamilyOwner(family, member);
  return (
    <ScreenFrame title={member.name} subtitle={family.name}>
      <Card>
        <MemberListRow profile={member} avatarSize={72} />
        <Button
          variant="outline"
          icon="pencil"
          label={t('members.detail.edit')}
          onPress={() => navigation.navigate('EditMember', { memberId: member.id })}
        />
      </Card>
      <MemberDevicesCard member={member} />
      {member.role === 'adult' && <ParentRightsCard member={member} />}
      <MemberCoinLinks member={member} />
      {isOwner && <Notice tone="neutral" message={t('members.detail.owner', { name: member.name })} />}
      {!isOwner && member.id !== viewer.id && <RemoveMemberButton member={member} removal={removal} />}
    </ScreenFrame>
  );
}
