import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemes } from '@/constants/paperTheme';
import { colorSchemes } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useColors';
import { useSetting } from '@/hooks/useSettings';

/** Applies the rider's theme to our components, Paper, the navigator and the system's chrome. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useSetting('theme');
  const systemSchemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const schemeName = theme === 'system' ? systemSchemeName : theme;
  const { background } = colorSchemes[schemeName];
  const isDark = schemeName === 'dark';
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  // The root view shows while the phone rotates.
  useEffect(() => {
    setBackgroundColorAsync(background).catch(() => undefined);
  }, [background]);

  return (
    <ColorSchemeContext value={schemeName}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperThemes[schemeName]}>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </PaperProvider>
    </ColorSchemeContext>
  );
}
