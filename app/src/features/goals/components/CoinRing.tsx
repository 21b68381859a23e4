import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { Coin } from '@/components/ui/Coin';
import { durationMs } from '@/design/metrics';

const RING_RADIUS = 94;
const COIN_COUNT = 12;
const LARGE_COIN_SIZE = 30;
const SMALL_COIN_SIZE = 18;
const SPRING_CONFIG = { duration: 700, dampingRatio: 0.5 };

const COINS = Array.from({ length: COIN_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / COIN_COUNT;
  return {
    size: index % 2 === 0 ? LARGE_COIN_SIZE : SMALL_COIN_SIZE,
    transform: [{ translateX: RING_RADIUS * Math.sin(angle) }, { translateY: RING_RADIUS * Math.cos(angle) }],
  };
});

/** Coins that spring out from behind `children`. Under reduced motion they appear at their final position. */
export function CoinRing({ children }: PropsWithChildren) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(durationMs.normal, withSpring(1, SPRING_CONFIG)));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={[styles.centered, styles.frame]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, animatedStyle]}>
        {COINS.map(({ size, transform }, index) => (
          <View key={index} style={[styles.coin, { transform }]}>
            <Coin size={size} />
          </View>
        ))}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: 2 * RING_RADIUS + LARGE_COIN_SIZE, aspectRatio: 1 },
  coin: { position: 'absolute' },
});
