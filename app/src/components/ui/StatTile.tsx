import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';

import { AppText } from './AppText';
import { getToneSurface } from './toneSurface';

interface StatTileProps {
  label: string;
  note?: string;
  tone?: Tone;
  /** The value, usually a CoinAmount. */
  children: ReactNode;
}

/** A tinted figure. Put several in a wrapping Row. */
export function StatTile({ label, note, tone = 'neutral', children }: StatTileProps) {
  const palette = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.tile, getToneSurface(palette, tone)]}>
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130, gap: space.xxs, padding: space.md, borderRadius: corner.lg },
});
