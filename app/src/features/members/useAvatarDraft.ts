import { useEffect, useState } from 'react';

import { deletePhotoFile } from '@/lib/photos/photoFiles';
import { pickLibraryPhoto } from '@/lib/photos/preparePhoto';
import type { LocalPhoto } from '@/lib/photos/types';
import { useAccountScope } from '@/lib/session/accountScope';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

/** A form's unsaved avatar. `savedUrl` is the member's current avatar on the server. */
export function useAvatarDraft(savedUrl: string | null) {
  const { api } = useAccountScope();
  const [pickedPhoto, setPickedPhoto] = useState<LocalPhoto | null>(null);
  const [isSavedPhotoRemoved, setIsSavedPhotoRemoved] = useState(false);
  const picker = useGuardedMutation({
    mutationFn: () => pickLibraryPhoto({ isSquare: true }),
    onSuccess(photo) {
      if (photo) setPickedPhoto(photo);
    },
    isRepeatable: true,
  });

  useEffect(() => {
    if (pickedPhoto) return () => deletePhotoFile(pickedPhoto);
  }, [pickedPhoto]);

  function removePhoto(): void {
    setPickedPhoto(null);
    setIsSavedPhotoRemoved(savedUrl !== null);
  }

  /** Resolves to the request's `avatarPhotoId`: null removes the avatar, and undefined keeps it. */
  async function uploadPhoto(): Promise<string | null | undefined> {
    if (!pickedPhoto) return isSavedPhotoRemoved ? null : undefined;
    await api.uploadPhoto(pickedPhoto);
    return pickedPhoto.id;
  }

  return {
    picker,
    pickedPhoto,
    savedUrl: isSavedPhotoRemoved ? null : savedUrl,
    isDirty: pickedPhoto !== null || isSavedPhotoRemoved,
    removePhoto,
    uploadPhoto,
  };
}

export type AvatarDraft = ReturnType<typeof useAvatarDraft>;
