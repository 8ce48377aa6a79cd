import type { FuelEntry } from '@/lib/models';
import {
  findFuelIntervals,
  type FuelInterval,
  getAverageConsumption,
  getCostPerMetre,
} from './consumption';
import { estimateRange, type RangeEstimate } from './range';

/** A figure is null while the log does not determine it. */
export interface FuelSummary {
  /** The valid intervals, oldest first. */
  intervals: FuelInterval<FuelEntry>[];
  avgConsumptionLPer100Km: number | null;
  costPerMetre: number | null;
  /** Pass to `getRangeLeftM` with an odometer reading. */
  range: RangeEstimate | null;
}

/** `entries` are in `compareFillUps` order. */
export function summariseFuelLog(
  entries: readonly FuelEntry[],
  tankCapacityL: number | null,
): FuelSummary {
  const intervals = findFuelIntervals(entries);
  const avgConsumptionLPer100Km = getAverageConsumption(intervals);
  const range =
    tankCapacityL !== null && avgConsumptionLPer100Km !== null
      ? estimateRange(entries, tankCapacityL, avgConsumptionLPer100Km)
      : null;
  return { intervals, avgConsumptionLPer100Km, costPerMetre: getCostPerMetre(intervals), range };
}
