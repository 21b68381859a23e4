import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { DAY_MS, HOUR_MS } from '@kaurimi/core/rules/duration';

import { buildSnapshotExpression } from '../context/familyState';
import type { BaseContext, SessionRecord } from '../context/types';
import { defineStatement, defineWideSelect } from '../db/connection';
import { hashSha256 } from '../security/secrets';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const SESSION_COLUMNS = `
  sessions.id, sessions.user_id as "userId", users.email, sessions.member_id as "memberId",
  viewer.family_id as "familyId", coalesce(viewer.language, users.language) as language,
  sessions.last_used_at as "lastUsedAt", sessions.pin_unlocked_until as "pinUnlockedUntil"`;
const SESSION_BY_TOKEN = `
  sessions
  left join members as viewer on viewer.id = sessions.member_id
  left join users on users.id = sessions.user_id
  where sessions.token_hash = $1`;

const selectSession = defineWideSelect<SessionRecord>(
  'select_session',
  `select ${SESSION_COLUMNS} from ${SESSION_BY_TOKEN}`,
);
const selectSessionWithFamily = defineWideSelect<SessionRecord>(
  'select_session_with_family',
  `select ${SESSION_COLUMNS}, ${buildSnapshotExpression('viewer.family_id')} as "familySnapshot"
   from ${SESSION_BY_TOKEN}`,
);
const updateLastUsed = defineStatement(
  'update_session_last_used',
  'update sessions set last_used_at = $2 where id = $1',
);

export function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? '';
}

export async function authenticateToken(
  context: BaseContext,
  token: string,
  { loadsFamily = false } = {},
): Promise<SessionRecord> {
  const statement = loadsFamily ? selectSessionWithFamily : selectSession;
  const [session] = token ? await context.runStatement(statement, [hashSha256(token)]) : [];
  if (!session) throw new RefusalError(refusals.unauthenticated);
  const idleMs = context.now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new RefusalError(refusals.unauthenticated);
  if (idleMs > LAST_USED_RESOLUTION_MS)
    await context.runStatement(updateLastUsed, [session.id, context.nowIso]);
  return session;
}
