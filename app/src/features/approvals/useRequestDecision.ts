import { type ApprovalOptions, type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';
import { useMutation } from '@tanstack/react-query';

import { useServerCall } from '@/features/auth/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';
import { useProfile } from '@/lib/session/useOverview';

import { playApprovalHaptic } from './playApprovalHaptic';
import { getRequestTitle } from './requestText';
import { getUnsyncedStatus, hasUnsyncedDecision } from './unsyncedStatus';
import type { RetainRequest } from './useRetainedRequests';

interface DecisionOptions {
  /** The requester's savings lock. With it, approving a goal redemption requires the PIN. */
  savingsLocked?: boolean;
  onDecided?: RetainRequest;
}

export function useRequestDecision(request: ApprovalRequest, { savingsLocked, onDecided }: DecisionOptions) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const callServer = useServerCall();
  const params = { id: request.id };
  const subject = { title: getRequestTitle(request, t), name: useProfile(request.memberId)?.name ?? '' };
  const labels = {
    approve: t('approvals.actions.approveRequest', subject),
    reject: t('approvals.actions.rejectRequest', subject),
    undo: t('approvals.actions.undoRequest', subject),
  };

  const pinApproval = useMutation({
    mutationFn: (body: ApprovalOptions) => callServer(requestEndpoints.approve, { params, body }),
    onSuccess(approvedRequest) {
      playApprovalHaptic();
      onDecided?.(approvedRequest, null);
    },
  });

  function approveRequest(body: ApprovalOptions = {}): void {
    if (hasUnsyncedDecision(queue.store.getState().actions, request.id)) return;
    if (request.refType === 'goal' && savingsLocked) return pinApproval.mutate(body);
    const actionId = queue.enqueue(requestEndpoints.approve, { params, body }, { label: labels.approve });
    const { title = request.title, coins = request.coins } = body;
    playApprovalHaptic();
    onDecided?.({ ...request, status: 'approved', title, paidCoins: coins }, actionId);
  }

  function rejectRequest(reason: string): void {
    if (hasUnsyncedDecision(queue.store.getState().actions, request.id)) return;
    const input = { params, body: { reason } };
    const actionId = queue.enqueue(requestEndpoints.reject, input, { label: labels.reject });
    onDecided?.({ ...request, status: 'rejected' }, actionId);
  }

  function undoApproval(): void {
    if (getUnsyncedStatus(queue.store.getState().actions, request.id) === 'pending') return;
    const actionId = queue.enqueue(requestEndpoints.undo, { params }, { label: labels.undo });
    onDecided?.({ ...request, status: 'pending', paidCoins: null }, actionId);
  }

  return { labels, pinApproval, approveRequest, rejectRequest, undoApproval };
}
