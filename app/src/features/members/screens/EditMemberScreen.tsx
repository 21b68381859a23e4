import type { Member } from '@kaurimi/core/api/members';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ScreenProps } from '@/navigation/types';

import { ProfileFields } from '../components/ProfileFields';
import { UnavailableFrame } from '../components/UnavailableFrame';
import { useManagedMember } from '../useManagedMember';
import { useEditMemberForm } from '../useMemberForms';

function EditMemberForm({ member }: { member: Member }) {
  const { t } = useLocale();
  const { form, avatar, update, submitForm } = useEditMemberForm(member);
  const footer = (
    <ActionButtons
      primary={{ label: t('common.save'), onPress: submitForm, isLoading: update.isPending }}
      error={update.error}
    />
  );
  return (
    <ScreenFrame title={t('members.detail.edit')} subtitle={member.name} footer={footer}>
      <Card>
        <ProfileFields control={form.control} avatar={avatar} colorIndex={member.colorIndex} />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty || avatar.isDirty} mutation={update} />
    </ScreenFrame>
  );
}

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>) {
  const { t } = useLocale();
  const member = useManagedMember(route.params?.memberId);
  if (!member) return <UnavailableFrame title={t('members.detail.edit')} />;
  return <EditMemberForm key={member.id} member={member} />;
}
