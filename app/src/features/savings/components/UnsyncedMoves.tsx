import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/lib/i18n/useLocale';

import { MOVE_DIRECTIONS, useUnsyncedMoveTotals } from '../useUnsyncedMoveTotals';

export function UnsyncedMoves() {
  const { t } = useLocale();
  const totals = useUnsyncedMoveTotals();
  return MOVE_DIRECTIONS.filter((direction) => totals[direction] > 0).map((direction) => (
    <Row key={direction} gap="sm" wrap>
      <AppText variant="captionStrong">
        {t(`savings.${direction}.summary`, { count: totals[direction] })}
      </AppText>
      <PendingSyncPill />
    </Row>
  ));
}
