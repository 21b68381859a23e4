import { challengeEndpoints } from '@kaurimi/core/api/challenges';

import { usePagedApiQuery } from '@/lib/api/useApiQuery';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

/** `challenges` lists the active ones first. `unsyncedChallenges` are still in the action queue. */
export function useChallenges() {
  const query = usePagedApiQuery(challengeEndpoints.list, { query: {} });
  const loadedChallenges = query.data ?? [];
  const drafts = useUnsyncedInputs(challengeEndpoints.create).map(({ body }) => body);
  const unsyncedChallenges = excludeSyncedRecords(drafts, loadedChallenges);
  const challenges = [
    ...loadedChallenges.filter(({ status }) => status === 'active'),
    ...loadedChallenges.filter(({ status }) => status !== 'active'),
  ];
  return { query, challenges, unsyncedChallenges };
}
