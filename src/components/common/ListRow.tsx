import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { type ColorRole, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Fill } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  description?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one control, announced as `label`, which defaults to the row's text. */
  onPress?(): void;
  label?: string;
}

export function ListRow({
  title,
  description,
  titleColor,
  leading,
  trailing,
  label = description ? `${title}, ${description}` : title,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Fill>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </Fill>
      {trailing}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable label={label} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is a switch as a whole, so that a thumb need not hit the toggle. */
export function SwitchRow({ value, onChange, ...textProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const trackStyle = value
    ? ({
        alignItems: 'flex-end',
        backgroundColor: colors.primary,
        borderColor: colors.primary,
      } as const)
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <ListRow
      {...textProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
  track: { width: 52, padding: 2, borderWidth: 2, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
