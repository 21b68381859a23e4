import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Coin } from '@/components/ui/Coin';

const DROP_DURATION_MS = 650;

interface Point {
  x: number;
  y: number;
}

interface JarCoinProps {
  size: number;
  start: Point;
  end: Point;
  /** null draws the coin at `end` with no animation. */
  dropDelayMs: number | null;
}

export function JarCoin({ size, start, end, dropDelayMs }: JarCoinProps) {
  const isMotionReduced = useReducedMotion();
  const delayMs = isMotionReduced ? null : dropDelayMs;
  const progress = useSharedValue(delayMs === null ? 1 : 0);

  useEffect(() => {
    if (delayMs === null) return;
    progress.set(withDelay(delayMs, withTiming(1, { duration: DROP_DURATION_MS, easing: Easing.bounce })));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
    transform: [
      // Cubed, so that the coin passes the jar's neck before it moves sideways.
      { translateX: start.x + (end.x - start.x) * progress.get() ** 3 },
      { translateY: start.y + (end.y - start.y) * progress.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.coin, animatedStyle]}>
      <Coin size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ coin: { position: 'absolute', top: 0, left: 0 } });
