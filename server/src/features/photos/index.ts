import { getPhotoUrl, photoEndpoints } from '@kaurimi/core/api/photos';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';
import type { FastifyRequest } from 'fastify';
import { v7 as createId } from 'uuid';

import { requireFound } from '../../context/guards';
import type { MemberContext } from '../../context/types';
import { defineRawRoute } from '../../http/route';
import type { Feature } from '../types';
import { createPhotoTooLargeError, normalizePhoto, refuseUnreadablePhoto } from './normalizePhoto';
import { deleteExpiredPhotos } from './photoRetention';

// Longer than the 7 days for which an offline completion is still accepted.
const UNATTACHED_PHOTO_LIFETIME_MS = 8 * DAY_MS;

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(refuseUnreadablePhoto);
  if (!part) refuseUnreadablePhoto();
  const upload = await part.toBuffer().catch(refuseUnreadablePhoto);
  // toBuffer's own size check misses a limit that falls on a chunk boundary.
  if (part.file.truncated) throw createPhotoTooLargeError();
  return upload;
}

async function storePhoto(context: MemberContext, id: string, jpeg: Buffer): Promise<void> {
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

async function readPhoto(context: MemberContext, id: string): Promise<Buffer> {
  const photo = await context.db
    .selectFrom('photos')
    .select('familyId')
    .where('id', '=', id)
    .where('familyId', '=', context.family.id)
    .where((eb) => eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', context.nowIso)]))
    .executeTakeFirst();
  return context.services.photoStorage.read(requireFound(photo).familyId, id);
}

export const photosFeature: Feature = {
  routes: [
    defineRawRoute(photoEndpoints.upload, async (context, { query }, { request }) => {
      const id = query.id ?? createId();
      await storePhoto(context, id, await normalizePhoto(await readUploadedFile(request)));
      return { id, url: getPhotoUrl(id) };
    }),

    defineRawRoute(photoEndpoints.download, async (context, { params }, { reply }) => {
      const jpeg = await readPhoto(context, params.id);
      reply.type('image/jpeg').headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
      return jpeg;
    }),
  ],
  jobs: [{ name: 'delete-expired-photos', run: deleteExpiredPhotos }],
};
