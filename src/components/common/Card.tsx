import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[useCardStyle(), style]}>{children}</View>;
}

/** A card that is one control. It must not contain other controls. */
export function TouchableCard({
  style,
  ...props
}: CardProps & { label: string; onPress(): void }): ReactElement {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

/** A card of rows, which bring their own vertical padding. Put a `Divider` between them. */
export function ListCard({ children }: Pick<CardProps, 'children'>): ReactElement {
  return <Card style={styles.list}>{children}</Card>;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().outlineVariant }} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs, gap: 0 },
});
