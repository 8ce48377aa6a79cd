import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorRole;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
