import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/design/palette';
import { getTextStyle, type TextVariant } from '@/design/textStyles';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

export type TextColor = 'text' | 'secondary' | 'muted' | 'onSolid' | 'accent' | 'good' | 'warning' | 'danger';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** For text on a tinted background. Overrides `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const { language } = useLocale();
  const baseStyle = {
    ...getTextStyle(variant, language),
    color: tone ? palette.tones[tone].text : palette[color],
    textAlign: align,
    // Yoga's default of 0 would push long text out of a row instead of wrapping it.
    flexShrink: 1,
  };
  return <Text maxFontSizeMultiplier={2} {...textProps} style={[baseStyle, style]} />;
}
