import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type ColorSchemeName, colorSchemes, fontFamilies } from './theme';

/** Maps every Paper role onto a token, so that none of its purple or translucent text appears. */
function createPaperTheme(schemeName: ColorSchemeName): MD3Theme {
  const colors = colorSchemes[schemeName];
  const { surface, surfaceVariant, onSurface, primary, onPrimary, primaryContainer } = colors;
  return {
    ...(schemeName === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400' } }),
    colors: {
      ...colors,
      onBackground: onSurface,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: colors.warning,
      onTertiary: onPrimary,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onError: onPrimary,
      onErrorContainer: colors.error,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: onSurface,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surfaceVariant,
        level5: surfaceVariant,
      },
    },
  };
}

export const paperThemes = { dark: createPaperTheme('dark'), light: createPaperTheme('light') };
