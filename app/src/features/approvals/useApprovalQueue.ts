import { canDecideRequest } from '@kaurimi/core/rules/approvers';
import { useMemo } from 'react';

import { useQueuedActions } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

import { buildQueueItems } from './queueItems';
import { hasUnsyncedDecision } from './unsyncedStatus';
import { useRetainedRequests } from './useRetainedRequests';

export function useApprovalQueue() {
  const { family, viewer, members, pendingRequests } = useOverview();
  const { requests, retainRequest, clearRetainedRequests } = useRetainedRequests(pendingRequests);
  const items = useMemo(
    () => buildQueueItems(requests, members, family.timeZone),
    [requests, members, family.timeZone],
  );

  function canDecideFor(memberId: string): boolean {
    return canDecideRequest(members, viewer.id, memberId);
  }

  const decidableRequests = useQueuedActions((actions) =>
    pendingRequests.filter(({ id, memberId }) => canDecideFor(memberId) && !hasUnsyncedDecision(actions, id)),
  );

  return { items, decidableRequests, canDecideFor, retainRequest, clearRetainedRequests };
}
