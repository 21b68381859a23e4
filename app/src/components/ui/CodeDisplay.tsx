import { INVITE_CODE_LENGTH } from '@kaurimi/core/rules/limits';
import { View } from 'react-native';

import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

import { AppText } from './AppText';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** Shows an invite or link code as ABCD-EFGH. */
export function CodeDisplay({ code }: { code: string }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="display" tone="accent" align="center" selectable style={styles.code}>
        {`${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
    borderRadius: corner.lg,
    backgroundColor: palette.tones.accent.background,
  },
  code: { letterSpacing: space.xs },
}));
