import { corner } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

export const usePhotoStyles = createStyleHook((palette) => ({
  photo: { height: 220, borderRadius: corner.lg, backgroundColor: palette.inset },
}));
