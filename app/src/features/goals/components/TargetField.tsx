import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useViewer } from '@/lib/session/useOverview';

import type { GoalFormState } from '../useGoalForm';

/** A target typed in coins or in money, with the other unit shown below it. */
export function TargetField({ form, savedCoins }: { form: GoalFormState; savedCoins: number }) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const viewer = useViewer();
  const { targetUnit, targetCoins } = form;
  const overflowCoins = savedCoins - (targetCoins ?? savedCoins);
  const isLocked = viewer.savingsLocked && !viewer.hasParentRights;

  function describeOtherUnit(): string | undefined {
    if (targetCoins === undefined) return undefined;
    return targetUnit === 'coins'
      ? t('goals.form.inMoney', { value: formatCoinValue(targetCoins, family) })
      : t('goals.form.inCoins', { count: targetCoins });
  }

  return (
    <>
      <SegmentedControl
        label={t('goals.form.unit')}
        choices={[
          { value: 'coins', label: t('goals.form.units.coins') },
          { value: 'money', label: t('goals.form.units.money') },
        ]}
        value={targetUnit}
        onChange={form.changeTargetUnit}
      />
      <TextField
        control={form.control}
        name="target"
        label={t(`goals.form.target.${targetUnit}`, { currency: family.currencyCode })}
        hint={describeOtherUnit()}
        inputMode={targetUnit === 'coins' ? 'numeric' : 'decimal'}
      />
      {overflowCoins > 0 && (
        <Notice
          tone="warning"
          message={
            isLocked ? t('goals.form.overflowLocked') : t('goals.form.overflow', { count: overflowCoins })
          }
        />
      )}
    </>
  );
}
