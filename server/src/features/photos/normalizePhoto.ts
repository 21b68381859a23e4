import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  photoRefusals,
  STORED_PHOTO_EDGE,
} from '@kaurimi/core/api/photos';
import { RefusalError } from '@kaurimi/core/api/refusals';
import sharp from 'sharp';

// Uploads are untrusted, so every decoder except these three is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

export function createPhotoTooLargeError(): RefusalError {
  return new RefusalError(photoRefusals.tooLarge, {
    megabytes: MAX_PHOTO_BYTES / 2 ** 20,
    megapixels: MAX_PHOTO_PIXELS / 1e6,
  });
}

export function refuseUnreadablePhoto(): never {
  throw new RefusalError(photoRefusals.unreadable);
}

/** Returns an upright, scaled-down JPEG with no metadata. */
export async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseUnreadablePhoto();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadablePhoto);
  if (width * height > MAX_PHOTO_PIXELS) throw createPhotoTooLargeError();
  return (
    image
      // Applies the EXIF orientation, which is dropped from the output along with the location.
      .rotate()
      .resize(STORED_PHOTO_EDGE, STORED_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(refuseUnreadablePhoto)
  );
}
