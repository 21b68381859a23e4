import type { RefusalBody } from '@kaurimi/core/api/refusals';
import type { Translate } from '@kaurimi/core/i18n/options';

/** The server replied with `{ code, message }`. `message` is already localized. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
  }
}

/** No valid reply arrived, so a write may or may not have been applied. */
export class UnreachableError extends Error {}

/** The user dismissed a prompt. Not shown as an error. */
export class CancelledError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server definitely did not apply the request and repeating it would not help. */
export function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getErrorMessage(error: unknown, t: Translate): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof UnreachableError ? 'sync.unreachable' : 'common.unexpectedError');
}
