import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { VehicleWithTotals } from '@/lib/models';
import { useFormatter } from './useFormatter';
import { useRecorder } from './useRecorder';

/** Returns the odometer of the Ride screen's vehicle, the running ride included. */
export function useOdometerText(vehicle: VehicleWithTotals): string {
  const formatter = useFormatter();
  return useRecorder(({ totals }) =>
    joinMeasurement(formatter.formatOdometer(vehicle.totalOdometerM + totals.distanceM)),
  );
}
