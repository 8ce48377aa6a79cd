import { joinMeasurement } from '@/lib/format/numberFormatter';
import { formatRange } from '@/lib/fuel/fuelFigures';
import { getRangeLeftM } from '@/lib/fuel/range';
import type { VehicleWithTotals } from '@/lib/models';
import { useFormatter } from './useFormatter';
import { useFuelSummary } from './useFuelSummary';
import { useLiveOdometer } from './useLiveOdometer';

/** Returns "12,447 km · range ~140 km": the odometer and any known range, the running ride included. */
export function useVehicleReadings(vehicle: VehicleWithTotals): string {
  const formatter = useFormatter();
  const odometerM = useLiveOdometer(vehicle);
  const rangeLeftM = getRangeLeftM(useFuelSummary(vehicle).range, odometerM);
  const odometerText = joinMeasurement(formatter.formatOdometer(odometerM));
  return rangeLeftM === null
    ? odometerText
    : `${odometerText} · range ${joinMeasurement(formatRange(formatter, rangeLeftM))}`;
}
