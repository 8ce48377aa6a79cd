import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/Icon';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';

interface ImportResultProps {
  title: string;
  message: string;
  /** Full-width cards under the message, such as counts or an `OdometerChange`. */
  children?: ReactNode;
  /** The main button. It defaults to "Done", which leaves the screen. */
  action?: { label: string; onPress(): void };
}

/** The content and footer of a screen after a file has been imported or written. */
export function ImportResult({
  title,
  message,
  children,
  action = { label: 'Done', onPress: goBack },
}: ImportResultProps): ReactElement {
  return (
    <>
      <ScreenContent>
        <View aria-live="polite" style={styles.outcome}>
          <IconCircle name="check" diameter={96} />
          <AppText variant="screenTitle" role="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.text}>
            {message}
          </AppText>
        </View>
        {children}
      </ScreenContent>
      <ScreenFooter>
        <Button size="large" {...action} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
  text: { textAlign: 'center', maxWidth: 340 },
});
