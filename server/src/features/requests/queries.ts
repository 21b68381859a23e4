import { MAX_QUEUE_LENGTH } from '@kaurimi/core/api/requests';

import { requireFound } from '../../context/guards';
import type { FamilyContext, MemberContext } from '../../context/types';
import { defineWideSelect } from '../../db/connection';
import { REQUEST_COLUMNS, type RequestRow } from './tables';

const selectRequest = defineWideSelect<RequestRow>(
  'select_request',
  `select ${REQUEST_COLUMNS} from requests where id = $1`,
);
const selectPendingRequests = defineWideSelect<RequestRow>(
  'select_pending_requests',
  `select ${REQUEST_COLUMNS} from requests
   where family_id = $1 and status = 'pending' and ($2 or (member_id = $3 and type <> 'gift'))
   order by sequence limit ${MAX_QUEUE_LENGTH}`,
);

export async function getRequest(context: FamilyContext, requestId: string): Promise<RequestRow> {
  const requests = await context.runStatement(selectRequest, [requestId]);
  return requireFound(requests.find((request) => request.familyId === context.family.id));
}

export function listVisiblePendingRequests({
  runStatement,
  family,
  viewer,
}: MemberContext): Promise<RequestRow[]> {
  return runStatement(selectPendingRequests, [family.id, viewer.hasParentRights, viewer.id]);
}
