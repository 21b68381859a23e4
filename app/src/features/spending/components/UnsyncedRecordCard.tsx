import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';

interface UnsyncedRecordCardProps {
  title: string;
  coins: number;
  leading: ReactNode;
}

/** A market item or bill that was created on this device and has not reached the server. */
export function UnsyncedRecordCard({ title, coins, leading }: UnsyncedRecordCardProps) {
  return (
    <Card>
      <ListRow leading={leading} title={title}>
        <Row gap="sm" wrap>
          <CoinAmount coins={coins} variant="heading" />
          <PendingSyncPill />
        </Row>
      </ListRow>
    </Card>
  );
}
