import { useState } from 'react';

import type { LocalPhoto } from '@/lib/photos/types';
import { useDraftPhoto } from '@/lib/photos/useDraftPhoto';
import { useLibraryPicker } from '@/lib/photos/useLibraryPicker';

/** The photo of a goal form. `newPhoto` is undefined while unchanged, and null once the photo is removed. */
export function useGoalPhoto() {
  const draft = useDraftPhoto();
  // Separate from the draft, so that the form keeps showing a released photo while it saves.
  const [newPhoto, setNewPhoto] = useState<LocalPhoto | null>();

  function changePhoto(photo: LocalPhoto | null): void {
    setNewPhoto(photo);
    draft.setPhoto(photo);
  }

  const picker = useLibraryPicker(changePhoto, { isSquare: true });
  return { newPhoto, picker, removePhoto: () => changePhoto(null), releasePhoto: draft.releasePhoto };
}
