import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import { useIsRotatedPhone } from '@/hooks/useAppSize';
import { useColors } from '@/hooks/useColors';
import { useFocusedFieldScroll, useIsKeyboardVisible } from '@/hooks/useKeyboard';

interface ScreenProps {
  /** A `ScreenContent` or a list, between an optional header and an optional `ScreenFooter`. */
  children: ReactNode;
  /** The tab bar keeps clear of the home bar, so a tab's screen need not. */
  isTab?: boolean;
  /** Uses the whole width, for the landscape layouts of riding screens. */
  isFullWidth?: boolean;
}

/** The frame of every screen: it keeps content clear of system bars and of the keyboard. */
export function Screen({
  children,
  isTab = false,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose inset would otherwise stay as a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: useColors().background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
          },
        ]}
      >
        <View style={[styles.fill, !isFullWidth && styles.column]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen, with the screen margin and the gap between cards. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      ref={useFocusedFieldScroll()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the main action at the bottom of the screen, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement | null {
  const isKeyboardVisible = useIsKeyboardVisible();
  // On a rotated phone, the keyboard leaves room for the field or the footer, but not for both.
  if (useIsRotatedPhone() && isKeyboardVisible) return null;
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
});
