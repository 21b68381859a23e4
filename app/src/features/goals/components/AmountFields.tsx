import type { QuickAmount } from '@kaurimi/core/rules/goalDeposit';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/lib/i18n/useLocale';

import type { CoinAmountForm } from '../useCoinAmountForm';

export function AmountFields({ form, amounts }: { form: CoinAmountForm; amounts: QuickAmount[] }) {
  const { t } = useLocale();
  const choices = amounts.map(({ type, coins }) => ({
    value: coins,
    label: t(`goals.amount.${type}`, { coins }),
  }));
  return (
    <>
      <TextField
        control={form.control}
        name="coins"
        label={t('goals.amount.label')}
        inputMode="numeric"
        selectTextOnFocus
      />
      {choices.length > 0 && (
        <SegmentedControl
          label={t('goals.amount.quick')}
          choices={choices}
          value={form.coins}
          onChange={form.setCoins}
        />
      )}
    </>
  );
}
