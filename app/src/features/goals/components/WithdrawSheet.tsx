import { goalEndpoints } from '@kaurimi/core/api/goals';
import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { Sheet } from '@/components/layout/Sheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';

import type { GoalSheetProps } from '../types';
import { useCoinAmountForm } from '../useCoinAmountForm';
import { AmountFields } from './AmountFields';
import { MovePreview } from './MovePreview';

interface WithdrawSheetProps extends GoalSheetProps {
  /** The saver's own coins in the goal. */
  ownCoins: number;
}

function WithdrawForm({ goal, saver, ownCoins, onClose }: WithdrawSheetProps) {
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
      <MovePreview goal={goal} coins={-form.coins} />
      <AmountFields form={form} amounts={listQuickAmounts(ownCoins, Infinity)} />
      <ActionButtons primary={{ label: t('goals.withdraw.confirm'), onPress: submitWithdrawal }} />
    </>
  );
}

export function WithdrawSheet(props: WithdrawSheetProps) {
  const { t } = useLocale();
  return (
    <Sheet title={t('goals.withdraw.title')} description={t('goals.withdraw.hint')} onClose={props.onClose}>
      <WithdrawForm {...props} />
    </Sheet>
  );
}
