import { billEndpoints } from '@kaurimi/core/api/bills';
import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { BalanceTiles } from '@/features/spending/components/BalanceTiles';
import { UnsyncedRecordCard } from '@/features/spending/components/UnsyncedRecordCard';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BillCard } from '../components/BillCard';
import { BillKindTile } from '../components/BillKindTile';
import { OwedTile } from '../components/OwedTile';
import { PaymentSheet } from '../components/PaymentSheet';
import type { PaymentTarget } from '../types';

export function BillsScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const [paymentTarget, setPaymentTarget] = useState<PaymentTarget | null>(null);
  const billsQuery = useApiQuery(billEndpoints.list, {});
  const bills = billsQuery.data?.items;
  const drafts = useUnsyncedInputs(billEndpoints.create).map(({ body }) => body);
  const viewerShares = (bills ?? []).flatMap(({ shares }) =>
    shares.filter(({ memberId }) => memberId === viewer.id),
  );

  const footer = viewer.hasParentRights && (
    <ActionButtons
      primary={{
        label: t('bills.form.createTitle'),
        icon: 'add',
        onPress: () => navigation.navigate('BillForm'),
      }}
    />
  );
  const emptyState = bills ? (
    <EmptyState
      icon="receipt"
      tone="warning"
      title={t('bills.empty.title')}
      message={t(viewer.hasParentRights ? 'bills.empty.parentMessage' : 'bills.empty.earnerMessage')}
    />
  ) : (
    <QueryFallback query={billsQuery} />
  );
  return (
    <>
      <ListFrame
        title={t('navigation.links.Bills')}
        subtitle={t('bills.subtitle')}
        footer={footer}
        items={bills}
        getItemKey={(bill) => bill.id}
        renderItem={({ item }) => <BillCard bill={item} onPay={setPaymentTarget} />}
        emptyState={drafts.length === 0 ? emptyState : undefined}
        afterItems={excludeSyncedRecords(drafts, bills).map(({ id, kind, title, total }) => (
          <UnsyncedRecordCard key={id} title={title} coins={total} leading={<BillKindTile kind={kind} />} />
        ))}
      >
        {viewerShares.length > 0 && (
          <BalanceTiles member={viewer}>
            <OwedTile shares={viewerShares} />
          </BalanceTiles>
        )}
      </ListFrame>
      {paymentTarget && <PaymentSheet {...paymentTarget} onClose={() => setPaymentTarget(null)} />}
    </>
  );
}
