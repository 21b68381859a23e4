import type { QuickAmount } from '@kaurimi/core/rules/goalDeposit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

interface QuickDepositButtonProps extends QuickAmount {
  goalTitle: string;
  onSelect(coins: number): void;
}

/** Memoized, because a deposit changes the balance from which every goal's amounts are calculated. */
export const QuickDepositButton = memo(function QuickDepositButton({
  type,
  coins,
  goalTitle,
  onSelect,
}: QuickDepositButtonProps) {
  const { t } = useLocale();
  const label = t(`goals.amount.${type}`, { coins });
  return (
    <Button
      variant="outline"
      icon={type === 'finish' ? 'flag' : 'add'}
      isLarge
      label={label}
      accessibilityLabel={t('goals.deposit.quickAmount', { amount: label, title: goalTitle })}
      onPress={() => onSelect(coins)}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm } });
