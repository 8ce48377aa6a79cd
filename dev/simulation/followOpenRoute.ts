import { getRoute } from '@/db/routeRepository';
import type { Route } from '@/lib/models';
import type { Services } from '@/services/createServices';
import type { SimulatedGps } from './simulatedGps';

/** A ride does not store its direction. The browser's address has it; a phone has no address. */
function isOpenRouteReversed(): boolean {
  return new URLSearchParams(globalThis.location?.search).get('direction') === 'reverse';
}

/** Puts the simulated rider on the route of the current ride, whenever that changes. */
export function followOpenRoute({ rideRecorder, database }: Services, gps: SimulatedGps): void {
  async function readRoute(routeId?: string | null): Promise<Route | null> {
    const route = routeId ? await database.read((sql) => getRoute(sql, routeId)) : null;
    if (isOpenRouteReversed()) route?.points.reverse();
    return route;
  }

  rideRecorder.store.subscribe(({ currentRide }, previous) => {
    if (currentRide !== previous.currentRide) gps.setRoute(readRoute(currentRide?.routeId));
  });
}
