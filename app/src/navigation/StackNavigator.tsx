import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentType, memo, type ReactNode, useMemo } from 'react';

import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { createLinkingOptions } from './linking';
import type { ScreenMap } from './types';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  screens: ScreenMap;
  /** Rendered beside the screens, with access to navigation and sheets. */
  overlay?: ReactNode;
}

export const StackNavigator = memo(function StackNavigator({ screens, overlay }: StackNavigatorProps) {
  const { t } = useLocale();
  const { page } = usePalette();
  const linking = useMemo(() => createLinkingOptions(screens), [screens]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const [initialScreenName] = Object.keys(screens);

  return (
    <NavigationContainer
      key={initialScreenName}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplashScreen}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {overlay}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
});
