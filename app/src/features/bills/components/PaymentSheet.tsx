import { billEndpoints } from '@kaurimi/core/api/bills';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { DebitPreview } from '@/features/spending/components/DebitPreview';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';

import type { PaymentTarget } from '../types';

export function PaymentSheet({ bill, payment, onClose }: PaymentTarget & { onClose(): void }) {
  const { t, formatDate } = useLocale();
  const enqueueOnce = useEnqueueOnce(onClose);

  function payShare(): void {
    const label = t('bills.payment.action', { count: payment.coins, title: bill.title });
    enqueueOnce(billEndpoints.pay, { params: { id: bill.id }, body: payment }, label);
  }
  return (
    <ConfirmSheet
      title={t('bills.payment.title', { title: bill.title })}
      message={t(`bills.payment.period.${bill.recurrence}`, { date: formatDate(payment.periodStart) })}
      confirm={{ label: t('bills.payment.confirm'), icon: 'checkmark', onPress: payShare }}
      onClose={onClose}
    >
      <DebitPreview label={t('bills.payment.share')} coins={payment.coins} />
    </ConfirmSheet>
  );
}
