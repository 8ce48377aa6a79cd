import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { iconSizes, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { formatDistanceAhead } from '@/lib/navigation/maneuverText';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { getBannerContent } from './bannerContent';

interface TurnBannerProps {
  navigator: RouteNavigator;
  routeName: string;
  isCompact: boolean;
}

/** The next turn, or the reason why there is none. It has the same height in every state. */
export function TurnBanner({ navigator, routeName, isCompact }: TurnBannerProps): ReactElement {
  const themeColors = useColors();
  const formatter = useFormatter();
  const guidance = useStore(navigator.store, (state) => state.guidance);
  const signal = useRecorder((state) => state.signal);
  const { icon, headline, caption, colors } = getBannerContent(guidance, signal, routeName);
  const title = typeof headline === 'number' ? formatDistanceAhead(headline, formatter) : headline;

  return (
    <Row
      accessible
      role="heading"
      aria-label={`${typeof title === 'string' ? title : joinMeasurement(title)}, ${caption}`}
      style={[
        styles.banner,
        isCompact && styles.compactBanner,
        {
          backgroundColor: themeColors[colors.background],
          borderColor: themeColors[colors.border],
        },
      ]}
    >
      <Icon name={icon} size={iconSizes.hero} color={colors.content} />
      <Fill>
        {typeof title === 'string' ? (
          <AppText variant="mediumFigure" color={colors.content}>
            {title}
          </AppText>
        ) : (
          <Row style={styles.distance}>
            <AppText variant="turnFigure" color={colors.content}>
              {title.value}
            </AppText>
            <AppText variant="mediumFigure" color={colors.content}>
              {title.unit}
            </AppText>
          </Row>
        )}
        <AppText
          variant={typeof title === 'string' ? 'bodyStrong' : 'heading'}
          color={colors.content}
          numberOfLines={1}
        >
          {caption}
        </AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 112,
    paddingHorizontal: spacing.lg,
    gap: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  compactBanner: { height: 96 },
  // The digits have empty space above and below them in their line box.
  distance: {
    alignItems: 'baseline',
    gap: spacing.xs,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
