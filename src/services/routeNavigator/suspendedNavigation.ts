import type { Guidance } from '@/lib/navigation/guidance';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';
import type { RecorderState } from '../rideRecorder/types';

/** The state of Navigation when the rider left it and the ride went on. */
interface SuspendedNavigation {
  direction: RouteDirection;
  guidance: Guidance | null;
}

type CurrentRide = RecorderState['currentRide'];

/** The recorder replaces `currentRide` for each new ride or route, which discards its entry. */
const navigationsByRide = new WeakMap<NonNullable<CurrentRide>, SuspendedNavigation>();

export function suspendNavigation(
  ride: CurrentRide,
  routeId: string,
  navigation: SuspendedNavigation,
): void {
  if (ride?.routeId === routeId) navigationsByRide.set(ride, navigation);
}

export function getSuspendedNavigation(
  ride: CurrentRide,
  routeId: string,
): SuspendedNavigation | undefined {
  return ride?.routeId === routeId ? navigationsByRide.get(ride) : undefined;
}
