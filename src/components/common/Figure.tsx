import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorRole, spacing } from '@/constants/theme';
import { joinMeasurement, type Measurement } from '@/lib/format/numberFormatter';
import { AppText } from './AppText';
import { Fill, Row } from './Row';
import { useMaxTextScale } from './textScale';

/** Labels sit in narrow columns, three to a card at most. */
const MAX_LABEL_SCALE = 1.3;

interface FigureValueProps {
  /** A string is a value without a unit. */
  value: Measurement | string;
  size?: 'small' | 'medium' | 'large' | 'live' | 'turn';
  color?: ColorRole;
}

function toMeasurement(value: Measurement | string): Measurement {
  return typeof value === 'string' ? { value, unit: '' } : value;
}

/** Digits followed by a small, muted unit. */
export function FigureValue({ value, size = 'small', color }: FigureValueProps): ReactElement {
  const measurement = toMeasurement(value);
  const maxScale = useMaxTextScale(`${size}Figure`);
  return (
    <AppText variant={`${size}Figure`} color={color} testID={`${size}Figure`}>
      {measurement.value}
      {measurement.unit !== '' && (
        <AppText
          variant={size === 'small' || size === 'medium' ? 'secondaryStrong' : 'bodyStrong'}
          color={color ?? 'onSurfaceVariant'}
          maxFontSizeMultiplier={maxScale}
          style={styles.unit}
        >
          {` ${measurement.unit}`}
        </AppText>
      )}
    </AppText>
  );
}

interface FigureProps extends FigureValueProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled figure, which a screen reader announces as one item: "Distance: 5.0 km". */
export function Figure({ label, style, ...valueProps }: FigureProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${joinMeasurement(toMeasurement(valueProps.value))}`}
      style={[styles.figure, style]}
    >
      <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
      <FigureValue {...valueProps} />
    </View>
  );
}

/** Lays figures out in columns of equal width. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row style={styles.row}>{Children.map(children, (child) => child && <Fill>{child}</Fill>)}</Row>
  );
}

const styles = StyleSheet.create({
  // A nested text's line height would otherwise replace that of the digits on Android.
  unit: { lineHeight: undefined },
  figure: { gap: 2 },
  row: { alignItems: 'flex-end', gap: spacing.sm },
});
