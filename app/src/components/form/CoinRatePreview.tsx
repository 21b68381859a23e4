import { coinRateSchema, currencyCodeSchema } from '@kaurimi/core/api/family';
import { scaleCoinRate } from '@kaurimi/core/rules/money';
import { parseDecimal } from '@kaurimi/core/rules/typedInput';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

const EXAMPLE_REWARD = 20;

/** Renders nothing until both typed values are valid. */
export function CoinRatePreview({
  coinRateText,
  currencyText,
}: {
  coinRateText: string;
  currencyText: string;
}) {
  const { t, language, formatCoinValue } = useLocale();
  const coinRate = coinRateSchema.safeParse(parseDecimal(coinRateText, language)).data;
  const currencyCode = currencyCodeSchema.safeParse(currencyText).data;
  if (coinRate === undefined || currencyCode === undefined) return null;
  const money = formatCoinValue(EXAMPLE_REWARD, { coinRateScaled: scaleCoinRate(coinRate), currencyCode });
  return <Notice message={t('auth.createFamily.ratePreview', { count: EXAMPLE_REWARD, money })} />;
}
