import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { v7 as createId } from 'uuid';

import type { BaseContext, PublicWriteContext, TransactionContext } from '../../context/types';

/** Returns the id of the user with `email`, creating the user on first sign-in. */
export async function upsertUser(context: PublicWriteContext, email: string): Promise<string> {
  const user = await context.db
    .insertInto('users')
    .values({ id: createId(), email, language: context.language, createdAt: context.nowIso })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function findMemberIdOfUser(context: BaseContext, userId: string): Promise<string | null> {
  const member = await context.db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.id ?? null;
}

/** Makes every current and future session of the user act as the member. A user has one member at most. */
export async function attachUserToMember(
  context: TransactionContext,
  userId: string,
  memberId: string,
): Promise<void> {
  const { db } = context;
  // Serializes two devices of one user that create or join different families.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const currentMemberId = await findMemberIdOfUser(context, userId);
  if (currentMemberId === memberId) return;
  if (currentMemberId !== null) throw new RefusalError(refusals.alreadyInFamily);

  const member = await db
    .updateTable('members')
    .set({ userId })
    .where('id', '=', memberId)
    .where('userId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!member) throw new RefusalError(refusals.memberHasOtherEmail);
  await db.updateTable('sessions').set({ memberId }).where('userId', '=', userId).execute();
}
