import { requestEndpoints } from '@kaurimi/core/api/requests';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ScreenProps } from '@/navigation/types';

import { ReceiptCards } from '../components/ReceiptCards';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useLocale();
  const receiptQuery = useApiQuery(requestEndpoints.getReceipt, { params: { id: route.params?.requestId } });
  return (
    <ScreenFrame title={t('tasks.receipt.title')} subtitle={t('tasks.receipt.subtitle')}>
      <QueryBoundary query={receiptQuery}>{(receipt) => <ReceiptCards receipt={receipt} />}</QueryBoundary>
    </ScreenFrame>
  );
}
