import type { Bill } from '@kaurimi/core/api/bills';
import { memo } from 'react';

import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHasUnsyncedAction } from '@/lib/queue/useHasUnsyncedAction';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { PaymentTarget } from '../types';
import { BillKindTile } from './BillKindTile';
import { PayButton } from './PayButton';
import { ShareRow } from './ShareRow';

interface BillCardProps {
  bill: Bill;
  onPay(target: PaymentTarget): void;
}

export const BillCard = memo(function BillCard({ bill, onPay }: BillCardProps) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  const isUnsynced = useHasUnsyncedAction(bill.id);
  const editButton = hasParentRights && (
    <IconButton
      icon="pencil"
      color="accent"
      label={t('bills.card.editAction', { title: bill.title })}
      onPress={() => navigation.navigate('BillForm', { billId: bill.id })}
    />
  );
  return (
    <Card>
      <ListRow leading={<BillKindTile kind={bill.kind} />} title={bill.title} trailing={editButton}>
        <Row gap="sm" wrap>
          <CoinAmount coins={bill.total} variant="heading" />
          <AppText variant="caption" color="secondary">
            {t(`bills.recurrence.${bill.recurrence}`)}
          </AppText>
        </Row>
        {bill.nextPeriodStart !== null && (
          <AppText variant="caption" color="secondary">
            {t('bills.card.nextPeriod', { date: formatDate(bill.nextPeriodStart) })}
          </AppText>
        )}
      </ListRow>
      {bill.kind === 'holiday_fund' ? (
        <Row>
          <StatTile tone="good" label={t('bills.card.collected')}>
            <PulseOnChange value={bill.collectedCoins}>
              <CoinAmount coins={bill.collectedCoins} variant="title" />
            </PulseOnChange>
          </StatTile>
        </Row>
      ) : (
        <Separator />
      )}
      {bill.shares.map((share) => (
        <ShareRow key={share.memberId} share={share} />
      ))}
      {isUnsynced ? (
        <Row>
          <PendingSyncPill />
        </Row>
      ) : (
        <PayButton bill={bill} onPress={onPay} />
      )}
    </Card>
  );
});
