import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addMilliseconds, countMinutesUntil } from '@kaurimi/core/rules/duration';

import type { BaseContext } from '../context/types';
import { defineStatement } from '../db/connection';
import { hashSha256 } from './secrets';

export interface RateLimit {
  name: string;
  maxHits: number;
  windowMs: number;
}

const incrementHitCount = defineStatement<{ hitCount: number; expiresAt: string }>(
  'increment_hit_count',
  `insert into rate_limits (key_hash, hit_count, expires_at) values ($1, 1, $3)
   on conflict (key_hash) do update set
     hit_count = case when rate_limits.expires_at <= $2 then 1 else rate_limits.hit_count + 1 end,
     expires_at = case when rate_limits.expires_at <= $2 then $3 else rate_limits.expires_at end
   returning hit_count as "hitCount", expires_at as "expiresAt"`,
);

const decrementHitCount = defineStatement(
  'decrement_hit_count',
  'update rate_limits set hit_count = greatest(hit_count - 1, 0) where key_hash = $1',
);

function getCounterKey(limit: RateLimit, subject: string): Buffer {
  return hashSha256(`${limit.name}:${subject}`);
}

export async function refundRateLimit(
  context: BaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.runStatement(decrementHitCount, [getCounterKey(limit, subject)]);
}

/** Counts one hit for `subject` in a fixed window shared by all server processes. */
export async function consumeRateLimit(
  context: BaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const [counter] = await context.runStatement(incrementHitCount, [
    getCounterKey(limit, subject),
    context.nowIso,
    addMilliseconds(context.now, limit.windowMs),
  ]);
  if (counter && counter.hitCount > limit.maxHits) {
    throw new RefusalError(refusals.rateLimited, {
      count: countMinutesUntil(counter.expiresAt, context.now),
    });
  }
}
