import { deletionRefusals } from '@kaurimi/core/api/deletion';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { getTranslator } from '@kaurimi/core/i18n/translator';

import { lockFamilyState } from '../../context/familyState';
import { assertPinUnlocked } from '../../context/guards';
import type { SessionWriteContext, TransactionContext } from '../../context/types';
import { removeMember } from '../members/removeMember';
import { replaceAlias } from './replaceAlias';
import type { UserAliasTable } from './tables';

/** Lists the user's aliases and locks their families, in id order so that two deletions cannot deadlock. */
function lockAliases({ db }: TransactionContext, userId: string) {
  return db
    .selectFrom('userAliases')
    .innerJoin('families', 'families.id', 'userAliases.familyId')
    .selectAll('userAliases')
    .select('families.language')
    .where('userAliases.userId', '=', userId)
    .where('families.deletedAt', 'is', null)
    .orderBy('families.id')
    .forNoKeyUpdate('families')
    .execute();
}

/**
 * Expires the photos of the member's own goals, and their uploads that already had an expiry. An upload that
 * another record still uses, such as a child's avatar, has none and is kept.
 */
async function expireMemberPhotos(
  { db, nowIso }: TransactionContext,
  { familyId, sourceId }: UserAliasTable,
): Promise<void> {
  const goalPhotoIds = db
    .selectFrom('goals')
    .select('photoId')
    .where('familyId', '=', familyId)
    .where('memberId', '=', sourceId);
  await db
    .updateTable('photos')
    .set({ expiresAt: nowIso })
    .where('familyId', '=', familyId)
    .where((eb) =>
      eb.or([eb('id', 'in', goalPhotoIds), eb('uploadedBy', '=', sourceId).and('expiresAt', '>', nowIso)]),
    )
    .execute();
}

/** The user must not be an adult member any more. Their sessions, family links and aliases go by cascade. */
export async function deleteUser(context: TransactionContext, userId: string): Promise<void> {
  for (const alias of await lockAliases(context, userId)) {
    await replaceAlias(context, alias, getTranslator(alias.language)('settings.deletedAccountName'));
    await expireMemberPhotos(context, alias);
    context.changedFamilyIds.add(alias.familyId);
  }
  const { db } = context;
  const userEmail = db.selectFrom('users').select('email').where('id', '=', userId);
  // A sign-in locks the code and then the user, so the opposite order could deadlock with it.
  await db.deleteFrom('signInCodes').where('email', '=', userEmail).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

async function leaveFamily(context: SessionWriteContext, familyId: string): Promise<void> {
  const familyState = await lockFamilyState(context, familyId);
  const viewer = familyState.members.find(({ id }) => id === context.session.memberId);
  // A parent may have removed the member while this request waited for the lock.
  if (!viewer) return;
  if (viewer.role === 'child') {
    // Only a parent removes a child. Without its aliases, the member also keeps its name.
    await context.db
      .deleteFrom('userAliases')
      .where('userId', '=', viewer.userId)
      .where('sourceId', '=', viewer.id)
      .execute();
    return;
  }
  if (viewer.hasParentRights) assertPinUnlocked(context);
  await removeMember({ ...context, ...familyState, viewer }, viewer);
}

export async function deleteOwnAccount(context: SessionWriteContext): Promise<void> {
  const { userId, familyId } = context.session;
  if (userId === null) throw new RefusalError(deletionRefusals.emailSignInRequired);
  // Takes every family lock in order, before leaveFamily would take one of them out of order.
  await lockAliases(context, userId);
  if (familyId !== null) await leaveFamily(context, familyId);
  await deleteUser(context, userId);
}
