import { requestEndpoints } from '@kaurimi/core/api/requests';

import { createApiRequest } from '@/lib/api/apiClient';

import type { StoredAction } from './actionStorage';

/**
 * A batch approval succeeds even when some of its items are refused. Returns each of those as a single
 * approval that the user can retry or dismiss, or an empty list when `action` is not a batch.
 */
export function listBatchRefusals(action: StoredAction, response: unknown) {
  const { approve, approveBatch } = requestEndpoints;
  if (action.path !== approveBatch.path) return [];
  const refusedItems = approveBatch.response.safeParse(response).data?.refused ?? [];
  return refusedItems.map(({ id, ...refusal }) => ({
    request: createApiRequest(approve, { params: { id }, body: {} }),
    label: action.itemLabels?.[id] ?? action.label,
    refusal,
  }));
}
