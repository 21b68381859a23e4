import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';

import { requireFound } from '../../context/guards';
import type { MemberContext } from '../../context/types';

// Longer than the 7 days for which an offline completion is still accepted.
const UNATTACHED_PHOTO_LIFETIME_MS = 8 * DAY_MS;

export async function storePhoto(context: MemberContext, id: string, jpeg: Buffer): Promise<void> {
  const { db, family, viewer } = context;
  const existingPhoto = await db
    .selectFrom('photos')
    .select('uploadedBy')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existingPhoto?.uploadedBy === viewer.id) return;
  if (existingPhoto) throw new RefusalError(refusals.alreadyExists);

  // The file goes first, so a row never refers to a photo that was not written.
  await context.services.photoStorage.write(family.id, id, jpeg);
  const expiresAt = addMilliseconds(context.now, UNATTACHED_PHOTO_LIFETIME_MS).toISOString();
  await db
    .insertInto('photos')
    .values({ id, familyId: family.id, uploadedBy: viewer.id, createdAt: context.nowIso, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readPhoto(context: MemberContext, id: string): Promise<Buffer> {
  const photo = await context.db
    .selectFrom('photos')
    .select('familyId')
    .where('id', '=', id)
    .where('familyId', '=', context.family.id)
    .where((eb) => eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', context.nowIso)]))
    .executeTakeFirst();
  return context.services.photoStorage.read(requireFound(photo).familyId, id);
}
