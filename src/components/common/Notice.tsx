import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  title: string;
  message?: string;
  icon: IconName;
  tone?: Tone;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** A banner that tells the rider about a condition of the screen. */
export function Notice({
  title,
  message,
  icon,
  tone = 'warning',
  children,
}: NoticeProps): ReactElement {
  const { content, background } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Row style={styles.text}>
        <Icon name={icon} color={content} />
        <Fill>
          <AppText variant="bodyStrong" color={tone === 'neutral' ? 'onSurface' : content}>
            {title}
          </AppText>
          {message && (
            <AppText variant="secondary" color="onSurface">
              {message}
            </AppText>
          )}
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card, padding: spacing.md, gap: spacing.md },
  text: { alignItems: 'flex-start' },
});
