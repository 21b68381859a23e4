import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { LocalPhoto } from './types';

/** Returns a data URI, because a blob URL would not survive a reload while the upload is queued. */
export async function savePhoto(id: string, image: ImageRef, compress: number): Promise<LocalPhoto> {
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  return { id, uri: `data:image/jpeg;base64,${base64}` };
}

export async function createPhotoFormData(photo: LocalPhoto): Promise<FormData> {
  const response = await fetch(photo.uri);
  const formData = new FormData();
  formData.append('photo', await response.blob(), 'photo.jpg');
  return formData;
}

/** A data URI has no file to delete. */
export function deletePhotoFile(_photo: LocalPhoto): void {}
