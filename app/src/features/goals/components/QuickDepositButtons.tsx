import { listQuickAmounts } from '@kaurimi/core/rules/goalDeposit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

import type { GoalSaverProps } from '../types';
import { useDepositLimits } from '../useDepositLimits';
import { DepositSheet } from './DepositSheet';

/** The first of a deposit's two taps. The sheet that it opens previews the result and takes the second. */
export function QuickDepositButtons({ goal, saver }: GoalSaverProps) {
  const { t } = useLocale();
  const [selectedCoins, setSelectedCoins] = useState<number | null>(null);
  const { availableCoins, defaultSource, missingCoins } = useDepositLimits({ goal, saver });
  const amounts = listQuickAmounts(availableCoins[defaultSource], missingCoins);
  if (amounts.length === 0 && selectedCoins === null) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {amounts.map(({ type, coins }) => {
        const label = t(`goals.amount.${type}`, { coins });
        return (
          <Button
            key={coins}
            variant="outline"
            icon={type === 'finish' ? 'flag' : 'add'}
            isLarge
            label={label}
            accessibilityLabel={t('goals.deposit.quickAmount', { amount: label, title: goal.title })}
            onPress={() => setSelectedCoins(coins)}
            style={styles.button}
          />
        );
      })}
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

const styles = StyleSheet.create({ button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm } });
