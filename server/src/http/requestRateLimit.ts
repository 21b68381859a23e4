import rateLimit from '@fastify/rate-limit';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { MINUTE_MS } from '@kaurimi/core/rules/duration';
import type { FastifyInstance } from 'fastify';

import { getClientAddress } from '../security/addressLimits';

/** Limits each session, or each address without one. It only bounds load, so each process counts alone. */
export async function registerRequestRateLimit(
  server: FastifyInstance,
  requestsPerMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    // After authentication, and before the body is read.
    hook: 'preParsing',
    keyGenerator: (request) => request.session?.id ?? getClientAddress(request),
    errorResponseBuilder: () => new RefusalError(refusals.rateLimited, { count: 1 }),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
