import { systemEndpoints } from '@kaurimi/core/api/system';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';
import { sql } from 'kysely';

import type { BaseContext } from '../../context/types';
import { SESSION_IDLE_TIMEOUT_MS } from '../../http/authenticate';
import { defineRawRoute, defineRoute } from '../../http/route';
import type { Feature } from '../types';

// A device can retry a queued write for as long as its session lives.
const IDEMPOTENCY_RETENTION_MS = SESSION_IDLE_TIMEOUT_MS + DAY_MS;

async function deleteExpiredRecords({ db, now, nowIso }: BaseContext): Promise<void> {
  const getCutoff = (ageMs: number) => addMilliseconds(now, -ageMs).toISOString();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', nowIso).execute();
  await db.deleteFrom('invites').where('expiresAt', '<', nowIso).execute();
  await db.deleteFrom('rateLimits').where('expiresAt', '<', nowIso).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', getCutoff(SESSION_IDLE_TIMEOUT_MS)).execute();
  await db
    .deleteFrom('idempotencyRecords')
    .where('createdAt', '<', getCutoff(IDEMPOTENCY_RETENTION_MS))
    .execute();
}

export const systemFeature: Feature = {
  routes: [
    defineRoute(systemEndpoints.getHealth, async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    }),
    defineRawRoute(systemEndpoints.getOpenApiDocument, async (_context, _input, { request }) =>
      request.server.swagger(),
    ),
  ],
  jobs: [{ name: 'delete-expired-records', run: deleteExpiredRecords }],
};
