import { signInCodeSchema } from '@kaurimi/core/api/fields';
import { z } from 'zod';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { useSendCode } from '../useSendCode';
import { ResendCodeButton } from './ResendCodeButton';

const codeFormSchema = z.object({ code: signInCodeSchema });

interface CodeStepProps {
  header: ScreenHeaderProps;
  email: string;
  verifyCode(body: { email: string; code: string }): Promise<unknown>;
  onChangeEmail(): void;
}

export function CodeStep({ header, email, verifyCode, onChangeEmail }: CodeStepProps) {
  const { t } = useLocale();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const resendCode = useSendCode();
  const verification = useGuardedMutation({ mutationFn: (code: string) => verifyCode({ email, code }) });
  const submitForm = form.handleSubmit(({ code }) => verification.mutate(code));
  const footer = (
    <SubmitButtons
      label={t('auth.code.submit')}
      onPress={submitForm}
      mutation={verification}
      secondary={{ label: t('auth.code.changeEmail'), onPress: onChangeEmail }}
    />
  );
  return (
    <ScreenFrame {...header} footer={footer}>
      <Card title={t('auth.code.heading')} description={t('auth.code.explanation', { email })}>
        <CodeField
          control={form.control}
          name="code"
          type="signIn"
          label={t('auth.code.label')}
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
        <ResendCodeButton mutation={resendCode} onPress={() => resendCode.mutate(email)} />
      </Card>
    </ScreenFrame>
  );
}
