import type { Ride, VehicleWithTotals } from '@/lib/models';

interface OdometerAfterImport {
  startOdometerM: number;
  totalOdometerM: number;
}

/**
 * The starting odometer already includes the rides from before the dashboard was last read, so
 * their distance moves from it to the app distance, as far as it stays at or above 0.
 */
export function getOdometerAfterImport(
  vehicle: VehicleWithTotals,
  rides: readonly Pick<Ride, 'endedAt' | 'distanceM'>[],
): OdometerAfterImport {
  const readAtMs = Date.parse(vehicle.odometerReadAt ?? vehicle.createdAt);
  let startOdometerM = vehicle.startOdometerM;
  let appDistanceM = vehicle.appDistanceM;
  for (const { endedAt, distanceM } of rides) {
    appDistanceM += distanceM;
    if (Date.parse(endedAt) <= readAtMs) startOdometerM = Math.max(0, startOdometerM - distanceM);
  }
  return { startOdometerM, totalOdometerM: startOdometerM + appDistanceM };
}
