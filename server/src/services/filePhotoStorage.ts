import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStorage } from './types';

/** Stores each photo at `<photoDirectory>/<familyId>/<photoId>.jpg`. Both ids are validated UUIDs. */
export function createFilePhotoStorage(photoDirectory: string): PhotoStorage {
  const getFamilyDirectory = (familyId: string) => path.join(photoDirectory, familyId);
  const getPhotoPath = (familyId: string, photoId: string) =>
    path.join(getFamilyDirectory(familyId), `${photoId}.jpg`);

  return {
    async write(familyId, photoId, jpeg) {
      await mkdir(getFamilyDirectory(familyId), { recursive: true, mode: 0o700 });
      await writeFile(getPhotoPath(familyId, photoId), jpeg, { flush: true, mode: 0o600 });
    },
    read: (familyId, photoId) => readFile(getPhotoPath(familyId, photoId)),
    remove: (familyId, photoId) => rm(getPhotoPath(familyId, photoId), { force: true }),
    removeFamily: (familyId) => rm(getFamilyDirectory(familyId), { force: true, recursive: true }),
  };
}
