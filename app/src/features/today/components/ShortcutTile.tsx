import type { PropsWithChildren } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { corner, space, touchTarget } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

/** A half-width button. Put two in a wrapping Row. */
export function ShortcutTile(props: PropsWithChildren<{ label: string; onPress(): void }>) {
  return <Touchable {...props} style={useStyles().tile} />;
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget.large,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
