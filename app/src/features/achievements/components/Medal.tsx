import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { corner, DISABLED_OPACITY, space } from '@/design/metrics';
import { coinColors } from '@/design/palette';
import { createStyleHook } from '@/design/theme';

interface MedalProps {
  emoji: string;
  size?: number;
  isLocked?: boolean;
}

/** Decorative: show the name beside it. */
export function Medal({ emoji, size = 60, isLocked }: MedalProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.medal, isLocked && styles.lockedMedal, { width: size, height: size }]}>
      <AppText
        allowFontScaling={false}
        style={[isLocked && styles.lockedEmoji, { fontSize: size * 0.5, lineHeight: size * 0.7 }]}
      >
        {emoji}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" color="muted" size={14} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: corner.pill,
    borderColor: coinColors.face,
    backgroundColor: palette.tones.warning.background,
  },
  lockedMedal: { borderColor: palette.divider, backgroundColor: palette.inset },
  lockedEmoji: { opacity: DISABLED_OPACITY },
  lock: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
}));
