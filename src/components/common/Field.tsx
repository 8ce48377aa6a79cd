import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type Colors, iconSizes, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface FieldProps {
  label: string;
  /** Shown under the control, unless there is an error. */
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control, and the hint or error under it. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <Row accessible role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={iconSizes.small} color="error" />
          <AppText variant="secondaryStrong" color="error" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </Row>
      ) : (
        hint && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}

/** Returns the style of the box around an input. */
export function getInputBoxStyle(colors: Colors, highlight: 'error' | 'primary' | null): ViewStyle {
  const borderWidth = highlight ? 2 : 1;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.sm,
    // The padding gives way to the thicker border, so that the text does not shift.
    paddingHorizontal: spacing.lg - borderWidth,
    borderWidth,
    borderRadius: radii.input,
    borderColor: colors[highlight ?? 'outline'],
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { alignItems: 'flex-start', gap: 6 },
  errorText: { flex: 1 },
});
