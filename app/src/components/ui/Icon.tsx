import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';

import type { TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  tone?: Tone;
}

/** Decorative: hidden from screen readers, so the enclosing control must carry the label. */
export function Icon({ name, size = 22, color = 'secondary', tone }: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? palette.tones[tone].text : palette[color]} />
  );
}
