import { useState } from 'react';

import { useDraftPhoto } from '@/lib/photos/useDraftPhoto';
import { useLibraryPicker } from '@/lib/photos/useLibraryPicker';
import { useAccountScope } from '@/lib/session/accountScope';

/** A form's unsaved avatar. `savedUrl` is the member's current avatar on the server. */
export function useAvatarDraft(savedUrl: string | null) {
  const { api } = useAccountScope();
  const { photo: pickedPhoto, setPhoto: setPickedPhoto } = useDraftPhoto();
  const [isSavedPhotoRemoved, setIsSavedPhotoRemoved] = useState(false);
  const picker = useLibraryPicker(setPickedPhoto, { isSquare: true });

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
