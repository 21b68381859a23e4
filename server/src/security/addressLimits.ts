import { normalizeIP } from '@fastify/rate-limit';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { HOUR_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import type { FastifyRequest } from 'fastify';

import type { BaseContext } from '../context/types';
import { consumeRateLimit, type RateLimit, refundRateLimit } from './rateLimits';

// Both are high enough that many families behind one address never reach them by ordinary use.
export const WRONG_CODE_LIMIT: RateLimit = {
  name: 'address-wrong-codes',
  maxHits: 100,
  windowMs: 10 * MINUTE_MS,
};
export const SENT_MAIL_LIMIT: RateLimit = { name: 'address-sent-mail', maxHits: 1_000, windowMs: HOUR_MS };

/** An IPv6 client controls its whole /64, so that prefix counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Counts the attempt before it runs, so parallel guesses count, and refunds it unless the code was wrong. */
export async function limitWrongCodes<Result>(
  context: BaseContext,
  request: FastifyRequest,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const address = getClientAddress(request);
  let isWrongCode = false;
  try {
    await consumeRateLimit(context, WRONG_CODE_LIMIT, address);
    return await attempt();
  } catch (error) {
    isWrongCode = error instanceof RefusalError && error.refusal.code === 'invalid_code';
    throw error;
  } finally {
    if (!isWrongCode) await refundRateLimit(context, WRONG_CODE_LIMIT, address);
  }
}
