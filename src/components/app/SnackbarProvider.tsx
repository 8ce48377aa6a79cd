import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { OverlayHost } from '@/components/common/Overlay';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SnackbarContext } from '@/hooks/useShowSnackbar';

const SNACKBAR_DURATION_MS = 4000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState({ message: '', key: 0, isVisible: false });
  const showSnackbar = useCallback(
    (message: string) => setSnackbar(({ key }) => ({ message, key: key + 1, isVisible: true })),
    [],
  );
  const insets = useSafeAreaInsets();
  useAnnouncement(snackbar.isVisible ? snackbar.message : undefined);

  return (
    <SnackbarContext value={showSnackbar}>
      {/* Dialogs and sheets mount in this host, where they can show a snackbar above themselves. */}
      <OverlayHost>{children}</OverlayHost>
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        duration={SNACKBAR_DURATION_MS}
        onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
        accessibilityLiveRegion="none"
        wrapperStyle={[styles.wrapper, { top: insets.top }]}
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
  // At the top, where it covers no riding control and the keyboard cannot cover it.
  wrapper: {
    bottom: 'auto',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.input, pointerEvents: 'none' },
});
