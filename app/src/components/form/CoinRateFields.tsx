import { useFormContext, useWatch } from 'react-hook-form';

import { useLocale } from '@/lib/i18n/useLocale';

import { CoinRatePreview } from './CoinRatePreview';
import { TextField } from './TextField';

interface CoinRateValues {
  currencyCode: string;
  coinRate: string;
}

/** Must be inside the FormProvider of a form with these two fields. */
export function CoinRateFields() {
  const { t } = useLocale();
  const { control } = useFormContext<CoinRateValues>();
  const [coinRateText, currencyText] = useWatch({ control, name: ['coinRate', 'currencyCode'] });
  return (
    <>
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
    </>
  );
}
