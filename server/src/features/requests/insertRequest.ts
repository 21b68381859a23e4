import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import type { Insertable } from 'kysely';
import { v7 as createId } from 'uuid';

import { getMember, listParents } from '../../context/guards';
import type { FamilyState, FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { notifyMembers } from '../notifications/notifyMembers';
import type { RequestRow, RequestTable } from './tables';

type NewRequest = Omit<Insertable<RequestTable>, 'id' | 'familyId' | 'createdAt'> & { id?: string };

/** Nobody approves their own request while another member could. */
export function listApprovers(state: FamilyState, request: Pick<RequestRow, 'memberId'>): MemberRow[] {
  const parents = listParents(state);
  const otherParents = parents.filter((parent) => parent.id !== request.memberId);
  return otherParents.length > 0 ? otherParents : parents;
}

export async function insertRequest(context: FamilyWriteContext, input: NewRequest): Promise<RequestRow> {
  const request = await context.db
    .insertInto('requests')
    .values({ ...input, id: input.id ?? createId(), familyId: context.family.id, createdAt: context.nowIso })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!request) throw new RefusalError(refusals.alreadyExists);
  return request;
}

export function notifyApprovers(context: FamilyWriteContext, request: RequestRow): void {
  const recipients = listApprovers(context, request).filter((approver) => approver.id !== request.createdBy);
  notifyMembers(context, recipients, {
    topic: 'approvals',
    messageKey: `events.requested.${request.type}`,
    messageParams: {
      name: getMember(context, request.memberId).name,
      sender: request.senderName ?? '',
      title: request.title,
      count: request.coins,
    },
  });
}
