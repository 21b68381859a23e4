import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
  leading?: ReactNode;
}

export function Chip({ label, role, isSelected, onPress, leading }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'secondary'}>
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" color="accent" size={16} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tones.accent.background },
}));
