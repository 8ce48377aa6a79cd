import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { OverlayHost } from '@/components/common/Overlay';
import { MAX_CONTENT_WIDTH, radii, spacing, touchTargets } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsKeyboardVisible } from '@/hooks/useKeyboard';
import { SnackbarContext } from '@/hooks/useShowSnackbar';

const SNACKBAR_DURATION_MS = 4000;

interface AppSnackbarProps {
  message: string;
  isVisible: boolean;
  onDismiss(): void;
}

/** Sits above a screen's main action, or at the top if riding controls or the keyboard are there. */
function AppSnackbar({ message, isVisible, onDismiss }: AppSnackbarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isRidingScreen = pathname === '/' || pathname.startsWith('/route/');
  const isAtTop = useIsKeyboardVisible() || isRidingScreen;
  useAnnouncement(isVisible ? message : undefined);
  return (
    <Snackbar
      visible={isVisible}
      duration={SNACKBAR_DURATION_MS}
      onDismiss={onDismiss}
      accessibilityLiveRegion="none"
      wrapperStyle={[styles.wrapper, isAtTop && { top: insets.top, bottom: 'auto' }]}
      style={styles.snackbar}
    >
      <AppText variant="bodyStrong" color="surface">
        {message}
      </AppText>
    </Snackbar>
  );
}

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
      {snackbar.message !== '' && (
        <AppSnackbar
          key={snackbar.key}
          message={snackbar.message}
          isVisible={snackbar.isVisible}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
        />
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: touchTargets.riding + spacing.md,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.input, pointerEvents: 'none' },
});
