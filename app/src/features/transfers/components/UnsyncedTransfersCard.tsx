import { transferEndpoints } from '@kaurimi/core/api/transfers';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useProfiles } from '@/lib/session/useOverview';

export function UnsyncedTransfersCard() {
  const { t } = useLocale();
  const profiles = useProfiles();
  const transfers = useUnsyncedInputs(transferEndpoints.create).flatMap(({ body }) => {
    const recipient = profiles.find(({ id }) => id === body.recipientId);
    return recipient ? [{ recipient, coins: body.coins }] : [];
  });
  if (transfers.length === 0) return null;
  return (
    <Card overline={t('transfers.send.unsyncedHeading')}>
      {transfers.map(({ recipient, coins }, index) => (
        <ListRow
          key={index}
          leading={<Avatar member={recipient} />}
          title={recipient.name}
          trailing={<CoinAmount coins={coins} />}
        >
          <Row>
            <PendingSyncPill />
          </Row>
        </ListRow>
      ))}
    </Card>
  );
}
