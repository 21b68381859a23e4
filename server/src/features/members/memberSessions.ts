import type { MemberSession } from '@kaurimi/core/api/members';
import { addMilliseconds } from '@kaurimi/core/rules/duration';
import { PAGE_SIZE } from '@kaurimi/core/rules/limits';

import { requireFound } from '../../context/guards';
import type { FamilyWriteContext, MemberContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { SESSION_IDLE_TIMEOUT_MS } from '../../http/authenticate';

export async function listMemberSessions(
  context: MemberContext,
  member: MemberRow,
): Promise<MemberSession[]> {
  const sessions = await context.db
    .selectFrom('sessions')
    .select(['id', 'platform', 'createdAt', 'lastUsedAt'])
    .where('memberId', '=', member.id)
    .where('lastUsedAt', '>=', addMilliseconds(context.now, -SESSION_IDLE_TIMEOUT_MS).toISOString())
    .orderBy('lastUsedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return sessions.map((session) => ({ ...session, isCurrent: session.id === context.session.id }));
}

export async function revokeMemberSession(
  context: FamilyWriteContext,
  member: MemberRow,
  sessionId: string,
): Promise<void> {
  const deletedSession = await context.db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('memberId', '=', member.id)
    .returning('id')
    .executeTakeFirst();
  requireFound(deletedSession);
}

/** Ends every way to act as `members`. Their users can sign in again, and then have no family. */
export async function revokeAccess({ db }: FamilyWriteContext, members: MemberRow[]): Promise<void> {
  const memberIds = members.map(({ id }) => id);
  await db.updateTable('members').set({ userId: null }).where('id', 'in', memberIds).execute();
  await db.deleteFrom('sessions').where('memberId', 'in', memberIds).execute();
  await db.deleteFrom('invites').where('memberId', 'in', memberIds).execute();
}
