import type { ReactElement } from 'react';
import { iconSizes, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { BUTTON_VARIANTS, type ButtonVariant, getButtonStyle } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const shownVariant = isDisabled ? 'disabled' : variant;
  const diameter = size === 'large' ? touchTargets.riding : touchTargets.regular;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[getButtonStyle(shownVariant, useColors()), { width: diameter, height: diameter }]}
    >
      <Icon name={icon} size={iconSizes[size]} color={BUTTON_VARIANTS[shownVariant].content} />
    </Touchable>
  );
}
