import type { Member } from '@kaurimi/core/api/members';
import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { AddMemberForm } from '../components/AddMemberForm';
import { InviteCodePanel } from '../components/InviteCodePanel';

export function AddMemberScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const navigation = useAppNavigation();
  const [addedMember, setAddedMember] = useState<Member | null>(null);
  if (!hasParentRights) return <UnavailableFrame title={t('members.add.title')} />;
  if (!addedMember?.inviteCode) return <AddMemberForm onAdded={setAddedMember} />;

  const { name } = addedMember;
  return (
    <ScreenFrame
      title={t('auth.join.label')}
      footer={<ActionButtons primary={{ label: t('common.done'), onPress: navigation.goBack }} />}
    >
      <Notice tone="good" message={t('members.add.success', { name })} />
      <Card title={t('members.invite.heading', { name })} trailing={<Avatar member={addedMember} />}>
        <InviteCodePanel member={addedMember} inviteCode={addedMember.inviteCode} />
      </Card>
      {addedMember.role === 'child' && (
        <Notice tone="neutral" message={t('members.add.noDevice', { name })} />
      )}
    </ScreenFrame>
  );
}
