import { type ApprovalRequest, UNDO_WINDOW_HOURS } from '@kaurimi/core/api/requests';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { useState } from 'react';

import { ListFrame } from '@/components/layout/ListFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { RecentApprovalRow } from '../components/RecentApprovalRow';
import { UndoSheet } from '../components/UndoSheet';

export function RecentApprovalsScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const query = useApiQuery(rewardEndpoints.listUndoable, {}, { enabled: hasParentRights });
  const [requestToUndo, setRequestToUndo] = useState<ApprovalRequest | null>(null);
  if (!hasParentRights) return <UnavailableFrame title={t('approvals.recent.title')} />;

  const emptyState = query.data ? (
    <EmptyState
      icon="checkmark-done"
      title={t('approvals.recent.emptyTitle')}
      message={t('approvals.recent.emptyMessage')}
    />
  ) : (
    <QueryFallback query={query} />
  );
  return (
    <>
      <ListFrame
        title={t('approvals.recent.title')}
        subtitle={t('approvals.recent.subtitle', { hours: UNDO_WINDOW_HOURS })}
        items={query.data?.items}
        getItemKey={(request) => request.id}
        renderItem={({ item }) => <RecentApprovalRow request={item} onUndo={setRequestToUndo} />}
        emptyState={emptyState}
      />
      {requestToUndo && <UndoSheet request={requestToUndo} onClose={() => setRequestToUndo(null)} />}
    </>
  );
}
