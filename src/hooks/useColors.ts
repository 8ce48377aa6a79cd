import { createContext, use } from 'react';
import { type Colors, type ColorSchemeName, colorSchemes } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorSchemeName>('dark');

export function useColorSchemeName(): ColorSchemeName {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorSchemes[useColorSchemeName()];
}
