import type { ViewStyle } from 'react-native';

import type { Palette, Tone } from '@/design/palette';

export function getToneSurface(palette: Palette, tone: Tone): ViewStyle {
  const { background, border } = palette.tones[tone];
  return { backgroundColor: background, borderColor: border, borderWidth: 1 };
}
