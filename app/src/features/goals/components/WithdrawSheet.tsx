import { goalEndpoints } from '@kaurimi/core/api/goals';
import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';

import { Sheet } from '@/components/layout/Sheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';

import type { GoalSheetProps } from '../types';
import { useCoinAmountForm } from '../useCoinAmountForm';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { AmountFields } from './AmountFields';
import { ConfirmAmountButton } from './ConfirmAmountButton';
import { MovePreview } from './MovePreview';

interface WithdrawSheetProps extends GoalSheetProps {
  /** The saver's own coins in the goal. */
  ownCoins: number;
}

interface WithdrawFormProps extends WithdrawSheetProps {
  queuedCoins: number;
}

function WithdrawForm({ goal, saver, ownCoins, queuedCoins, onClose }: WithdrawFormProps) {
  const { t } = useLocale();
  const enqueueOnce = useEnqueueOnce(onClose);
  const form = useCoinAmountForm({
    maxCoins: ownCoins,
    maxMessage: t('goals.amount.tooMany', { limit: ownCoins }),
  });
  const submitWithdrawal = form.handleSubmit(({ coins }) =>
    enqueueOnce(
      goalEndpoints.withdraw,
      { params: { id: goal.id }, body: { coins, memberId: saver.id } },
      t('goals.queued.withdraw', { coins, title: goal.title }),
    ),
  );
  return (
    <>
      <MovePreview goal={goal} queuedCoins={queuedCoins} coins={-form.coins} />
      <AmountFields form={form} amounts={listQuickAmounts(ownCoins, Infinity)} />
      <ConfirmAmountButton form={form} label={t('goals.withdraw.confirm')} onPress={submitWithdrawal} />
    </>
  );
}

export function WithdrawSheet(props: WithdrawSheetProps) {
  const { t } = useLocale();
  // Subscribed outside the sheet's portal, so that the queued withdrawal does not re-render the closing form.
  const { coinChange } = useUnsyncedGoalState(props.goal.id);
  return (
    <Sheet title={t('goals.withdraw.title')} description={t('goals.withdraw.hint')} onClose={props.onClose}>
      <WithdrawForm {...props} queuedCoins={coinChange} />
    </Sheet>
  );
}
