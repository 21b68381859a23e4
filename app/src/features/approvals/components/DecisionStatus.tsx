import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocale } from '@/lib/i18n/useLocale';

export function DecisionStatus({ isApproved, isUnsynced }: { isApproved: boolean; isUnsynced: boolean }) {
  const { t } = useLocale();
  const tone = isApproved ? 'good' : 'neutral';
  return (
    <Column role="status" aria-live="polite" gap="xxs" align="flex-end" grow>
      <Row gap="xs">
        <Icon name={isApproved ? 'checkmark-circle' : 'close-circle'} tone={tone} size={20} />
        <AppText variant="captionStrong" tone={tone}>
          {t(isApproved ? 'approvals.status.approved' : 'approvals.status.rejected')}
        </AppText>
      </Row>
      {isUnsynced && <PendingSyncPill />}
    </Column>
  );
}
