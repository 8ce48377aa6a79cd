import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radii, spacing } from '@/constants/theme';
import { useAppSize, useIsRotatedPhone } from '@/hooks/useAppSize';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** On a rotated phone, a wider dialog needs fewer lines. */
const MAX_DIALOG_WIDTHS = { upright: 350, rotated: 480 };
/** Leaves room for the status bar and the home bar. */
const MAX_DIALOG_HEIGHT_FRACTION = 0.86;

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** Omitted when the rider has to choose one of the buttons. */
  onDismiss?(): void;
  /** Further content and the buttons, stacked under the message. */
  children: ReactNode;
}

export function AppDialog({
  isVisible,
  title,
  message,
  onDismiss,
  children,
}: AppDialogProps): ReactElement | null {
  const colors = useColors();
  // Sized in points: on iOS Paper nests two views, which makes percentages relative to each other.
  const appSize = useAppSize();
  const maxWidth = MAX_DIALOG_WIDTHS[useIsRotatedPhone() ? 'rotated' : 'upright'];
  const width = Math.min(maxWidth, appSize.width - spacing.xxl);
  const maxHeight = appSize.height * MAX_DIALOG_HEIGHT_FRACTION;
  if (!isVisible) return null;
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={[
          styles.dialog,
          { width, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <ScrollView
          style={[styles.scrollArea, { maxHeight }]}
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Pick<AppDialogProps, 'isVisible' | 'title' | 'message'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog {...dialogProps} onDismiss={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  // Paper gives a dialog's first child a top margin, which the padding replaces.
  scrollArea: { marginTop: 0 },
  content: { padding: spacing.xl, paddingBottom: spacing.lg, gap: spacing.sm },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});
