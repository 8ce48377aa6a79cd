import { getRoute } from '@/db/routeRepository';
import type { Services } from '@/services/createServices';
import type { SimulatedGps } from './simulatedGps';

/** A ride does not store its direction. The browser's address has it; a phone has no address. */
function isOpenRouteReversed(): boolean {
  return new URLSearchParams(globalThis.location?.search).get('direction') === 'reverse';
}

/** Puts the simulated rider on the route of the current ride, whenever that changes. */
export function followOpenRoute({ rideRecorder, database }: Services, gps: SimulatedGps): void {
  rideRecorder.store.subscribe(async ({ currentRide }, previous) => {
    if (currentRide === previous.currentRide) return;
    const routeId = currentRide?.routeId;
    const route = routeId ? await database.read((sql) => getRoute(sql, routeId)) : null;
    if (isOpenRouteReversed()) route?.points.reverse();
    gps.setRoute(route);
  });
}
