import { type ApprovalOptions, type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';

import { useServerCall } from '@/lib/api/useServerCall';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAccountScope } from '@/lib/session/accountScope';
import { useProfile } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { getRequestTitle } from './requestText';
import { getUnsyncedStatus, hasUnsyncedDecision } from './unsyncedStatus';
import type { RetainRequest } from './useRetainedRequests';

export function useRequestDecision(request: ApprovalRequest, onDecided: RetainRequest) {
  const { t } = useLocale();
  const { api, queue } = useAccountScope();
  const callServer = useServerCall();
  const params = { id: request.id };
  const subject = { title: getRequestTitle(request, t), name: useProfile(request.memberId)?.name ?? '' };
  const labels = {
    approve: t('approvals.actions.approveRequest', subject),
    reject: t('approvals.actions.rejectRequest', subject),
    undo: t('approvals.actions.undoRequest', subject),
  };

  const pinApproval = useGuardedMutation({
    async mutationFn(body: ApprovalOptions) {
      const approvedRequest = await callServer(requestEndpoints.approve, { params, body });
      // Not in `onSuccess`: the refetch may already have unmounted the request's row.
      playSuccessHaptic();
      onDecided(approvedRequest, null);
    },
  });

  function approveRequest(body: ApprovalOptions = {}): void {
    if (hasUnsyncedDecision(queue.store.getState().actions, request.id)) return;
    // A goal redemption requires the PIN when any of its savers has locked savings.
    if (request.refType === 'goal' && api.connectivity.getState().isReachable)
      return pinApproval.mutate(body);
    const actionId = queue.enqueue(requestEndpoints.approve, { params, body }, { label: labels.approve });
    const { title = request.title, coins = request.coins } = body;
    playSuccessHaptic();
    onDecided({ ...request, status: 'approved', title, paidCoins: coins }, actionId);
  }

  function rejectRequest(reason: string): void {
    if (hasUnsyncedDecision(queue.store.getState().actions, request.id)) return;
    const input = { params, body: { reason } };
    const actionId = queue.enqueue(requestEndpoints.reject, input, { label: labels.reject });
    onDecided({ ...request, status: 'rejected' }, actionId);
  }

  function undoApproval(): void {
    if (getUnsyncedStatus(queue.store.getState().actions, request.id) === 'pending') return;
    const actionId = queue.enqueue(requestEndpoints.undo, { params }, { label: labels.undo });
    onDecided({ ...request, status: 'pending', paidCoins: null }, actionId);
  }

  return { labels, pinApproval, approveRequest, rejectRequest, undoApproval };
}
