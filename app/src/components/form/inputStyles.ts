import { corner, space, touchTarget } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

export const useInputStyles = createStyleHook((palette) => ({
  input: {
    minHeight: touchTarget.normal,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.md,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
    color: palette.text,
  },
  invalid: { borderColor: palette.danger },
}));
