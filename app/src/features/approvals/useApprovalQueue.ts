import { canDecideRequest } from '@kaurimi/core/rules/approvers';
import { useCallback, useMemo } from 'react';

import { useQueuedActions } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

import { buildQueueItems } from './queueItems';
import { hasUnsyncedDecision } from './unsyncedStatus';
import { useRetainedRequests } from './useRetainedRequests';

export function useApprovalQueue() {
  const { family, viewer, members, pendingRequests } = useOverview();
  const { requests, retainRequest, clearRetainedRequests } = useRetainedRequests(pendingRequests);
  const items = useMemo(() => {
    // The viewer's own requests come last, because they usually wait for another parent.
    const orderedMembers = [...members.filter(({ id }) => id !== viewer.id), viewer];
    return buildQueueItems(requests, orderedMembers, family.timeZone);
  }, [requests, members, viewer, family.timeZone]);

  const canDecideFor = useCallback(
    (memberId: string) => canDecideRequest(members, viewer.id, memberId),
    [members, viewer.id],
  );

  const decidableRequests = useQueuedActions((actions) =>
    pendingRequests.filter(({ id, memberId }) => canDecideFor(memberId) && !hasUnsyncedDecision(actions, id)),
  );

  return { items, decidableRequests, canDecideFor, retainRequest, clearRetainedRequests };
}
