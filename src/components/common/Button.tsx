import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { iconSizes, spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant, getButtonStyle } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A large button is already bigger than 200% of body text needs, and often shares its row. */
export const MAX_LARGE_BUTTON_TEXT_SCALE = 1.3;

export interface ButtonProps {
  label: string;
  /** What a screen reader announces, where several buttons share a `label`. */
  accessibilityLabel?: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `large` is for the main action of a screen, and for anything pressed while riding. */
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const shownVariant = isDisabled ? 'disabled' : variant;
  const contentColor = BUTTON_VARIANTS[shownVariant].content;
  const isLarge = size === 'large';
  const largeTextVariant = variant === 'primary' ? 'largeButton' : 'rowTitle';

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[getButtonStyle(shownVariant, colors), styles[size], style]}
    >
      {isBusy && <ActivityIndicator size={iconSizes.small} color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isLarge ? largeTextVariant : 'bodyStrong'}
        color={contentColor}
        style={styles.label}
        {...(isLarge && { maxFontSizeMultiplier: MAX_LARGE_BUTTON_TEXT_SCALE })}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: touchTargets.regular, paddingHorizontal: spacing.lg, gap: spacing.sm },
  large: { minHeight: touchTargets.riding, paddingHorizontal: spacing.md, gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center', paddingVertical: spacing.xs },
});
