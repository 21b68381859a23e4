import type { Member } from '@kaurimi/core/api/members';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import type { ScreenProps } from '@/navigation/types';

import { ProfileFields } from '../components/ProfileFields';
import { useEditMemberForm } from '../useEditMemberForm';

function EditMemberForm({ member }: { member: Member }) {
  const { t } = useLocale();
  const { form, avatar, update, submitForm } = useEditMemberForm(member);
  const footer = <SubmitButtons label={t('common.save')} onPress={submitForm} mutation={update} />;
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
