import { photoRefusals } from '@kaurimi/core/api/photos';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { addMilliseconds } from '@kaurimi/core/rules/duration';
import pMap from 'p-map';

import type { BaseContext, FamilyWriteContext, MemberWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { PhotoTable } from './tables';

const updatePhotoExpiry = defineStatement(
  'update_photo_expiry',
  'update photos set expires_at = $2 where id = $1',
);

/** Keeps a photo that the viewer uploaded until `expirePhoto` is called. One record uses a photo at a time. */
export async function attachPhoto(context: MemberWriteContext, photoId: string): Promise<void> {
  const photo = await context.db
    .updateTable('photos')
    .set({ expiresAt: null })
    .where('id', '=', photoId)
    .where('uploadedBy', '=', context.viewer.id)
    .where('expiresAt', '>', context.nowIso)
    .returning('id')
    .executeTakeFirst();
  if (!photo) throw new RefusalError(photoRefusals.unavailable);
}

export function expirePhoto(context: FamilyWriteContext, photoId: string, delayMs = 0): void {
  context.pipelineStatement(updatePhotoExpiry, [photoId, addMilliseconds(context.now, delayMs)]);
}

export function cancelPhotoExpiry(context: FamilyWriteContext, photoId: string): void {
  context.pipelineStatement(updatePhotoExpiry, [photoId, null]);
}

/** The file goes first: after a crash, the remaining row makes the next run retry. */
async function deletePhoto(
  { db, services }: BaseContext,
  { id, familyId }: Pick<PhotoTable, 'id' | 'familyId'>,
): Promise<void> {
  await services.photoStorage.remove(familyId, id);
  await db.deleteFrom('photos').where('id', '=', id).execute();
}

/** A file that cannot be deleted fails the job, but only after every other photo was tried. */
export async function deleteExpiredPhotos(context: BaseContext): Promise<void> {
  const photos = await context.db
    .selectFrom('photos')
    .select(['id', 'familyId'])
    .where('expiresAt', '<=', context.nowIso)
    .execute();
  await pMap(photos, (photo) => deletePhoto(context, photo), { concurrency: 1, stopOnError: false });
}
