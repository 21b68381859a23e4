import { canManageGoal, findGoalPart } from '@kaurimi/core/rules/goals';
import { canSpendCoinsOf } from '@kaurimi/core/rules/members';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import type { GoalSaverProps } from '../types';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { CancelChipInSheet } from './CancelChipInSheet';
import { CloseGoalSheet } from './CloseGoalSheet';
import { LockableRow } from './LockableRow';
import { WithdrawSheet } from './WithdrawSheet';

/** The ways in which coins leave a goal. */
export function GoalOptionsCard({ goal, saver }: GoalSaverProps) {
  const { t } = useLocale();
  const viewer = useViewer();
  const [openSheet, setOpenSheet] = useState<'withdraw' | 'cancelChipIn' | 'close' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { coinChange } = useUnsyncedGoalState(goal.id);
  const ownCoins = (findGoalPart(goal, saver.id)?.coins ?? 0) + coinChange;
  const closeAction = canManageGoal(goal, viewer) ? 'close' : 'leave';
  return (
    <Card overline={t('goals.detail.options')}>
      {ownCoins > 0 && canSpendCoinsOf(viewer, saver) && (
        <LockableRow
          icon="arrow-undo"
          title={t('goals.withdraw.title')}
          isLocked={saver.savingsLocked}
          onPress={() => setOpenSheet('withdraw')}
        />
      )}
      {viewer.hasParentRights && goal.chipInCoins > 0 && (
        <ListRow
          leading={<IconTile icon="remove-circle" />}
          title={t('goals.chipIn.cancelTitle')}
          onPress={() => setOpenSheet('cancelChipIn')}
        />
      )}
      <LockableRow
        icon="close-circle"
        title={t(`goals.${closeAction}.title`)}
        isLocked={saver.savingsLocked && ownCoins > 0 && !viewer.hasParentRights}
        onPress={() => setOpenSheet('close')}
      />
      {openSheet === 'withdraw' && (
        <WithdrawSheet goal={goal} saver={saver} ownCoins={ownCoins} onClose={closeSheet} />
      )}
      {openSheet === 'cancelChipIn' && <CancelChipInSheet goal={goal} onClose={closeSheet} />}
      {openSheet === 'close' && <CloseGoalSheet goal={goal} action={closeAction} onClose={closeSheet} />}
    </Card>
  );
}
