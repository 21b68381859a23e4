import { type FlexStyle, View, type ViewProps } from 'react-native';

import { space, type SpaceToken } from '@/design/metrics';

interface ColumnProps extends ViewProps {
  gap?: SpaceToken;
  align?: FlexStyle['alignItems'];
  /** Takes the remaining width of a Row. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...viewProps }: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap: space[gap], alignItems: align, flex: grow ? 1 : undefined }, style]}
    />
  );
}
