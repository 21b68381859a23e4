import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { Sheet } from '@/components/layout/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import type { MoveDirection } from '../useUnsyncedMoveTotals';
import { SavingsMoveForm } from './SavingsMoveForm';

export function SavingsMoveButtons() {
  const { t } = useLocale();
  const { savingsLocked } = useViewer();
  const [direction, setDirection] = useState<MoveDirection | null>(null);
  const closeSheet = () => setDirection(null);
  return (
    <>
      <ActionButtons
        secondary={{
          label: t('savings.withdraw.open'),
          icon: savingsLocked ? 'lock-closed' : 'remove',
          onPress: () => setDirection('withdraw'),
        }}
        primary={{ label: t('savings.deposit.open'), icon: 'add', onPress: () => setDirection('deposit') }}
      />
      {direction && (
        <Sheet title={t(`savings.${direction}.title`)} onClose={closeSheet}>
          {direction === 'withdraw' && savingsLocked ? (
            <EmptyState
              icon="lock-closed"
              tone="warning"
              title={t('savings.withdraw.lockedTitle')}
              message={t('refusals.savingsLocked')}
            />
          ) : (
            <SavingsMoveForm direction={direction} onSuccess={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}
