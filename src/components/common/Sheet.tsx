import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Row';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss(): void;
  /** Rendered in a portal, outside the screen's navigation context. Unmounted while hidden. */
  children: ReactNode;
}

/** A bottom sheet that the backdrop, its Close button and Android's Back all dismiss. */
export function Sheet({ isVisible, title, onDismiss, children }: SheetProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, styles.keyboardArea, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            style={[
              styles.sheet,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <Row style={styles.header}>
              <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onDismiss} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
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
  modal: { marginTop: 0, marginBottom: 0 },
  // The containers span the screen so that the keyboard's overlap is measured from its top.
  container: { flex: 1, pointerEvents: 'box-none' },
  keyboardArea: { justifyContent: 'flex-end', alignItems: 'center' },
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
