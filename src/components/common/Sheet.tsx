import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useFocusedFieldScroll } from '@/hooks/useKeyboard';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Touchable } from './Touchable';

const ENTRY_DURATION_MS = 180;

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss(): void;
  /** Unmounted while the sheet is hidden. */
  children: ReactNode;
}

// Paper's Modal is not used: on iOS it wraps content in a view that cannot fill the screen.
function SheetPanel({ title, onDismiss, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useFocusedFieldScroll();
  const [entry] = useState(() => new Animated.Value(0));
  const translateY = entry.interpolate({
    inputRange: [0, 1],
    outputRange: [useIsMotionReduced() ? 0 : spacing.xxl, 0],
  });
  useBackHandler(true, onDismiss);
  useEffect(() => {
    Animated.timing(entry, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [entry]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { opacity: entry, backgroundColor: colors.backdrop }]}
      >
        <Touchable label="Dismiss" onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          { paddingBottom: insets.bottom, opacity: entry, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        </Row>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet that the backdrop, its Close button and Android's Back all dismiss. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Overlay>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

/** A sheet of actions, which closes when one is chosen. */
export function MenuSheet({
  items,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { items: MenuItem[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'onSurface'}
            leading={<Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
            onPress={() => {
              sheetProps.onDismiss();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
