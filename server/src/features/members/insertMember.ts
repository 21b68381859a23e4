import type { Role } from '@kaurimi/core/api/members';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { FREE_PLAN_MEMBER_LIMIT } from '@kaurimi/core/rules/limits';
import { isMemberLimitReached } from '@kaurimi/core/rules/members';
import { v7 as createId } from 'uuid';

import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';

interface NewMember {
  name: string;
  role: Role;
  birthday?: string | null;
}

export async function insertMember(context: FamilyWriteContext, input: NewMember): Promise<MemberRow> {
  if (isMemberLimitReached(context.family.plan, context.members.length)) {
    throw new RefusalError(refusals.memberLimit, { limit: FREE_PLAN_MEMBER_LIMIT });
  }
  const member = await context.db
    .insertInto('members')
    .values({
      id: createId(),
      familyId: context.family.id,
      name: input.name,
      role: input.role,
      birthday: input.birthday,
      hasParentRights: input.role === 'parent',
      colorIndex: context.allMembers.length,
      language: context.family.language,
      createdAt: context.nowIso,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  context.members.push(member);
  context.allMembers.push(member);
  return member;
}
