import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorRole, type TextVariant, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Layouts are checked up to twice the default text size. */
export const MAX_TEXT_SCALE = 2;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label', 'largeLabel'];

/** Titles are large already: beyond this, a long word no longer fits a line. */
const MAX_TITLE_SCALE = 1.4;

function getMaxScale(variant: TextVariant): number {
  // Figures would not fit side by side if they grew.
  if (variant.endsWith('Figure')) return 1;
  return variant === 'screenTitle' || variant === 'heading' ? MAX_TITLE_SCALE : MAX_TEXT_SCALE;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for secondary text and labels, else `onSurface`. */
  color?: ColorRole;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const colorRole = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface');
  return (
    <Text
      maxFontSizeMultiplier={getMaxScale(variant)}
      style={[typography[variant], { color: colors[colorRole] }, style]}
      {...props}
    />
  );
}
