import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

interface RideCommands {
  start: Action<{ vehicleId: string; routeId?: string }>;
  togglePause: Action;
  /** Ride summary opens by itself once the ride has stopped; see `RideLifecycle`. */
  stop: Action;
}

export function useRideCommands(): RideCommands {
  const { rideRecorder, adapters } = useServices();

  const start = useAction(
    async ({ vehicleId, routeId }: { vehicleId: string; routeId?: string }) => {
      await rideRecorder.start(vehicleId, routeId);
      adapters.haptics.playImpact();
    },
    {
      failureMessage: 'The ride could not start. Check location and free storage, then try again.',
    },
  );
  const togglePause = useAction(async () => {
    const isPaused = rideRecorder.store.getState().rideState === 'paused';
    await (isPaused ? rideRecorder.resume() : rideRecorder.pause());
    adapters.haptics.playImpact();
  });
  const stop = useAction(async () => {
    await rideRecorder.stop();
    adapters.haptics.playImpact();
  });

  return { start, togglePause, stop };
}
