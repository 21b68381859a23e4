import { RefusalError } from '@kaurimi/core/api/refusals';
import { settingsRefusals } from '@kaurimi/core/api/settings';

import { listParents } from '../../context/guards';
import type { MemberContext, MemberWriteContext } from '../../context/types';
import { hashSecret } from '../../security/secrets';
import { consumeSignInCode, sendSignInCode } from '../auth/signInCodes';
import { verifyPin } from '../family/unlockWithPin';
import { updateFamily } from '../family/updateFamily';
import { notifyMembers } from '../notifications/notifyMembers';

/** Reads the member's address, because a session that joined by invite code has none of its own. */
async function getViewerEmail({ db, viewer }: MemberContext): Promise<string> {
  if (viewer.userId === null) throw new RefusalError(settingsRefusals.emailRequired);
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', viewer.userId)
    .executeTakeFirstOrThrow();
  return user.email;
}

/** Clears the lock-out, and locks every other session that the previous PIN unlocked. */
async function replacePin(context: MemberWriteContext, newPin: string): Promise<void> {
  await updateFamily(context, {
    pinHash: await hashSecret(newPin),
    pinFailureCount: 0,
    pinLockedUntil: null,
  });
  const parentIds = listParents(context).map(({ id }) => id);
  await context.db
    .updateTable('sessions')
    .set({ pinUnlockedUntil: null })
    .where('memberId', 'in', parentIds)
    .where('id', '<>', context.session.id)
    .execute();
}

export async function changePin(
  context: MemberWriteContext,
  currentPin: string,
  newPin: string,
): Promise<void> {
  await verifyPin(context, currentPin);
  await replacePin(context, newPin);
  const otherParents = listParents(context).filter((parent) => parent !== context.viewer);
  notifyMembers(context, otherParents, {
    topic: 'family',
    messageKey: 'settings.notifications.pinChanged',
    messageParams: { name: context.viewer.name },
  });
}

export async function sendPinResetCode(
  context: MemberContext,
): Promise<{ email: string; expiresAt: string }> {
  const email = await getViewerEmail(context);
  return { email, ...(await sendSignInCode(context, email)) };
}

export async function resetPin(context: MemberWriteContext, code: string, newPin: string): Promise<void> {
  await consumeSignInCode(context, await getViewerEmail(context), code);
  await replacePin(context, newPin);
  notifyMembers(context, listParents(context), {
    topic: 'family',
    messageKey: 'settings.notifications.pinReset',
    messageParams: { name: context.viewer.name },
    sendEmail: true,
  });
}
