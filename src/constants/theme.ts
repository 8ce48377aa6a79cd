import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#0B0D0C',
  surface: '#161A18',
  surfaceVariant: '#222825',
  outlineVariant: '#333B37',
  outline: '#7C8780',
  onSurface: '#F8F6F0',
  onSurfaceVariant: '#B7BEB8',
  primary: '#A6D4B2',
  onPrimary: '#0B0D0C',
  primaryContainer: '#1C2E24',
  warning: '#F2C67C',
  warningContainer: '#302612',
  error: '#FFB09B',
  errorContainer: '#361D17',
  routeLine: '#FF8A5C',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export type Colors = typeof darkColors;
export type ColorRole = keyof Colors;

const lightColors: Colors = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceVariant: '#EAE7DD',
  outlineVariant: '#D6D3C7',
  outline: '#737A74',
  onSurface: '#111412',
  onSurfaceVariant: '#414943',
  primary: '#1D4B35',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEBDF',
  warning: '#5F3D00',
  warningContainer: '#FBEBC8',
  error: '#841F0F',
  errorContainer: '#FBE3DC',
  routeLine: '#C8401A',
  backdrop: 'rgba(17, 20, 18, 0.56)',
};

export const colorSchemes = { dark: darkColors, light: lightColors };
export type ColorSchemeName = keyof typeof colorSchemes;

export const fontFamilies = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  figure: 'BarlowSemiCondensed_600SemiBold',
} as const;

/** Line height as a multiple of the font size; Barlow's glyphs clip on Android below 1.2. */
export const LINE_HEIGHT_RATIO = 1.2;

export function createFigureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fontFamilies.figure,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    fontVariant: ['tabular-nums'],
  };
}

/** Font sizes of figures, in points. Nothing that changes while riding is smaller than `live`. */
export const figureSizes = { speed: 168, turn: 60, live: 48, large: 44, medium: 28, small: 22 };

export const typography = {
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  largeButton: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  input: { fontFamily: fontFamilies.regular, fontSize: 18 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  largeLabel: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    lineHeight: 19,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  turnFigure: createFigureStyle(figureSizes.turn),
  liveFigure: createFigureStyle(figureSizes.live),
  largeFigure: createFigureStyle(figureSizes.large),
  mediumFigure: createFigureStyle(figureSizes.medium),
  smallFigure: createFigureStyle(figureSizes.small),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The 4-point grid. Screen margins and card padding are `lg`; the gap between cards is `md`. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, card: 16, panel: 24, pill: 999 } as const;

/** Minimum touch target sizes, in points. `riding` is for anything pressed with gloves on. */
export const touchTargets = { regular: 48, riding: 72 } as const;

export const iconSizes = { small: 18, regular: 24, large: 32, hero: 64 } as const;

/** Width in points beyond which content is centred, so that lines stay readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.7;
