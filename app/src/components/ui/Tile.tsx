import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';

/** A tinted square behind a decorative picture. */
export function Tile({ size, tone, children }: PropsWithChildren<{ size: number; tone: Tone }>) {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.lg },
});
