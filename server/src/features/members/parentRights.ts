import { memberRefusals } from '@kaurimi/core/api/members';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { findSuccessorParent, isFamilyOwner } from '@kaurimi/core/rules/members';

import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { updateFamily } from '../family/updateFamily';
import { notifyMembers } from '../notifications/notifyMembers';
import { updateMember } from './updateMember';

/**
 * Call before `parent` loses parent rights or leaves. Refuses unless another parent remains, passes ownership
 * to that parent, and turns off the automatic approvals that `parent` set.
 */
export async function prepareRightsRevocation(context: MemberWriteContext, parent: MemberRow): Promise<void> {
  const isOwner = isFamilyOwner(context.family, parent);
  // Compares users, not members: any parent can issue an invite code that signs in as the owner's member.
  if (isOwner && context.session.userId !== parent.userId) {
    throw new RefusalError(memberRefusals.ownerProtected, { name: parent.name });
  }
  const successor = findSuccessorParent(context.members, parent.id);
  if (!successor) throw new RefusalError(memberRefusals.lastParent);
  if (isOwner) await updateFamily(context, { ownerId: successor.userId });
  await context.db
    .updateTable('tasks')
    .set({ autoApprovalSetBy: null })
    .where('familyId', '=', context.family.id)
    .where('autoApprovalSetBy', '=', parent.id)
    .execute();
}

export async function setParentRights(
  context: MemberWriteContext,
  member: MemberRow,
  hasParentRights: boolean,
): Promise<void> {
  const { db, viewer } = context;
  if (member.role !== 'adult') throw new RefusalError(memberRefusals.adultRequired);
  if (member.hasParentRights === hasParentRights) return;

  if (hasParentRights) {
    // An unused code was issued without the PIN, and would now sign a device in with parent rights.
    await db.deleteFrom('invites').where('memberId', '=', member.id).execute();
  } else {
    await prepareRightsRevocation(context, member);
    await db
      .updateTable('sessions')
      .set({ pinUnlockedUntil: null })
      .where('memberId', '=', member.id)
      .execute();
  }
  await updateMember(context, member, { hasParentRights });

  const recipients = context.members.filter(
    (recipient) => recipient !== viewer && (recipient.hasParentRights || recipient === member),
  );
  notifyMembers(context, recipients, {
    topic: 'family',
    messageKey: hasParentRights
      ? 'members.notifications.rightsGranted'
      : 'members.notifications.rightsRevoked',
    messageParams: { parentName: viewer.name, name: member.name },
  });
}
