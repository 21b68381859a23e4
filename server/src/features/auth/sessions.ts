import type { DevicePlatform } from '@kaurimi/core/api/auth';
import { v7 as createId } from 'uuid';

import type { BaseContext } from '../../context/types';
import { generateToken, hashSha256 } from '../../security/secrets';

interface NewSession {
  userId: string | null;
  memberId: string | null;
  platform: DevicePlatform;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(context: BaseContext, session: NewSession): Promise<string> {
  const token = generateToken();
  await context.db
    .insertInto('sessions')
    .values({
      ...session,
      id: createId(),
      tokenHash: hashSha256(token),
      createdAt: context.nowIso,
      lastUsedAt: context.nowIso,
    })
    .execute();
  return token;
}
