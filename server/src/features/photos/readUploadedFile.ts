import type { FastifyRequest } from 'fastify';

import { createPhotoTooLargeError, refuseUnreadablePhoto } from './normalizePhoto';

export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(refuseUnreadablePhoto);
  if (!part) refuseUnreadablePhoto();
  const upload = await part.toBuffer().catch(refuseUnreadablePhoto);
  // toBuffer's own size check misses a limit that falls on a chunk boundary.
  if (part.file.truncated) throw createPhotoTooLargeError();
  return upload;
}
