import type { FuelEntry } from '@/lib/models';

/** The content of a fuel entry, without the ids that storage gives it. */
export type FillUp = Omit<FuelEntry, 'id' | 'vehicleId'>;

/**
 * Orders by date, then odometer. At one reading a partial fill-up precedes a full one, because a
 * full tank takes no more fuel.
 */
export function compareFillUps(first: FillUp, second: FillUp): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.odometerM - second.odometerM || Number(first.fullTank) - Number(second.fullTank);
}
