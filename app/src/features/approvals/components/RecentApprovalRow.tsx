import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useProfile } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useUnsyncedStatus } from '../unsyncedStatus';
import { RequestSummary } from './RequestSummary';

interface RecentApprovalRowProps {
  request: ApprovalRequest;
  onUndo(request: ApprovalRequest): void;
}

export const RecentApprovalRow = memo(function RecentApprovalRow({
  request,
  onUndo,
}: RecentApprovalRowProps) {
  const { t, formatInstant } = useLocale();
  const navigation = useAppNavigation();
  const time = formatInstant(request.decidedAt ?? request.createdAt, useFamily().timeZone);
  const name = useProfile(request.memberId)?.name ?? '';
  const isUndone = useUnsyncedStatus(request.id) === 'pending';
  return (
    <Card>
      <RequestSummary
        request={request}
        savePercent={request.savePercent ?? 0}
        onPress={() => navigation.navigate('Receipt', { requestId: request.id })}
      />
      <Row>
        <Column gap="xxs" grow>
          <AppText variant="captionStrong">{t('approvals.request.byline', { name, time })}</AppText>
          {request.decidedBy === null && (
            <AppText variant="caption" color="secondary">
              {t('approvals.recent.automatic')}
            </AppText>
          )}
        </Column>
        {isUndone ? (
          <PendingSyncPill />
        ) : (
          <Button
            variant="outline"
            icon="arrow-undo"
            label={t('approvals.actions.undo')}
            accessibilityLabel={t('approvals.actions.undoRequest', { title: request.title, name })}
            onPress={() => onUndo(request)}
          />
        )}
      </Row>
    </Card>
  );
});
