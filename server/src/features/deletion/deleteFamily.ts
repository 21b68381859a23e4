import { addMilliseconds, HOUR_MS } from '@kaurimi/core/rules/duration';
import pMap from 'p-map';

import type { BaseContext, FamilyWriteContext } from '../../context/types';
import { updateFamily } from '../family/updateFamily';
import { revokeAccess } from '../members/memberSessions';
import { deleteUser } from './deleteAccount';

// An upload that was authorized before the deletion must finish first, or its file would outlive the purge.
const PURGE_DELAY_MS = HOUR_MS;

/** Ends all access and deletes the owner's account. `purgeDeletedFamilies` removes the records later. */
export async function deleteFamily(context: FamilyWriteContext): Promise<void> {
  const { id: familyId, ownerId } = context.family;
  await updateFamily(context, { deletedAt: context.nowIso });
  await revokeAccess(context, context.members);
  await context.db.deleteFrom('familyLinks').where('familyId', '=', familyId).execute();
  if (ownerId !== null) await deleteUser(context, ownerId);
}

/** The family row goes last: after a crash, it makes the next run repeat every step. */
async function purgeFamily({ db, services }: BaseContext, familyId: string): Promise<void> {
  await services.photoStorage.removeFamily(familyId);
  await db.deleteFrom('idempotencyRecords').where('familyId', '=', familyId).execute();
  await db.deleteFrom('families').where('id', '=', familyId).execute();
}

export async function purgeDeletedFamilies(context: BaseContext): Promise<void> {
  const families = await context.db
    .selectFrom('families')
    .select('id')
    .where('deletedAt', '<=', addMilliseconds(context.now, -PURGE_DELAY_MS).toISOString())
    .execute();
  await pMap(families, ({ id }) => purgeFamily(context, id), { concurrency: 1, stopOnError: false });
}
