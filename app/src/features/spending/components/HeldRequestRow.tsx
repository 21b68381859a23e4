import { requestEndpoints } from '@kaurimi/core/api/requests';

import { Row } from '@/components/layout/Row';
import { WrappingRow } from '@/components/layout/WrappingRow';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Button } from '@/components/ui/Button';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';

import type { HeldRequest } from '../types';

export function HeldRequestRow({ request }: { request: HeldRequest }) {
  const { id, title, subtitle, icon, isUnsynced } = request;
  const { t } = useLocale();
  const queue = useActionQueue();
  const isCancelling =
    useUnsyncedInputs(requestEndpoints.cancel, ({ params }) => params.id === id).length > 0;
  const cancelLabel = t('cashouts.held.cancel', { title });
  const action = isCancelling ? (
    <Pill icon="arrow-undo" label={t('cashouts.held.cancelling')} />
  ) : (
    <Button
      variant="plain"
      label={t('common.cancel')}
      accessibilityLabel={cancelLabel}
      onPress={() => queue.enqueue(requestEndpoints.cancel, { params: { id } }, { label: cancelLabel })}
    />
  );
  return (
    <WrappingRow trailing={action}>
      <ListRow
        leading={icon ? <EmojiTile icon={icon} size={44} /> : <IconTile icon="cash" tone="good" />}
        title={title}
        subtitle={subtitle}
      >
        {(isUnsynced || isCancelling) && (
          <Row>
            <PendingSyncPill />
          </Row>
        )}
      </ListRow>
    </WrappingRow>
  );
}
