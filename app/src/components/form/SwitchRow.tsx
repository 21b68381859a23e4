import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the platform's own control is smaller than a 48-point target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 52, padding: space.xs, borderRadius: corner.pill, backgroundColor: palette.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.card },
}));
