import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from './useAction';
import { useIsRideActive } from './useRecorder';
import { useRideCommands } from './useRideCommands';
import { type StartBlocker, useRideReadiness } from './useRideReadiness';
import { useServices } from './useServices';

interface RouteRide {
  /** Stays true once a ride has been active, so that ending it never starts another. */
  hasStarted: boolean;
  blocker: StartBlocker | null;
  hasStartFailed: boolean;
  retryStart(): void;
}

/** While the screen is focused, assigns `routeId` to the active ride or starts a ride on it. */
export function useRouteRide(routeId: string): RouteRide {
  const { rideRecorder } = useServices();
  const { vehicle, blocker, canStart } = useRideReadiness();
  const { start } = useRideCommands();
  const assignRoute = useAction(() => rideRecorder.setRoute(routeId));
  const isRideActive = useIsRideActive();
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(isRideActive);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  if (isRideActive && !hasStarted) setHasStarted(true);

  function startRide(): void {
    if (!vehicle) return;
    start.run({ vehicleId: vehicle.id, routeId }).then((isDone) => setHasStartFailed(!isDone));
  }

  const attachRide = useEffectEvent(() => {
    if (isRideActive) assignRoute.run();
    else if (canStart && !hasStarted) startRide();
  });
  useEffect(() => {
    if (isFocused) attachRide();
  }, [isFocused, canStart, routeId]);

  return { hasStarted, blocker, hasStartFailed, retryStart: startRide };
}
