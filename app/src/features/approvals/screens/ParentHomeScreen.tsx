import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { useCallback, useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { PauseNotices } from '@/features/memberOverview/components/PauseNotices';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { ApproveAllSheet } from '../components/ApproveAllSheet';
import { BatchRefusalSheet } from '../components/BatchRefusalSheet';
import { DecisionSheet, type DecisionTarget } from '../components/DecisionSheet';
import { EmptyQueueCard } from '../components/EmptyQueueCard';
import { HomeSections } from '../components/HomeSections';
import { QueueDayHeading } from '../components/QueueDayHeading';
import { QueueMemberHeading } from '../components/QueueMemberHeading';
import { RequestRow } from '../components/RequestRow';
import type { QueueItem } from '../queueItems';
import { useApprovalQueue } from '../useApprovalQueue';
import { useBatchApproval } from '../useBatchApproval';

// The list's props keep their identity, so that a decision re-renders its row and not the list.
const EMPTY_STATE = <EmptyQueueCard />;
const HOME_SECTIONS = <HomeSections />;

function getItemKey(item: QueueItem): string {
  return item.key;
}

export function ParentHomeScreen() {
  const { t } = useLocale();
  const { family, activePauses } = useOverview();
  const { items, decidableRequests, canDecideFor, retainRequest, clearRetainedRequests } = useApprovalQueue();
  const batchApproval = useBatchApproval();
  const [decisionTarget, setDecisionTarget] = useState<DecisionTarget | null>(null);
  // A snapshot, so that a request that arrives while the sheet is open is not approved unseen.
  const [batchRequests, setBatchRequests] = useState<ApprovalRequest[] | null>(null);
  const count = decidableRequests.length;

  function confirmBatch(requests: ApprovalRequest[]): void {
    setBatchRequests(null);
    clearRetainedRequests();
    batchApproval.mutate(requests);
  }

  const renderItem = useCallback(
    ({ item }: { item: QueueItem }) => {
      if (item.type === 'member') return <QueueMemberHeading member={item.member} />;
      if (item.type === 'day') return <QueueDayHeading date={item.date} />;
      return (
        <RequestRow
          request={item.request}
          savePercent={item.member.savePercent}
          canDecide={canDecideFor(item.member.id)}
          onDecided={retainRequest}
          onOpenSheet={setDecisionTarget}
        />
      );
    },
    [canDecideFor, retainRequest],
  );

  const approveAllButton = {
    label: t('approvals.batch.open'),
    onPress: () => setBatchRequests(decidableRequests),
  };
  return (
    <>
      <ListFrame
        title={family.name}
        subtitle={count > 0 ? t('approvals.queue.waiting', { count }) : t('approvals.queue.nothingWaiting')}
        headerActions={<InboxButton />}
        items={items}
        getItemKey={getItemKey}
        renderItem={renderItem}
        emptyState={EMPTY_STATE}
        afterItems={HOME_SECTIONS}
        footer={count > 1 && <ActionButtons primary={approveAllButton} error={batchApproval.error} />}
      >
        {activePauses.length > 0 && <PauseNotices />}
      </ListFrame>
      {decisionTarget && (
        <DecisionSheet
          target={decisionTarget}
          onDecided={retainRequest}
          onClose={() => setDecisionTarget(null)}
        />
      )}
      {batchRequests && (
        <ApproveAllSheet
          requests={batchRequests}
          onConfirm={() => confirmBatch(batchRequests)}
          onClose={() => setBatchRequests(null)}
        />
      )}
      {batchApproval.data && batchApproval.data.refusals.length > 0 && (
        <BatchRefusalSheet result={batchApproval.data} onClose={batchApproval.reset} />
      )}
    </>
  );
}
