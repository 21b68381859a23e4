import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { pickLibraryPhoto } from './preparePhoto';
import type { LocalPhoto } from './types';

/** `mutate` opens the system's photo picker. `onPick` is not called when the user cancels. */
export function useLibraryPicker(onPick: (photo: LocalPhoto) => void, { isSquare = false } = {}) {
  return useGuardedMutation({
    mutationFn: () => pickLibraryPhoto({ isSquare }),
    onSuccess: (photo) => photo && onPick(photo),
    isRepeatable: true,
  });
}
