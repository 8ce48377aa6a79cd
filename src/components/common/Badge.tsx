import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { iconSizes, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { type Tone, TONES } from './tones';

const MAX_BADGE_TEXT_SCALE = 1.4;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isLarge = false,
}: BadgeProps): ReactElement {
  const { content, background } = TONES[tone];
  return (
    <Row
      style={[styles.badge, isLarge && styles.large, { backgroundColor: useColors()[background] }]}
    >
      {icon && <Icon name={icon} size={iconSizes.small} color={content} />}
      <AppText
        variant={isLarge ? 'largeLabel' : 'label'}
        color={content}
        maxFontSizeMultiplier={MAX_BADGE_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 28, paddingHorizontal: spacing.md, gap: 6, borderRadius: radii.pill },
  large: { minHeight: 36, paddingRight: spacing.lg },
});
