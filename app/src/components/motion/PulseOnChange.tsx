import { type PropsWithChildren, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { corner, durationMs, space } from '@/design/metrics';
import { coinColors } from '@/design/palette';

const PEAK_OPACITY = 0.5;

/** Flashes gold behind its children when `value` changes. Reanimated skips it under reduced motion. */
export function PulseOnChange({ value, children }: PropsWithChildren<{ value: number | string }>) {
  const opacity = useSharedValue(0);
  const displayedValue = useRef(value);

  useEffect(() => {
    if (displayedValue.current === value) return;
    displayedValue.current = value;
    opacity.set(
      withSequence(
        withTiming(PEAK_OPACITY, { duration: durationMs.fast }),
        withTiming(0, { duration: durationMs.slow * 2 }),
      ),
    );
  }, [opacity, value]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View>
      <Animated.View style={[styles.highlight, animatedStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -space.xs,
    right: -space.xs,
    borderRadius: corner.md,
    backgroundColor: coinColors.face,
  },
});
