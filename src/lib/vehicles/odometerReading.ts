import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { convertToUnit, METRES_PER_KILOMETRE, type Unit } from '@/lib/format/units';

/** How far a reading may exceed the total odometer, which GPS measures a little short. */
const MAX_EXCESS_M = METRES_PER_KILOMETRE;

/** Returns whole kilometres or miles. Readings are compared as they are displayed. */
export function roundReading(readingM: number, distanceUnit: Unit): number {
  return Math.round(convertToUnit(readingM, distanceUnit));
}

export function isAboveTotal(
  readingM: number,
  totalOdometerM: number,
  distanceUnit: Unit,
): boolean {
  const maxReading = roundReading(totalOdometerM + MAX_EXCESS_M, distanceUnit);
  return roundReading(readingM, distanceUnit) > maxReading;
}

/** Returns the error message for a reading for which `isAboveTotal` is true. */
export function describeAboveTotal(formatter: NumberFormatter, totalOdometerM: number): string {
  const totalText = joinMeasurement(formatter.formatOdometer(totalOdometerM));
  return `That is above this vehicle’s odometer, ${totalText}.`;
}
