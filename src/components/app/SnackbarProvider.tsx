import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { OverlayHost } from '@/components/common/Overlay';
import { MAX_CONTENT_WIDTH, radii, spacing, touchTargets } from '@/constants/theme';
import { SnackbarContext } from '@/hooks/useShowSnackbar';

const SNACKBAR_DURATION_MS = 4000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState({ message: '', key: 0, isVisible: false });
  const showSnackbar = useCallback(
    (message: string) => setSnackbar(({ key }) => ({ message, key: key + 1, isVisible: true })),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {/* Dialogs and sheets mount in this host, where they can show a snackbar above themselves. */}
      <OverlayHost>{children}</OverlayHost>
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        duration={SNACKBAR_DURATION_MS}
        onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <AppText variant="bodyStrong" color="surface">
          {snackbar.message}
        </AppText>
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's main action, and never in the way of a touch.
  wrapper: {
    bottom: touchTargets.riding + spacing.md,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.input, pointerEvents: 'none' },
});
