import { ICON_EMOJI, type IconKey } from '@kaurimi/core/rules/icons';
import { Text } from 'react-native';

import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';

import { Tile } from './Tile';

/** The picture of a task, goal or market item. */
export function EmojiTile({
  icon,
  size = 48,
  tone = 'accent',
}: {
  icon: IconKey;
  size?: number;
  tone?: Tone;
}) {
  // Android applies the text color's alpha to emoji, and its default color is translucent.
  const { text: color } = usePalette();
  return (
    <Tile size={size} tone={tone}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.56, color }}>
        {ICON_EMOJI[icon]}
      </Text>
    </Tile>
  );
}
