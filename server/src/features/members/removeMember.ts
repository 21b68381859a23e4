import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { removeMemberFromBills } from '../bills/removeMemberFromBills';
import { removeMemberFromGoals } from '../goals/removeMemberFromGoals';
import { closeRequest } from '../requests/decisions';
import { revokeAccess } from './memberSessions';
import { prepareRightsRevocation } from './parentRights';
import { replaceAvatar } from './profile';
import { removeMemberFromTasks } from './removeMemberFromTasks';
import { updateMember } from './updateMember';

async function cancelPendingRequests(context: MemberWriteContext, member: MemberRow): Promise<void> {
  const requests = await context.db
    .selectFrom('requests')
    .selectAll()
    .where('familyId', '=', context.family.id)
    .where('status', '=', 'pending')
    .where('memberId', '=', member.id)
    .execute();
  for (const request of requests) await closeRequest(context, request, 'cancelled', null);
}

/** The row keeps its name and balances, so history still reads and the ledger still sums. */
export async function removeMember(context: MemberWriteContext, member: MemberRow): Promise<void> {
  if (member.hasParentRights) await prepareRightsRevocation(context, member);
  await cancelPendingRequests(context, member);
  await removeMemberFromGoals(context, member);
  await removeMemberFromTasks(context, member);
  await removeMemberFromBills(context, member);
  await replaceAvatar(context, member, null);
  await revokeAccess(context, [member]);
  await context.db.deleteFrom('notifications').where('memberId', '=', member.id).execute();
  await updateMember(context, member, { birthday: null, removedAt: context.nowIso });
}
