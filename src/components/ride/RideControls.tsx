import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { HoldButton } from '@/components/common/HoldButton';
import { radii, spacing } from '@/constants/theme';
import { useRecorder } from '@/hooks/useRecorder';
import { useRideCommands } from '@/hooks/useRideCommands';
import type { RideReadiness } from '@/hooks/useRideReadiness';

interface RideControlsProps extends RideReadiness {
  /** Puts every button on its own line, and lets them share the column's height. */
  isStacked?: boolean;
}

/** Opens the Route picker, with the route that the ride follows, if any, on top of it. */
function RouteButton(): ReactElement {
  const routeId = useRecorder((state) => state.currentRide?.routeId);

  function openRoutes(): void {
    router.push('/route');
    if (routeId) router.push({ pathname: '/route/[id]', params: { id: routeId } });
  }

  return (
    <Button
      label={routeId ? 'Back to route' : 'Navigate route'}
      icon="navigation-variant-outline"
      variant="outlined"
      size="large"
      onPress={openRoutes}
    />
  );
}

export function RideControls({ vehicle, canStart, isStacked }: RideControlsProps): ReactElement {
  const rideState = useRecorder((state) => state.rideState);
  const { start, togglePause, stop } = useRideCommands();
  const isPaused = rideState === 'paused';

  return (
    <>
      <RouteButton />
      {rideState === 'idle' ? (
        <Button
          label="Start"
          icon="play"
          size="large"
          isDisabled={!canStart}
          onPress={() => vehicle && start.run({ vehicleId: vehicle.id })}
          style={isStacked ? styles.stacked : styles.start}
        />
      ) : (
        <View style={[styles.activeControls, isStacked ? styles.grow : styles.row]}>
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            size="large"
            onPress={() => togglePause.run()}
            style={isStacked ? styles.stacked : styles.half}
          />
          <HoldButton
            label="Hold to stop"
            icon="stop"
            onHold={() => stop.run()}
            style={isStacked ? styles.stacked : styles.half}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { minHeight: 88 },
  stacked: { flexGrow: 1, borderRadius: radii.panel },
  activeControls: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  half: { flex: 1 },
});
