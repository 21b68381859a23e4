import { View } from 'react-native';

import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="label" color="onSolid" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${formatNumber(MAX_DISPLAYED_COUNT)}+` : formatNumber(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.danger,
  },
}));
