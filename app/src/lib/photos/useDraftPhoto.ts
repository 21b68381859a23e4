import { useEffect, useRef, useState } from 'react';

import { deletePhotoFile } from './photoFiles';
import type { LocalPhoto } from './types';

/** Holds a photo that is not submitted yet. Its file is deleted when it is replaced, and on unmount. */
export function useDraftPhoto() {
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const releasedPhoto = useRef<LocalPhoto | null>(null);

  useEffect(
    () => () => {
      if (photo && photo !== releasedPhoto.current) deletePhotoFile(photo);
    },
    [photo],
  );

  /** Clears the draft and keeps its file, for a photo that the action queue now owns. */
  function releasePhoto(): void {
    releasedPhoto.current = photo;
    setPhoto(null);
  }

  return { photo, setPhoto, releasePhoto };
}
