import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';

import { FailedAttemptError } from '../../context/transaction';
import type { PublicContext, TransactionContext } from '../../context/types';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits';
import { generateSignInCode, hashSecret, verifySecret } from '../../security/secrets';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;
const SEND_LIMIT: RateLimit = { name: 'sign-in-code-sends', maxHits: 8, windowMs: HOUR_MS };

/** Replaces any earlier code of `email`. Must run outside a transaction, because it waits for SMTP. */
export async function sendSignInCode(context: PublicContext, email: string): Promise<{ expiresAt: string }> {
  await consumeRateLimit(context, SEND_LIMIT, email);
  const code = generateSignInCode();
  const record = {
    codeHash: await hashSecret(code),
    failureCount: 0,
    expiresAt: addMilliseconds(context.now, CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ email, ...record })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(record))
    .execute();

  const t = getTranslator(context.language);
  try {
    await context.services.mail.send({
      to: email,
      subject: t('auth.mail.subject'),
      text: t('auth.mail.body', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    context.log.error({ err: error }, 'SMTP delivery of a sign-in code failed');
    throw new RefusalError(refusals.mailUnavailable);
  }
  return { expiresAt: record.expiresAt };
}

/** Refuses unless `code` is the current code of `email`. Call it before any other write: a failure commits. */
export async function consumeSignInCode(
  context: TransactionContext,
  email: string,
  code: string,
): Promise<void> {
  const { db } = context;
  const record = await db
    .selectFrom('signInCodes')
    .select(['codeHash', 'failureCount'])
    .where('email', '=', email)
    .where('expiresAt', '>', context.nowIso)
    .where('failureCount', '<', MAX_FAILURES_PER_CODE)
    .forUpdate()
    .executeTakeFirst();
  if (!record) throw new RefusalError(refusals.invalidSignInCode);

  if (!(await verifySecret(code, record.codeHash))) {
    await db
      .updateTable('signInCodes')
      .set({ failureCount: record.failureCount + 1 })
      .where('email', '=', email)
      .execute();
    throw new FailedAttemptError(refusals.invalidSignInCode);
  }
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}
