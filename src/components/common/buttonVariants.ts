import type { ViewStyle } from 'react-native';
import { type ColorRole, type Colors, radii } from '@/constants/theme';

interface ButtonColorRoles {
  content: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

export const BUTTON_VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer' },
  outlined: { content: 'onSurface', background: 'surface', border: 'outline' },
  danger: { content: 'error', background: 'errorContainer', border: 'error' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
  plain: { content: 'onSurface' },
  disabled: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
} satisfies Record<string, ButtonColorRoles>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function getButtonStyle(variant: ButtonVariant, colors: Colors): ViewStyle {
  const { background, border }: ButtonColorRoles = BUTTON_VARIANTS[variant];
  return {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: border ? 1 : 0,
    borderColor: border && colors[border],
    backgroundColor: background && colors[background],
  };
}
