import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Fill } from '@/components/common/Row';
import { TONES } from '@/components/common/tones';
import { Touchable } from '@/components/common/Touchable';
import { iconSizes, spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useRecorder } from '@/hooks/useRecorder';
import { RIDE_STATE_DISPLAY } from './RideStateBadge';

/** Shows on the other tabs that a ride is running, and leads back to it. */
export function ActiveRideBar({ onPress }: { onPress(): void }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rideState = useRecorder((state) => state.rideState);
  if (rideState === 'idle') return null;

  const { label, icon, tone } = RIDE_STATE_DISPLAY[rideState];
  const { content, background } = TONES[tone];
  return (
    <Touchable
      label={`${label}. Back to ride`}
      onPress={onPress}
      style={[
        styles.bar,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left + spacing.lg,
          paddingRight: insets.right + spacing.sm,
        },
      ]}
    >
      <Icon name={icon} size={iconSizes.small} color={content} />
      <Fill>
        <AppText variant="largeLabel" color={content}>
          {label}
        </AppText>
      </Fill>
      <AppText variant="secondaryStrong" color={content}>
        Back to ride
      </AppText>
      <Icon name="chevron-right" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTargets.regular,
    gap: spacing.sm,
  },
});
