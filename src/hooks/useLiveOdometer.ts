import type { VehicleWithTotals } from '@/lib/models';
import { useRecorder } from './useRecorder';

/** Rounding the ride's distance to this step spares a render on most fixes. */
const RIDE_DISTANCE_STEP_M = 100;

/**
 * Returns the vehicle's total odometer in metres, including its ride that is not yet saved. A hidden
 * screen passes `isLive` false, which leaves that ride out so that fixes cause no render.
 */
export function useLiveOdometer(vehicle: VehicleWithTotals, isLive = true): number {
  const rideStepCount = useRecorder(({ currentRide, totals }) =>
    isLive && currentRide?.vehicleId === vehicle.id
      ? Math.round(totals.distanceM / RIDE_DISTANCE_STEP_M)
      : 0,
  );
  return vehicle.totalOdometerM + rideStepCount * RIDE_DISTANCE_STEP_M;
}
