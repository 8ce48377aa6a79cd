import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsRotatedPhone } from '@/hooks/useAppSize';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { ScreenContent } from './Screen';
import { type Tone, TONES } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons under the text; a screen's main action goes in its `ScreenFooter` instead. */
  children?: ReactNode;
}

/** Takes the position of a `ScreenContent` when there is nothing to show, or an outcome to report. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'positive',
  children,
}: EmptyStateProps): ReactElement {
  const { content, background } = TONES[tone];
  // On a rotated phone the icon would push the text out of view.
  const showsIcon = !useIsRotatedPhone();
  return (
    <ScreenContent>
      <View style={styles.container}>
        {showsIcon && (
          <IconCircle name={icon} diameter={128} color={content} backgroundColor={background} />
        )}
        <AppText variant="screenTitle" role="heading" style={[styles.text, styles.title]}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
    gap: spacing.md,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  title: { marginTop: spacing.md },
  actions: { minWidth: 180, marginTop: spacing.md, gap: spacing.sm },
});
