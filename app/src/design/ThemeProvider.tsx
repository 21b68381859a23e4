import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette } from './palette';
import { PaletteContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      {children}
    </PaletteContext>
  );
}
