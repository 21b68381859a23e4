import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { idParamsSchema, idSchema } from './fields';
import { defineRefusal } from './refusals';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Stored photos are scaled down to fit a square of this many pixels. */
export const STORED_PHOTO_EDGE = 1280;

export const photoRefusals = {
  unreadable: defineRefusal(400, 'invalid_photo', 'refusals.photoUnreadable'),
  tooLarge: defineRefusal(413, 'payload_too_large', 'refusals.photoTooLarge'),
  unavailable: defineRefusal(409, 'photo_unavailable', 'refusals.photoUnavailable'),
};

export const photoEndpoints = {
  upload: defineEndpoint({
    method: 'POST',
    path: '/photos',
    summary: 'Upload one JPEG, PNG or WebP file as multipart/form-data. Repeating an `id` stores it once',
    access: 'member',
    query: z.object({ id: idSchema.optional() }),
    response: z.object({ id: z.string(), url: z.string() }),
  }),
  download: defineEndpoint({
    method: 'GET',
    path: '/photos/:id',
    summary: "Get a photo of the caller's family as JPEG",
    access: 'member',
    params: idParamsSchema,
  }),
};

export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
