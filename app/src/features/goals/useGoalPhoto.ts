import { useState } from 'react';

import { pickLibraryPhoto } from '@/lib/photos/preparePhoto';
import type { LocalPhoto } from '@/lib/photos/types';
import { useDraftPhoto } from '@/lib/photos/useDraftPhoto';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

/** The photo of a goal form. `newPhoto` is undefined while unchanged, and null once the photo is removed. */
export function useGoalPhoto() {
  const draft = useDraftPhoto();
  // Separate from the draft, so that the form keeps showing a released photo while it saves.
  const [newPhoto, setNewPhoto] = useState<LocalPhoto | null>();

  function changePhoto(photo: LocalPhoto | null): void {
    setNewPhoto(photo);
    draft.setPhoto(photo);
  }

  const picking = useGuardedMutation({
    mutationFn: () => pickLibraryPhoto({ isSquare: true }),
    onSuccess: (photo) => photo && changePhoto(photo),
    isRepeatable: true,
  });
  return { newPhoto, picking, removePhoto: () => changePhoto(null), releasePhoto: draft.releasePhoto };
}
