import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { corner, durationMs } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

export interface ScoreBarValues {
  score: number;
  /** The score that fills the bar. */
  maxScore: number;
  /** Drawn as an outline after `score`. */
  pendingScore?: number;
}

function useAnimatedWidth(score: number, maxScore: number) {
  const percent = maxScore > 0 ? Math.min(100, (score / maxScore) * 100) : 0;
  return useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.slow }),
  }));
}

/** Decorative: its row states the numbers. */
export function ScoreBar({ score, maxScore, pendingScore = 0, color }: ScoreBarValues & { color: string }) {
  const styles = useStyles();
  const fillWidth = useAnimatedWidth(score, maxScore);
  const outlineWidth = useAnimatedWidth(score + pendingScore, maxScore);
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[styles.bar, pendingScore > 0 && styles.outline, { borderColor: color }, outlineWidth]}
      />
      <Animated.View style={[styles.bar, { backgroundColor: color }, fillWidth]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 14, borderRadius: corner.pill, backgroundColor: palette.track, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: corner.pill },
  outline: { borderWidth: 2, backgroundColor: palette.card },
}));
