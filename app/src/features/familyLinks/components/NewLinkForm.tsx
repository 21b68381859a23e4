import {
  familyLinkEndpoints,
  type IssuedFamilyLink,
  type NewFamilyLink,
} from '@kaurimi/core/api/familyLinks';
import { useController } from 'react-hook-form';

import { buildMemberChoices } from '@/components/form/buildMemberChoices';
import { CheckboxChips } from '@/components/form/CheckboxChips';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function NewLinkForm({ onCreated }: { onCreated(link: IssuedFamilyLink): void }) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const profiles = useProfiles();
  const children = profiles.filter(({ role }) => role === 'child');
  const form = useSchemaForm(familyLinkEndpoints.create.body, {
    relativeName: '',
    memberIds: children.map(({ id }) => id),
  });
  const memberIds = useController({ control: form.control, name: 'memberIds' });
  const creation = useGuardedMutation({
    mutationFn: (body: NewFamilyLink) => callServer(familyLinkEndpoints.create, { body }),
    onSuccess: onCreated,
  });
  const submitForm = form.handleSubmit((body) => creation.mutate(body));
  return (
    <ScreenFrame
      title={t('familyLinks.new')}
      footer={<SubmitButtons label={t('familyLinks.form.submit')} onPress={submitForm} mutation={creation} />}
    >
      <Card>
        <TextField
          control={form.control}
          name="relativeName"
          label={t('familyLinks.form.name')}
          hint={t('familyLinks.form.nameHint')}
          autoCapitalize="words"
        />
        <CheckboxChips
          label={t('familyLinks.form.members')}
          choices={buildMemberChoices(profiles)}
          values={memberIds.field.value}
          onChange={memberIds.field.onChange}
          error={memberIds.fieldState.error?.message}
        />
      </Card>
      <Notice icon="shield-checkmark" message={t('familyLinks.form.privacy')} />
      <DiscardGuard isDirty={form.formState.isDirty} mutation={creation} />
    </ScreenFrame>
  );
}
