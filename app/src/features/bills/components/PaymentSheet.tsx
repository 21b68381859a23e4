import { billEndpoints } from '@kaurimi/core/api/bills';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { DebitPreview } from '@/features/spending/components/DebitPreview';
import { useGuardedMutation } from '@/features/spending/useGuardedMutation';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

import type { PaymentTarget } from '../types';

export function PaymentSheet({ bill, payment, onClose }: PaymentTarget & { onClose(): void }) {
  const { t, formatDate } = useLocale();
  const queue = useActionQueue();
  const submission = useGuardedMutation({
    mutationFn: async () =>
      queue.enqueue(
        billEndpoints.pay,
        { params: { id: bill.id }, body: payment },
        { label: t('bills.payment.action', { count: payment.coins, title: bill.title }) },
      ),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('bills.payment.title', { title: bill.title })}
      message={t(`bills.payment.period.${bill.recurrence}`, { date: formatDate(payment.periodStart) })}
      confirm={{ label: t('bills.payment.confirm'), icon: 'checkmark', onPress: submission.mutate }}
      onClose={onClose}
    >
      <DebitPreview label={t('bills.payment.share')} coins={payment.coins} />
    </ConfirmSheet>
  );
}
