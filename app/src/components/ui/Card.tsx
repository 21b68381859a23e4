import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { corner, space } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { createStyleHook, usePalette } from '@/design/theme';

import { CardHeading, type CardHeadingProps } from './CardHeading';
import { getToneSurface } from './toneSurface';

interface CardProps extends CardHeadingProps {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Never nest one inside another: use rows or tiles. */
export function Card({ tone, style, children, ...heading }: CardProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.card, tone && getToneSurface(palette, tone), style]}>
      {heading.title || heading.overline ? <CardHeading {...heading} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: corner.xl,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
