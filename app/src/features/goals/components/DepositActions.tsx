import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import type { GoalSaverProps } from '../types';
import { useDepositLimits } from '../useDepositLimits';
import { ChipInSheet } from './ChipInSheet';
import { DepositSheet } from './DepositSheet';

export function DepositActions({ goal, saver }: GoalSaverProps) {
  const { t } = useLocale();
  const viewer = useViewer();
  const [openSheet, setOpenSheet] = useState<'deposit' | 'chipIn' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // Queued deposits can fill the goal before the server reports it as reached.
  const isDisabled = useDepositLimits({ goal, saver }).missingCoins === 0;
  const chipInButton = { label: t('goals.chipIn.title'), isDisabled, onPress: () => setOpenSheet('chipIn') };
  return (
    <>
      <ActionButtons
        primary={{
          label: t('goals.deposit.title'),
          icon: 'add',
          isDisabled,
          onPress: () => setOpenSheet('deposit'),
        }}
        secondary={viewer.hasParentRights ? chipInButton : undefined}
      />
      {openSheet === 'deposit' && <DepositSheet goal={goal} saver={saver} onClose={closeSheet} />}
      {openSheet === 'chipIn' && <ChipInSheet goal={goal} onClose={closeSheet} />}
    </>
  );
}
