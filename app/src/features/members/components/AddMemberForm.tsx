import type { Member, Role } from '@kaurimi/core/api/members';
import { useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { useAddMemberForm } from '../useAddMemberForm';
import { ProfileFields } from './ProfileFields';

const ROLES: Role[] = ['child', 'adult', 'parent'];

export function AddMemberForm({ onAdded }: { onAdded(member: Member): void }) {
  const { t } = useLocale();
  const { family, profiles } = useOverview();
  const { form, avatar, creation, submitForm } = useAddMemberForm(onAdded);
  const { value: role, onChange: changeRole } = useController({ control: form.control, name: 'role' }).field;
  const footer = <SubmitButtons label={t('members.add.action')} onPress={submitForm} mutation={creation} />;
  return (
    <ScreenFrame title={t('members.add.title')} subtitle={family.name} footer={footer}>
      <Card>
        <ProfileFields control={form.control} avatar={avatar} colorIndex={profiles.length}>
          <ChoiceGroup
            label={t('members.form.role')}
            hint={t(`members.form.roleHint.${role}`)}
            choices={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
            value={role}
            onChange={changeRole}
          />
        </ProfileFields>
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty || avatar.isDirty} mutation={creation} />
    </ScreenFrame>
  );
}
