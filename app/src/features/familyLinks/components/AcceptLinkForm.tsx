import { relativeEndpoints } from '@kaurimi/core/api/familyLinks';

import { CodeField } from '@/components/form/CodeField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useServerCall } from '@/features/auth/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function AcceptLinkForm({ onAccepted }: { onAccepted?(): void }) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const form = useSchemaForm(relativeEndpoints.acceptLink.body, { code: '' });
  const acceptance = useGuardedMutation({
    mutationFn: (code: string) => callServer(relativeEndpoints.acceptLink, { body: { code } }),
    onSuccess: onAccepted,
  });
  const submitForm = form.handleSubmit(({ code }) => acceptance.mutate(code));
  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        type="invite"
        label={t('familyLinks.code.label')}
        hint={t('familyLinks.accept.emailHint')}
        onSubmitEditing={() => submitForm()}
      />
      <ActionButtons
        primary={{
          label: t('familyLinks.accept.submit'),
          onPress: submitForm,
          isLoading: acceptance.isPending,
        }}
        error={acceptance.error}
      />
    </>
  );
}
