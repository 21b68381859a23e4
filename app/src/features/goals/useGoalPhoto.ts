import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { deletePhotoFile } from '@/lib/photos/photoFiles';
import { pickLibraryPhoto } from '@/lib/photos/preparePhoto';
import type { LocalPhoto } from '@/lib/photos/types';

/** The photo of a goal form. `newPhoto` is undefined while unchanged, and null once the photo is removed. */
export function useGoalPhoto() {
  const [newPhoto, setNewPhoto] = useState<LocalPhoto | null>();
  const isOwnedByQueue = useRef(false);
  const picking = useMutation({
    mutationFn: () => pickLibraryPhoto({ isSquare: true }),
    onSuccess: (photo) => photo && setNewPhoto(photo),
  });

  // Deletes the file of a photo that was replaced, removed or abandoned. The queue deletes those it uploads.
  useEffect(() => {
    return () => {
      if (newPhoto && !isOwnedByQueue.current) deletePhotoFile(newPhoto);
    };
  }, [newPhoto]);

  function setOwnedByQueue(isOwned: boolean): void {
    isOwnedByQueue.current = isOwned;
  }

  return { newPhoto, picking, removePhoto: () => setNewPhoto(null), setOwnedByQueue };
}

export type GoalPhotoState = ReturnType<typeof useGoalPhoto>;
