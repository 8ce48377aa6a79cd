import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { getButtonStyle } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Given for one option of a single choice; omitted for a chip that acts as a button. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        getButtonStyle(isSelected ? 'primary' : 'outlined', colors),
        styles.chip,
        icon && styles.withIcon,
        { borderColor: isSelected ? colors.primary : colors.outlineVariant },
      ]}
    >
      {icon && <Icon name={icon} size={iconSizes.small} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: touchTargets.regular,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    gap: 6,
    borderWidth: 1,
  },
  withIcon: { paddingLeft: spacing.md },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
