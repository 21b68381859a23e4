import { type DepositSource, depositSourceSchema, goalEndpoints } from '@kaurimi/core/api/goals';
import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';
import { useState } from 'react';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';
import { useViewer } from '@/lib/session/useOverview';

import type { GoalSheetProps } from '../types';
import { useCoinAmountForm } from '../useCoinAmountForm';
import { type DepositLimits, useDepositLimits } from '../useDepositLimits';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { AmountFields } from './AmountFields';
import { ConfirmAmountButton } from './ConfirmAmountButton';
import { DepositNotices } from './DepositNotices';
import { MovePreview } from './MovePreview';

interface DepositSheetProps extends GoalSheetProps {
  initialCoins?: number;
}

interface DepositFormProps extends DepositSheetProps {
  limits: DepositLimits;
  queuedCoins: number;
}

function DepositForm({ goal, saver, initialCoins, limits, queuedCoins, onClose }: DepositFormProps) {
  const { t } = useLocale();
  const viewer = useViewer();
  const enqueueOnce = useEnqueueOnce(onClose);
  const { availableCoins, defaultSource, missingCoins } = limits;
  const [source, setSource] = useState(defaultSource);
  const sourceCoins = availableCoins[source];
  const amounts = listQuickAmounts(sourceCoins, missingCoins);
  const form = useCoinAmountForm({
    initialCoins: initialCoins ?? amounts[0]?.coins,
    maxCoins: Math.min(sourceCoins, missingCoins),
    maxMessage:
      sourceCoins < missingCoins
        ? t('goals.amount.tooMany', { limit: sourceCoins })
        : t('goals.refusals.overTarget', { count: missingCoins }),
  });

  function changeSource(newSource: DepositSource): void {
    setSource(newSource);
    form.clearError();
  }

  const submitDeposit = form.handleSubmit(({ coins }) =>
    enqueueOnce(
      goalEndpoints.deposit,
      { params: { id: goal.id }, body: { coins, from: source, memberId: saver.id } },
      t('goals.queued.deposit', { coins, title: goal.title }),
    ),
  );

  if (availableCoins.spendable + availableCoins.savings === 0)
    return <Notice message={t('goals.deposit.noCoins')} />;
  return (
    <>
      <MovePreview goal={goal} queuedCoins={queuedCoins} coins={form.coins} />
      <ChoiceGroup
        label={
          saver.id === viewer.id
            ? t('goals.deposit.source')
            : t('goals.deposit.sourceOf', { name: saver.name })
        }
        choices={depositSourceSchema.options.map((value) => ({
          value,
          label: t(`goals.deposit.sources.${value}`, { coins: availableCoins[value] }),
        }))}
        value={source}
        onChange={changeSource}
      />
      <AmountFields form={form} amounts={amounts} />
      <DepositNotices saver={saver} source={source} coins={form.coins} />
      <ConfirmAmountButton
        form={form}
        label={form.coins > 0 ? t('goals.deposit.confirm', { count: form.coins }) : t('goals.deposit.title')}
        onPress={submitDeposit}
      />
    </>
  );
}

export function DepositSheet(props: DepositSheetProps) {
  const { t } = useLocale();
  // Subscribed outside the sheet's portal, so that the queued deposit does not re-render the closing form.
  const limits = useDepositLimits(props);
  const { coinChange } = useUnsyncedGoalState(props.goal.id);
  return (
    <Sheet title={t('goals.deposit.title')} description={props.goal.title} onClose={props.onClose}>
      <DepositForm {...props} limits={limits} queuedCoins={coinChange} />
    </Sheet>
  );
}
