import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addMilliseconds, countMinutesUntil, isInFuture, MINUTE_MS } from '@kaurimi/core/rules/duration';

import { FailedAttemptError } from '../../context/transaction';
import type { MemberWriteContext } from '../../context/types';
import { verifySecret } from '../../security/secrets';
import { updateFamily } from './updateFamily';

const MAX_PIN_FAILURES = 5;
const LOCKOUT_MINUTES = 5;
const UNLOCK_DURATION_MS = 5 * MINUTE_MS;

async function recordPinFailure(context: MemberWriteContext, failureCount: number): Promise<never> {
  if (failureCount < MAX_PIN_FAILURES) {
    await updateFamily(context, { pinFailureCount: failureCount });
    throw new FailedAttemptError(refusals.pinIncorrect, { count: MAX_PIN_FAILURES - failureCount });
  }
  const pinLockedUntil = addMilliseconds(context.now, LOCKOUT_MINUTES * MINUTE_MS).toISOString();
  await updateFamily(context, { pinFailureCount: 0, pinLockedUntil });
  throw new FailedAttemptError(refusals.pinLocked, { count: LOCKOUT_MINUTES });
}

/**
 * Refuses unless `pin` is correct and not locked out. The family lock serializes parallel guesses. Call it
 * before any other write: a failure commits.
 */
export async function verifyPin(context: MemberWriteContext, pin: string): Promise<void> {
  const { pinHash, pinFailureCount, pinLockedUntil } = await context.db
    .selectFrom('families')
    .select(['pinHash', 'pinFailureCount', 'pinLockedUntil'])
    .where('id', '=', context.family.id)
    .executeTakeFirstOrThrow();
  if (pinLockedUntil && isInFuture(pinLockedUntil, context.now)) {
    throw new RefusalError(refusals.pinLocked, { count: countMinutesUntil(pinLockedUntil, context.now) });
  }
  if (!(await verifySecret(pin, pinHash))) await recordPinFailure(context, pinFailureCount + 1);
  await updateFamily(context, { pinFailureCount: 0, pinLockedUntil: null });
}

/** Returns the instant until which the session is unlocked. */
export async function unlockWithPin(context: MemberWriteContext, pin: string): Promise<string> {
  await verifyPin(context, pin);
  const pinUnlockedUntil = addMilliseconds(context.now, UNLOCK_DURATION_MS).toISOString();
  await context.db
    .updateTable('sessions')
    .set({ pinUnlockedUntil })
    .where('id', '=', context.session.id)
    .execute();
  return pinUnlockedUntil;
}
