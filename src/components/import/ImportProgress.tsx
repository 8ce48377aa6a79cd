import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScreenFooter } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';

const BAR_WIDTH = 280;

interface ImportProgressProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** From 0 to 1. Without it, a spinner shows. */
  fraction?: number;
  /** Defaults to leaving the screen. */
  onCancel?(): void;
}

/** The content and footer of a screen while a file is read or written. */
export function ImportProgress({
  title,
  message = 'Keep Waywiser open until this finishes.',
  icon = 'file-search-outline',
  fraction,
  onCancel = goBack,
}: ImportProgressProps): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  return (
    <>
      <EmptyState icon={icon} title={title} message={message}>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.primary} />
        ) : (
          <View style={styles.progress}>
            <ProgressBar label={title} fraction={fraction} />
            <AppText variant="smallFigure" style={styles.percent}>
              {formatNumber(Math.floor(100 * fraction))}%
            </AppText>
          </View>
        )}
      </EmptyState>
      <ScreenFooter>
        <Button label="Cancel" variant="outlined" size="large" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

/** The progress of writing to the database, for every kind of file. */
export function SavingProgress(
  props: Pick<ImportProgressProps, 'fraction' | 'onCancel'>,
): ReactElement {
  return (
    <ImportProgress
      title="Importing"
      message="Keep Waywiser open until this finishes. If you cancel, your data stays as it was."
      icon="tray-arrow-down"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: BAR_WIDTH, gap: spacing.md },
  percent: { textAlign: 'center' },
});
