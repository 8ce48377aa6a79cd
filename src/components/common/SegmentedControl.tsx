import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Segments share one line, so their text cannot grow as far as body text. */
const MAX_SEGMENT_TEXT_SCALE = 1.2;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` switches the content below; `radio` changes a value. */
  optionRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={optionRole}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_SEGMENT_TEXT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.pill },
  segment: {
    // Sized by its label, so that a long one keeps its padding beside short ones.
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    minHeight: touchTargets.regular,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { textAlign: 'center' },
});
