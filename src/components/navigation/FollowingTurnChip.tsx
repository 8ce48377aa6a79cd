import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { Guidance, Maneuver } from '@/lib/navigation/guidance';
import { formatDistanceAhead, MANEUVER_LABELS } from '@/lib/navigation/maneuverText';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { MANEUVER_ICONS } from './maneuverIcons';

function getFollowingManeuver(guidance: Guidance | null): Maneuver | null {
  if (guidance?.status === 'onRoute') return guidance.followingManeuver;
  return guidance?.status === 'offRoute' ? guidance.nextManeuver : null;
}

/** What follows the banner's instruction: a close second turn, or the first after rejoining. */
export function FollowingTurnChip({
  navigator,
}: {
  navigator: RouteNavigator;
}): ReactElement | null {
  const colors = useColors();
  const formatter = useFormatter();
  const maneuver = useStore(navigator.store, (state) => getFollowingManeuver(state.guidance));
  const isSignalLost = useRecorder((state) => state.signal === 'lost');
  if (maneuver === null || isSignalLost) return null;

  const distance = joinMeasurement(formatDistanceAhead(maneuver.distanceM, formatter));
  return (
    <Row
      accessible
      aria-label={`Then ${distance}, ${MANEUVER_LABELS[maneuver.kind]}`}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
        Then
      </AppText>
      <Icon name={MANEUVER_ICONS[maneuver.kind]} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
        {distance}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: 44,
    // The system bars of a small rotated phone leave less than that between banner and panel.
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
