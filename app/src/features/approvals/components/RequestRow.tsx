import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Pill } from '@/components/ui/Pill';
import { space, touchTarget } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

import { useUnsyncedStatus } from '../unsyncedStatus';
import { useRequestDecision } from '../useRequestDecision';
import type { RetainRequest } from '../useRetainedRequests';
import type { DecisionTarget } from './DecisionSheet';
import { DecisionStatus } from './DecisionStatus';
import { RequestSummary } from './RequestSummary';

interface RequestRowProps {
  request: ApprovalRequest;
  /** Passed instead of the member, so that a change of balance does not re-render every row. */
  savePercent: number;
  canDecide: boolean;
  onDecided: RetainRequest;
  onOpenSheet(target: DecisionTarget): void;
}

export const RequestRow = memo(function RequestRow({
  request,
  savePercent,
  canDecide,
  onDecided,
  onOpenSheet,
}: RequestRowProps) {
  const { t } = useLocale();
  const { labels, pinApproval, approveRequest, undoApproval } = useRequestDecision(request, onDecided);
  const unsyncedStatus = useUnsyncedStatus(request.id);
  const status = unsyncedStatus ?? request.status;
  const isDecidable = canDecide && status === 'pending';

  return (
    <Card tone={status === 'approved' ? 'good' : undefined} style={styles.card}>
      <Row wrap>
        <View style={styles.summary}>
          <RequestSummary
            request={request}
            savePercent={savePercent}
            onPress={isDecidable ? () => onOpenSheet({ request, mode: 'approve' }) : undefined}
          />
        </View>
        <Row gap="sm" wrap style={[styles.actions, canDecide && styles.buttonHeight]}>
          {isDecidable && (
            <>
              <Button
                variant="outline"
                label={t('approvals.actions.reject')}
                accessibilityLabel={labels.reject}
                onPress={() => onOpenSheet({ request, mode: 'reject' })}
              />
              <Button
                variant="good"
                icon="checkmark"
                label={t('approvals.actions.approve')}
                accessibilityLabel={labels.approve}
                isLoading={pinApproval.isPending}
                onPress={approveRequest}
                style={styles.approveButton}
              />
            </>
          )}
          {status === 'pending' && !canDecide && (
            <Pill icon="hourglass-outline" label={t('approvals.status.ownRequest')} />
          )}
          {status === 'approved' && request.type === 'completion' && (
            <Button
              variant="plain"
              icon="arrow-undo"
              label={t('approvals.actions.undo')}
              accessibilityLabel={labels.undo}
              onPress={undoApproval}
            />
          )}
          {status !== 'pending' && (
            <DecisionStatus isApproved={status === 'approved'} isUnsynced={unsyncedStatus !== null} />
          )}
        </Row>
      </Row>
      <ErrorNotice error={pinApproval.error} />
    </Card>
  );
});

// The buttons sit beside the summary where both flex bases fit, and wrap below it on a phone.
const styles = StyleSheet.create({
  card: { padding: space.md },
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 260 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  buttonHeight: { minHeight: touchTarget.normal, alignContent: 'center' },
  approveButton: { flexGrow: 1 },
});
