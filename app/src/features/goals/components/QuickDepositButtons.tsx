import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';
import { useState } from 'react';

import { Row } from '@/components/layout/Row';

import type { GoalSaverProps } from '../types';
import { useDepositLimits } from '../useDepositLimits';
import { DepositSheet } from './DepositSheet';
import { QuickDepositButton } from './QuickDepositButton';

/** The first of a deposit's two taps. The sheet that it opens previews the result and takes the second. */
export function QuickDepositButtons({ goal, saver }: GoalSaverProps) {
  const [selectedCoins, setSelectedCoins] = useState<number | null>(null);
  const { availableCoins, defaultSource, missingCoins } = useDepositLimits({ goal, saver });
  const amounts = listQuickAmounts(availableCoins[defaultSource], missingCoins);
  if (amounts.length === 0 && selectedCoins === null) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {amounts.map((amount) => (
        <QuickDepositButton
          key={amount.coins}
          {...amount}
          goalTitle={goal.title}
          onSelect={setSelectedCoins}
        />
      ))}
      {selectedCoins !== null && (
        <DepositSheet
          goal={goal}
          saver={saver}
          initialCoins={selectedCoins}
          onClose={() => setSelectedCoins(null)}
        />
      )}
    </Row>
  );
}
