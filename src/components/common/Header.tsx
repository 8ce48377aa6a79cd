import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { textScaleLimits } from './textScale';

interface HeaderProps {
  title: string;
  /** Actions, shown at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab, or of another screen that has no way back. */
export function TitleHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row style={[styles.header, styles.titleHeader]}>
      <AppText variant="screenTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={textScaleLimits.narrowColumn}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.xs, gap: 0 },
  titleHeader: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  title: { flex: 1 },
});
