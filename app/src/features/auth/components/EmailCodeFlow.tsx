import { authEndpoints } from '@kaurimi/core/api/auth';
import { signInCodeSchema } from '@kaurimi/core/api/fields';
import { useState } from 'react';
import { z } from 'zod';

import { CodeField } from '@/components/form/CodeField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSession } from '@/lib/session/sessionStore';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const codeFormSchema = z.object({ code: signInCodeSchema });

interface EmailCodeFlowProps {
  header: ScreenHeaderProps;
  verifyCode(body: { email: string; code: string }): Promise<unknown>;
}

function useSendCode(onSent?: (email: string) => void) {
  const { publicApi } = useSession();
  return useGuardedMutation({
    mutationFn: (email: string) => publicApi.call(authEndpoints.sendCode, { body: { email } }),
    onSuccess: (_response, email) => onSent?.(email),
    isRepeatable: true,
  });
}

function EmailStep({
  header,
  email,
  onSent,
}: {
  header: ScreenHeaderProps;
  email: string;
  onSent(email: string): void;
}) {
  const { t } = useLocale();
  const form = useSchemaForm(authEndpoints.sendCode.body, { email });
  const sendCode = useSendCode(onSent);
  const submitForm = form.handleSubmit((values) => sendCode.mutate(values.email));
  return (
    <ScreenFrame
      {...header}
      footer={
        <ActionButtons
          primary={{ label: t('auth.email.submit'), onPress: submitForm, isLoading: sendCode.isPending }}
          error={sendCode.error}
        />
      }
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

function CodeStep({
  header,
  email,
  verifyCode,
  onChangeEmail,
}: EmailCodeFlowProps & { email: string; onChangeEmail(): void }) {
  const { t } = useLocale();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const resendCode = useSendCode();
  const verification = useGuardedMutation({ mutationFn: (code: string) => verifyCode({ email, code }) });
  const submitForm = form.handleSubmit(({ code }) => verification.mutate(code));
  const footer = (
    <ActionButtons
      primary={{ label: t('auth.code.submit'), onPress: submitForm, isLoading: verification.isPending }}
      secondary={{ label: t('auth.code.changeEmail'), onPress: onChangeEmail }}
      error={verification.error}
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
        {resendCode.isSuccess && <Notice tone="good" message={t('auth.code.resent')} />}
        <ErrorNotice error={resendCode.error} />
        <Button
          variant="plain"
          label={t('auth.code.resend')}
          onPress={() => resendCode.mutate(email)}
          isLoading={resendCode.isPending}
        />
      </Card>
    </ScreenFrame>
  );
}

/** Asks for an e-mail address, sends a code to it, and passes both to `verifyCode`. */
export function EmailCodeFlow(props: EmailCodeFlowProps) {
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  if (isSent)
    return <CodeStep {...props} email={email} onChangeEmail={() => setProgress({ email, isSent: false })} />;
  return (
    <EmailStep
      header={props.header}
      email={email}
      onSent={(sentEmail) => setProgress({ email: sentEmail, isSent: true })}
    />
  );
}
