import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';
import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';
import { countMissingCoins } from '@kaurimi/core/rules/goals';

import { SubmitButtons } from '@/components/form/SubmitButtons';
import { Sheet } from '@/components/layout/Sheet';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { useCoinAmountForm } from '../useCoinAmountForm';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { AmountFields } from './AmountFields';
import { MovePreview } from './MovePreview';

interface ChipInSheetProps {
  goal: Goal;
  onClose(): void;
}

function ChipInForm({ goal, onClose }: ChipInSheetProps) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const callServer = useServerCall();
  const { coinChange } = useUnsyncedGoalState(goal.id);
  const missingCoins = countMissingCoins(goal);
  const form = useCoinAmountForm({
    maxCoins: missingCoins,
    maxMessage: t('goals.refusals.overTarget', { count: missingCoins }),
  });
  const chipIn = useGuardedMutation({
    mutationFn: (coins: number) =>
      callServer(goalEndpoints.chipIn, { params: { id: goal.id }, body: { coins } }),
    onSuccess: onClose,
  });
  const confirmLabel = t('goals.chipIn.confirm', {
    count: form.coins,
    value: formatCoinValue(form.coins, family),
  });
  return (
    <>
      <MovePreview goal={goal} queuedCoins={coinChange} coins={form.coins} />
      <AmountFields form={form} amounts={listQuickAmounts(Infinity, missingCoins)} />
      <SubmitButtons
        label={form.coins > 0 ? confirmLabel : t('goals.chipIn.title')}
        onPress={form.handleSubmit(({ coins }) => chipIn.mutate(coins))}
        mutation={chipIn}
      />
    </>
  );
}

export function ChipInSheet(props: ChipInSheetProps) {
  const { t } = useLocale();
  return (
    <Sheet
      title={t('goals.chipIn.title')}
      description={t('goals.chipIn.explanation')}
      onClose={props.onClose}
    >
      <ChipInForm {...props} />
    </Sheet>
  );
}
