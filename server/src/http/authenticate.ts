import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { DAY_MS, HOUR_MS } from '@kaurimi/core/rules/duration';

import type { BaseContext, SessionRecord } from '../context/types';
import { defineStatement } from '../db/connection';
import { hashSha256 } from '../security/secrets';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const selectSession = defineStatement<SessionRecord>(
  'select_session',
  `select sessions.id, sessions.user_id as "userId", users.email, sessions.member_id as "memberId",
     members.family_id as "familyId", coalesce(members.language, users.language) as language,
     sessions.last_used_at as "lastUsedAt", sessions.pin_unlocked_until as "pinUnlockedUntil"
   from sessions
   left join members on members.id = sessions.member_id
   left join users on users.id = sessions.user_id
   where sessions.token_hash = $1`,
);
const updateLastUsed = defineStatement(
  'update_session_last_used',
  'update sessions set last_used_at = $2 where id = $1',
);

export function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? '';
}

export async function authenticateToken(context: BaseContext, token: string): Promise<SessionRecord> {
  const [session] = token ? await context.runStatement(selectSession, [hashSha256(token)]) : [];
  if (!session) throw new RefusalError(refusals.unauthenticated);
  const idleMs = context.now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new RefusalError(refusals.unauthenticated);
  if (idleMs > LAST_USED_RESOLUTION_MS)
    await context.runStatement(updateLastUsed, [session.id, context.nowIso]);
  return session;
}
