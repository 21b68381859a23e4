import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { selectApprovers } from '@kaurimi/core/rules/approvers';
import type { Insertable } from 'kysely';
import { v7 as createId } from 'uuid';

import { getMember } from '../../context/guards';
import type { FamilyState, FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { notifyMembers } from '../notifications/notifyMembers';
import type { RequestRow, RequestTable } from './tables';

type NewRequest = Omit<Insertable<RequestTable>, 'id' | 'familyId' | 'createdAt'> & { id?: string };

export function listApprovers(state: FamilyState, request: Pick<RequestRow, 'memberId'>): MemberRow[] {
  return selectApprovers(state.members, request.memberId);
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
