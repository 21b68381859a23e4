import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';

import { useSavingsMoveForm } from '../useSavingsMoveForm';
import type { MoveDirection } from '../useUnsyncedMoveTotals';
import { SavingsMovePreview } from './SavingsMovePreview';

const PRESET_AMOUNTS = [5, 10, 50];

export function SavingsMoveForm({ direction, onSuccess }: { direction: MoveDirection; onSuccess(): void }) {
  const { t, formatNumber } = useLocale();
  const { form, move, submitForm, availableCoins, typedCoins, preview } = useSavingsMoveForm(
    direction,
    onSuccess,
  );
  if (availableCoins === 0) {
    return (
      <EmptyState
        icon="wallet"
        title={t('savings.move.emptyTitle')}
        message={t(`savings.${direction}.emptyMessage`)}
      />
    );
  }

  const presetChoices = PRESET_AMOUNTS.filter((coins) => coins < availableCoins).map((coins) => ({
    value: coins,
    label: formatNumber(coins),
  }));
  return (
    <>
      <ChoiceGroup
        label={t('savings.move.presets')}
        choices={[
          ...presetChoices,
          { value: availableCoins, label: t('savings.move.all', { count: availableCoins }) },
        ]}
        value={typedCoins}
        onChange={(coins) => form.setValue('coins', formatNumber(coins), { shouldValidate: true })}
      />
      <TextField control={form.control} name="coins" label={t('savings.move.coins')} inputMode="numeric" />
      <SavingsMovePreview {...preview} isChanged={typedCoins > 0} />
      <SubmitButtons label={t(`savings.${direction}.submit`)} onPress={submitForm} mutation={move} />
    </>
  );
}
