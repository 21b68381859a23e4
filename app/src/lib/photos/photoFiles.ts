import { File, Paths } from 'expo-file-system';
import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { LocalPhoto } from './types';

// Derived from the id, because iOS changes the absolute path of the app's container on update.
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, `photo-${photoId}.jpg`);
}

/** Writes to the document directory, since the system may clear the cache before a queued upload runs. */
export async function savePhoto(id: string, image: ImageRef, compress: number): Promise<LocalPhoto> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  const file = getPhotoFile(id);
  await new File(uri).move(file);
  return { id, uri: file.uri };
}

export async function createPhotoFormData(photo: LocalPhoto): Promise<FormData> {
  const file = getPhotoFile(photo.id);
  // A missing file would otherwise look like a network failure and be retried forever.
  if (!file.exists) throw new Error(`Photo file does not exist for id=${photo.id}`);
  const formData = new FormData();
  // React Native's FormData takes a file descriptor where the DOM type declares a Blob.
  formData.append('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return formData;
}

export function deletePhotoFile(photo: LocalPhoto): void {
  const file = getPhotoFile(photo.id);
  if (file.exists) file.delete();
}
