import { type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';

import { playSuccessHaptic } from '@/lib/haptics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useSubmitAction } from '@/lib/queue/useActionQueue';
import { useIsServerReachable } from '@/lib/session/accountScope';
import { useProfiles } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { getRequestTitle } from './requestText';
import { hasUnsyncedDecision } from './unsyncedStatus';

export interface BatchResult {
  approvedCount: number;
  refusals: { id: string; title: string; name: string; message: string }[];
}

/** Approves exactly the given requests. The result is null when they stay queued for later. */
export function useBatchApproval() {
  const { t } = useLocale();
  const queue = useActionQueue();
  const submitAction = useSubmitAction();
  const profiles = useProfiles();
  const isReachable = useIsServerReachable();

  function getSubject(request: ApprovalRequest) {
    const name = profiles.find(({ id }) => id === request.memberId)?.name ?? '';
    return { title: getRequestTitle(request, t), name };
  }

  function getLabel(request: ApprovalRequest): string {
    return t('approvals.actions.approveRequest', getSubject(request));
  }

  /** Offline, each approval is listed by name among the actions that are pending sync. */
  function enqueueSeparately(requests: ApprovalRequest[]): null {
    for (const request of requests) {
      const label = getLabel(request);
      queue.enqueue(requestEndpoints.approve, { params: { id: request.id }, body: {} }, { label });
    }
    return null;
  }

  async function submitBatch(requests: ApprovalRequest[]): Promise<BatchResult | null> {
    const response = await submitAction(
      requestEndpoints.approveBatch,
      { body: { ids: requests.map(({ id }) => id) } },
      {
        label: t('approvals.batch.confirm', { count: requests.length }),
        itemLabels: Object.fromEntries(requests.map((request) => [request.id, getLabel(request)])),
      },
    );
    if (response === null) return null;
    const refusals = requests.flatMap((request) => {
      const refusal = response.refused.find(({ id }) => id === request.id);
      return refusal ? [{ id: request.id, message: refusal.message, ...getSubject(request) }] : [];
    });
    return { approvedCount: response.approved.length, refusals };
  }

  return useGuardedMutation({
    async mutationFn(requests: ApprovalRequest[]) {
      const { actions } = queue.store.getState();
      const undecidedRequests = requests.filter(({ id }) => !hasUnsyncedDecision(actions, id));
      if (undecidedRequests.length === 0) return null;
      playSuccessHaptic();
      return isReachable ? submitBatch(undecidedRequests) : enqueueSeparately(undecidedRequests);
    },
    isRepeatable: true,
  });
}
