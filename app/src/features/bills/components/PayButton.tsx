import type { Bill } from '@kaurimi/core/api/bills';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAvailableCoins } from '@/features/spending/useAvailableCoins';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import type { PaymentTarget } from '../types';

/** Renders nothing unless the viewer owes a share of `bill`. */
export function PayButton({ bill, onPress }: { bill: Bill; onPress(target: PaymentTarget): void }) {
  const { t, formatDate } = useLocale();
  const viewer = useViewer();
  const availableCoins = useAvailableCoins();
  const share = bill.shares.find(({ memberId }) => memberId === viewer.id);
  if (!share?.unpaidPeriodStart) return null;

  const payment = { periodStart: share.unpaidPeriodStart, coins: share.amount };
  const missingCoins = share.amount - availableCoins;
  return (
    <Column gap="xs">
      <Button
        isLarge
        label={t('bills.payment.button', { count: share.amount })}
        accessibilityLabel={t('bills.payment.action', { count: share.amount, title: bill.title })}
        isDisabled={missingCoins > 0}
        onPress={() => onPress({ bill, payment })}
      />
      {share.owedCoins > share.amount && (
        <AppText variant="caption" color="secondary" align="center">
          {t('bills.payment.oldestPeriod', { date: formatDate(payment.periodStart) })}
        </AppText>
      )}
      {missingCoins > 0 && (
        <AppText variant="caption" color="secondary" align="center">
          {t('transfers.balance.missing', { count: missingCoins })}
        </AppText>
      )}
    </Column>
  );
}
