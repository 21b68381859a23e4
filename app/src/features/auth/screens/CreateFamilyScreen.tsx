import { FormProvider } from 'react-hook-form';

import { CodeField } from '@/components/form/CodeField';
import { CoinRateFields } from '@/components/form/CoinRateFields';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { AccountLanguageChoice } from '../components/AccountLanguageChoice';
import { useCreateFamilyForm } from '../useCreateFamilyForm';

export function CreateFamilyScreen() {
  const { t } = useLocale();
  const { form, creation, submitForm } = useCreateFamilyForm();
  const { control } = form;
  return (
    <ScreenFrame
      title={t('auth.createFamily.title')}
      subtitle={t('auth.createFamily.subtitle')}
      footer={
        <SubmitButtons label={t('auth.createFamily.submit')} onPress={submitForm} mutation={creation} />
      }
    >
      <Card overline={t('auth.createFamily.step', { number: 1 })} title={t('auth.createFamily.aboutHeading')}>
        <TextField control={control} name="name" label={t('auth.createFamily.name')} autoCapitalize="words" />
        <TextField
          control={control}
          name="parentName"
          label={t('auth.createFamily.parentName')}
          hint={t('auth.createFamily.parentNameHint')}
          autoCapitalize="words"
        />
        <AccountLanguageChoice />
      </Card>
      <Card overline={t('auth.createFamily.step', { number: 2 })} title={t('auth.createFamily.coinsHeading')}>
        <FormProvider {...form}>
          <CoinRateFields />
        </FormProvider>
      </Card>
      <Card overline={t('auth.createFamily.step', { number: 3 })} title={t('auth.createFamily.pinHeading')}>
        <CodeField
          control={control}
          name="pin"
          type="pin"
          label={t('auth.pin.label')}
          hint={t('auth.createFamily.pinHint')}
        />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} mutation={creation} />
    </ScreenFrame>
  );
}
