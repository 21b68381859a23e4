import { type FlexStyle, View, type ViewProps } from 'react-native';

import { space, type SpaceToken } from '@/design/metrics';

interface RowProps extends ViewProps {
  gap?: SpaceToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'md', align = 'center', justify, wrap, style, ...viewProps }: RowProps) {
  const layout: FlexStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
