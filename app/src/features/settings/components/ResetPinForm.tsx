import { CodeField } from '@/components/form/CodeField';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useResetPinForm, useSendResetCode } from '../usePinForms';
import { PinSavedFrame } from './PinSavedFrame';

/** `email` is the address that the code was sent to. */
export function ResetPinForm({ email }: { email: string }) {
  const { t } = useLocale();
  const resendCode = useSendResetCode();
  const { form, pinReset, submitForm } = useResetPinForm();
  const { control } = form;
  if (pinReset.isSuccess) return <PinSavedFrame title={t('settings.resetPin.title')} />;

  const footer = (
    <ActionButtons
      primary={{ label: t('settings.resetPin.submit'), onPress: submitForm, isLoading: pinReset.isPending }}
      error={pinReset.error}
    />
  );
  return (
    <ScreenFrame title={t('settings.resetPin.title')} footer={footer}>
      <Card title={t('auth.code.heading')} description={t('auth.code.explanation', { email })}>
        <CodeField control={control} name="code" type="signIn" label={t('auth.code.label')} autoFocus />
        {resendCode.isSuccess && <Notice tone="good" message={t('auth.code.resent')} />}
        <ErrorNotice error={resendCode.error} />
        <Button
          variant="plain"
          label={t('auth.code.resend')}
          onPress={resendCode.mutate}
          isLoading={resendCode.isPending}
        />
      </Card>
      <Card>
        <CodeField
          control={control}
          name="newPin"
          type="pin"
          label={t('settings.pin.new')}
          hint={t('auth.createFamily.pinHint')}
        />
        <CodeField control={control} name="repeatedPin" type="pin" label={t('settings.pin.repeated')} />
      </Card>
    </ScreenFrame>
  );
}
