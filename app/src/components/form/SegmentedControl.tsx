import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

import type { ChoiceProps } from './ChoiceGroup';

/** Switches between two to four views. `label` is for screen readers only. */
export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'accent' : 'secondary'} align="center">
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: corner.lg,
    backgroundColor: palette.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: palette.transparent,
    borderRadius: corner.md,
  },
  selected: { backgroundColor: palette.card, borderColor: palette.accent },
}));
