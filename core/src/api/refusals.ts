import { z } from 'zod';

import type { MessageKey, MessageParams } from '../i18n/options';

/** Refusals may share a `code` and differ in `messageKey`, which names the specific cause. */
export interface Refusal {
  status: number;
  code: string;
  messageKey: MessageKey;
}

export function defineRefusal(status: number, code: string, messageKey: MessageKey): Refusal {
  return { status, code, messageKey };
}

/** Aborts a request: the transaction rolls back and the reply is `{ code, message }`. */
export class RefusalError extends Error {
  readonly refusal: Refusal;
  readonly params: MessageParams;

  constructor(refusal: Refusal, params: MessageParams = {}) {
    super(`Request refused with code=${refusal.code}`);
    this.refusal = refusal;
    this.params = params;
  }
}

export const refusals = {
  invalidInput: defineRefusal(400, 'invalid_input', 'refusals.invalidInput'),
  malformedRequest: defineRefusal(400, 'invalid_input', 'refusals.malformedRequest'),
  invalidSignInCode: defineRefusal(400, 'invalid_code', 'refusals.invalidSignInCode'),
  invalidInviteCode: defineRefusal(400, 'invalid_code', 'refusals.invalidInviteCode'),
  unauthenticated: defineRefusal(401, 'unauthenticated', 'refusals.unauthenticated'),
  forbidden: defineRefusal(403, 'forbidden', 'refusals.forbidden'),
  parentRequired: defineRefusal(403, 'forbidden', 'refusals.parentRequired'),
  familyRequired: defineRefusal(403, 'family_required', 'refusals.familyRequired'),
  ownRequest: defineRefusal(403, 'own_request', 'refusals.ownRequest'),
  pinRequired: defineRefusal(403, 'pin_required', 'refusals.pinRequired'),
  pinIncorrect: defineRefusal(403, 'pin_incorrect', 'refusals.pinIncorrect'),
  memberLimit: defineRefusal(403, 'plan_limit', 'refusals.memberLimit'),
  premiumRequired: defineRefusal(403, 'plan_limit', 'refusals.premiumRequired'),
  notFound: defineRefusal(404, 'not_found', 'refusals.notFound'),
  alreadyInFamily: defineRefusal(409, 'already_in_family', 'refusals.alreadyInFamily'),
  memberHasOtherEmail: defineRefusal(409, 'email_conflict', 'refusals.memberHasOtherEmail'),
  alreadyDecided: defineRefusal(409, 'already_decided', 'refusals.alreadyDecided'),
  alreadyClosed: defineRefusal(409, 'already_decided', 'refusals.alreadyClosed'),
  alreadyExists: defineRefusal(409, 'already_exists', 'refusals.alreadyExists'),
  insufficientBalance: defineRefusal(409, 'insufficient_balance', 'refusals.insufficientBalance'),
  balanceLimit: defineRefusal(409, 'balance_limit', 'refusals.balanceLimit'),
  savingsLocked: defineRefusal(409, 'savings_locked', 'refusals.savingsLocked'),
  payloadTooLarge: defineRefusal(413, 'payload_too_large', 'refusals.payloadTooLarge'),
  idempotencyKeyReused: defineRefusal(422, 'idempotency_key_reused', 'refusals.idempotencyKeyReused'),
  pinLocked: defineRefusal(429, 'pin_locked', 'refusals.pinLocked'),
  rateLimited: defineRefusal(429, 'rate_limited', 'refusals.rateLimited'),
  familyBusy: defineRefusal(429, 'family_busy', 'refusals.familyBusy'),
  internalError: defineRefusal(500, 'internal_error', 'refusals.internalError'),
  serverUnavailable: defineRefusal(503, 'server_unavailable', 'refusals.serverUnavailable'),
  mailUnavailable: defineRefusal(503, 'mail_unavailable', 'refusals.mailUnavailable'),
};

export const refusalBodySchema = z.object({
  code: z.string(),
  /** Localized by the Accept-Language header. */
  message: z.string(),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;
