import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...props} />;
}

/** Takes the width that its siblings in a `Row` leave. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, minWidth: 0 },
});
