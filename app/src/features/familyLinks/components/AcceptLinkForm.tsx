import { relativeEndpoints } from '@kaurimi/core/api/familyLinks';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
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
      <SubmitButtons label={t('familyLinks.accept.submit')} onPress={submitForm} mutation={acceptance} />
    </>
  );
}
