import { authEndpoints } from '@kaurimi/core/api/auth';

import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { useSendCode } from '../useSendCode';

interface EmailStepProps {
  header: ScreenHeaderProps;
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ header, email, onSent }: EmailStepProps) {
  const { t } = useLocale();
  const form = useSchemaForm(authEndpoints.sendCode.body, { email });
  const sendCode = useSendCode(onSent);
  const submitForm = form.handleSubmit((values) => sendCode.mutate(values.email));
  return (
    <ScreenFrame
      {...header}
      footer={<SubmitButtons label={t('auth.email.submit')} onPress={submitForm} mutation={sendCode} />}
    >
      <Card title={t('auth.email.heading')} description={t('auth.email.explanation')}>
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </ScreenFrame>
  );
}
