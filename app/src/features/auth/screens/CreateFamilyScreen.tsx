import { useWatch } from 'react-hook-form';

import { CodeField } from '@/components/form/CodeField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { TextField } from '@/components/form/TextField';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { AccountLanguageChoice } from '../components/AccountLanguageChoice';
import { CoinRatePreview } from '../components/CoinRatePreview';
import { useCreateFamilyForm } from '../useCreateFamilyForm';

export function CreateFamilyScreen() {
  const { t } = useLocale();
  const { form, creation, submitForm } = useCreateFamilyForm();
  const { control } = form;
  const [coinRateText, currencyText] = useWatch({ control, name: ['coinRate', 'currencyCode'] });
  return (
    <ScreenFrame
      title={t('auth.createFamily.title')}
      subtitle={t('auth.createFamily.subtitle')}
      footer={
        <ActionButtons
          primary={{
            label: t('auth.createFamily.submit'),
            onPress: submitForm,
            isLoading: creation.isPending,
          }}
          error={creation.error}
        />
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
        <TextField
          control={control}
          name="currencyCode"
          label={t('auth.createFamily.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="coinRate"
          label={t('auth.createFamily.coinRate')}
          inputMode="decimal"
        />
        <CoinRatePreview coinRateText={coinRateText} currencyText={currencyText} />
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
