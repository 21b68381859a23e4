import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

/** A page with no header. It can render outside the navigator, so it hides the splash screen itself. */
export function CenteredPage({ children }: PropsWithChildren) {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: space.lg,
    padding: space.lg,
  },
}));
