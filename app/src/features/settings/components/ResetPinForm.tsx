import { FormProvider } from 'react-hook-form';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { ResendCodeButton } from '@/features/auth/components/ResendCodeButton';
import { useLocale } from '@/lib/i18n/useLocale';

import { useResetPinForm, useSendResetCode } from '../usePinForms';
import { NewPinFields } from './NewPinFields';
import { PinSavedFrame } from './PinSavedFrame';

/** `email` is the address that the code was sent to. */
export function ResetPinForm({ email }: { email: string }) {
  const { t } = useLocale();
  const resendCode = useSendResetCode();
  const { form, pinReset, submitForm } = useResetPinForm();
  const { control } = form;
  if (pinReset.isSuccess) return <PinSavedFrame title={t('settings.resetPin.title')} />;

  const footer = (
    <SubmitButtons label={t('settings.resetPin.submit')} onPress={submitForm} mutation={pinReset} />
  );
  return (
    <ScreenFrame title={t('settings.resetPin.title')} footer={footer}>
      <Card title={t('auth.code.heading')} description={t('auth.code.explanation', { email })}>
        <CodeField control={control} name="code" type="signIn" label={t('auth.code.label')} autoFocus />
        <ResendCodeButton mutation={resendCode} onPress={resendCode.mutate} />
      </Card>
      <Card>
        <FormProvider {...form}>
          <NewPinFields />
        </FormProvider>
      </Card>
    </ScreenFrame>
  );
}
