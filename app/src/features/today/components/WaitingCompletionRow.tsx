import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Button } from '@/components/ui/Button';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import type { WaitingCompletion } from '../useWaitingCompletions';

interface WaitingCompletionRowProps {
  completion: WaitingCompletion;
  onCancel(): void;
}

export function WaitingCompletionRow({ completion, onCancel }: WaitingCompletionRowProps) {
  const { t, formatInstant } = useLocale();
  const { timeZone } = useFamily();
  const { title, icon, coins, doneAt, isPendingSync } = completion;
  return (
    <ListRow
      leading={<EmojiTile icon={icon ?? 'star'} />}
      title={title}
      subtitle={doneAt ? formatInstant(doneAt, timeZone) : undefined}
      trailing={
        <Button
          variant="plain"
          label={t('tasks.actions.takeBack')}
          accessibilityLabel={t('tasks.actions.takeBackLabel', { title })}
          onPress={onCancel}
        />
      }
    >
      <Row gap="sm" wrap>
        <CoinAmount coins={coins} />
        {isPendingSync && <PendingSyncPill />}
      </Row>
    </ListRow>
  );
}
