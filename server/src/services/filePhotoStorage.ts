import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStorage } from './types';

/** Stores each photo at `<photoDirectory>/<familyId>/<photoId>.jpg`. Both ids are validated UUIDs. */
export function createFilePhotoStorage(photoDirectory: string): PhotoStorage {
  const getFamilyDirectory = (familyId: string) => path.join(photoDirectory, familyId);
  const getPhotoPath = (familyId: string, photoId: string) =>
    path.join(getFamilyDirectory(familyId), `${photoId}.jpg`);

  // If the volume is unmounted, a write would land beneath the mount point and a delete would appear to succeed.
  const assertDirectoryPresent = () => access(photoDirectory);

  return {
    async write(familyId, photoId, jpeg) {
      await assertDirectoryPresent();
      await mkdir(getFamilyDirectory(familyId), { recursive: true, mode: 0o700 });
      await writeFile(getPhotoPath(familyId, photoId), jpeg, { flush: true, mode: 0o600 });
    },
    read: (familyId, photoId) => readFile(getPhotoPath(familyId, photoId)),
    async remove(familyId, photoId) {
      await assertDirectoryPresent();
      await rm(getPhotoPath(familyId, photoId), { force: true });
    },
    async removeFamily(familyId) {
      await assertDirectoryPresent();
      await rm(getFamilyDirectory(familyId), { force: true, recursive: true });
    },
  };
}
