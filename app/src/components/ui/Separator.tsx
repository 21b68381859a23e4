import { View } from 'react-native';

import { createStyleHook } from '@/design/theme';

export function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyleHook((palette) => ({
  separator: { height: 1, backgroundColor: palette.divider },
}));
