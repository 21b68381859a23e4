import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';

import type { UnsyncedTask } from '../useUnsyncedTasks';

export function UnsyncedTasksCard({ tasks }: { tasks: UnsyncedTask[] }) {
  return (
    <Card>
      {tasks.map(({ title, reward, icon = 'star' }, index) => (
        <ListRow key={index} leading={<EmojiTile icon={icon} tone="neutral" />} title={title}>
          <Row gap="sm" wrap>
            <CoinAmount coins={reward} />
            <PendingSyncPill />
          </Row>
        </ListRow>
      ))}
    </Card>
  );
}
