import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { getRequestLanguage } from './requestInput';

// lock_not_available and deadlock_detected. A deletion can lock several families, and so can deadlock.
const POSTGRES_LOCK_CODES = ['55P03', '40P01'];

// Connection exceptions, insufficient resources, and a database that is shutting down or starting.
const POSTGRES_OUTAGE_CODE = /^(08|53|57P)/;
// pg reports a lost or unobtainable connection with a message and no code.
const PG_CONNECTION_MESSAGE = /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** True when the database or the file system failed, so that a client should keep retrying. */
function isOutage(error: FastifyError): boolean {
  const isSystemError = 'syscall' in error || error.code === 'ECONNREFUSED';
  return isSystemError || POSTGRES_OUTAGE_CODE.test(error.code) || PG_CONNECTION_MESSAGE.test(error.message);
}

function convertToRefusalError(error: FastifyError | RefusalError): RefusalError {
  if (error instanceof RefusalError) return error;
  if (POSTGRES_LOCK_CODES.includes(error.code)) return new RefusalError(refusals.familyBusy);
  if (error.statusCode === 413) return new RefusalError(refusals.payloadTooLarge);
  if (error.statusCode && error.statusCode < 500) {
    return new RefusalError(
      { ...refusals.malformedRequest, status: error.statusCode },
      { cause: error.message },
    );
  }
  return new RefusalError(isOutage(error) ? refusals.serverUnavailable : refusals.internalError);
}

/** Replies `{ code, message }` for any error. Unexpected errors are logged and never sent to the caller. */
export function handleError(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { refusal, params } = convertToRefusalError(error);
  if (refusal.status >= 500 && !(error instanceof RefusalError)) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'Request failed',
    );
  }
  const message = getTranslator(getRequestLanguage(request))(refusal.messageKey, params);
  void reply
    .code(refusal.status)
    .type('application/json; charset=utf-8')
    .send({ code: refusal.code, message });
}
