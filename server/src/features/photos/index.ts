import { getPhotoUrl, photoEndpoints } from '@kaurimi/core/api/photos';
import { v7 as createId } from 'uuid';

import { defineRawRoute } from '../../http/route';
import type { Feature } from '../types';
import { normalizePhoto } from './normalizePhoto';
import { deleteExpiredPhotos } from './photoRetention';
import { readUploadedFile } from './readUploadedFile';
import { readPhoto, storePhoto } from './storedPhotos';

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
