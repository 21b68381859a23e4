import { authEndpoints } from '@kaurimi/core/api/auth';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function InviteCodeForm({ joinFamily }: { joinFamily(inviteCode: string): Promise<void> }) {
  const { t } = useLocale();
  const form = useSchemaForm(authEndpoints.acceptInvite.body, { inviteCode: '' });
  const join = useGuardedMutation({ mutationFn: joinFamily });
  const submitForm = form.handleSubmit(({ inviteCode }) => join.mutate(inviteCode));
  return (
    <ScreenFrame
      title={t('auth.join.title')}
      footer={<SubmitButtons label={t('auth.join.submit')} onPress={submitForm} mutation={join} />}
    >
      <Card title={t('auth.join.heading')} description={t('auth.join.explanation')}>
        <CodeField
          control={form.control}
          name="inviteCode"
          type="invite"
          label={t('auth.join.label')}
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </ScreenFrame>
  );
}
