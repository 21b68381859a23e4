import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview, useProfile } from '@/lib/session/useOverview';

import { describePauseEnd } from '../describePauseEnd';
import { PauseForm } from './PauseForm';

/** Starts or changes a holiday pause. A null `memberId` means the whole family. */
export function PauseRow({ memberId }: { memberId: string | null }) {
  const locale = useLocale();
  const { t } = locale;
  const name = useProfile(memberId)?.name;
  const pause = useOverview().activePauses.find((activePause) => activePause.memberId === memberId);
  const isUnsynced =
    useUnsyncedInputs(taskEndpoints.pause, ({ body }) => body.memberId === memberId).length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="sunny" />}
        title={t('approvals.pause.open')}
        subtitle={pause ? describePauseEnd(pause, locale) : t('approvals.pause.summary')}
        onPress={() => setIsSheetOpen(true)}
      >
        {isUnsynced && (
          <Row>
            <PendingSyncPill />
          </Row>
        )}
      </ListRow>
      {isSheetOpen && (
        <Sheet
          title={name ? t('approvals.pause.memberTitle', { name }) : t('approvals.pause.familyTitle')}
          description={t('approvals.pause.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          <PauseForm memberId={memberId} pause={pause} onSaved={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
