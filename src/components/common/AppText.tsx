import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorRole, type TextVariant, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { attachUnits } from '@/lib/format/attachUnits';
import { useMaxTextScale } from './textScale';

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label', 'largeLabel'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for secondary text and labels, else `onSurface`. */
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const colorRole = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface');
  return (
    <Text
      maxFontSizeMultiplier={useMaxTextScale(variant, maxFontSizeMultiplier)}
      style={[typography[variant], { color: colors[colorRole] }, style]}
      {...props}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </Text>
  );
}
