import type { FillUp } from './fillUp';

export const METRES_PER_100_KM = 100_000;

/** The distance between two consecutive full tanks, and the fuel that it took. */
export interface FuelInterval<Entry extends FillUp = FillUp> {
  /** The full tank that ends the interval. */
  closingEntry: Entry;
  distanceM: number;
  volumeL: number;
  /** Null unless every fill-up of the interval has a cost. */
  cost: number | null;
}

/**
 * Returns the valid intervals of `entries`, which are in `compareFillUps` order. An interval is
 * invalid if it has a missed fill-up, a decreasing odometer or no distance.
 */
export function findFuelIntervals<Entry extends FillUp>(
  entries: readonly Entry[],
): FuelInterval<Entry>[] {
  const intervals: FuelInterval<Entry>[] = [];
  let openingEntry: Entry | null = null;
  let volumeL = 0;
  let cost: number | null = 0;

  for (const [index, entry] of entries.entries()) {
    const isOdometerDecreasing = index > 0 && entry.odometerM < entries[index - 1].odometerM;
    if (entry.hasMissedPreviousEntry || isOdometerDecreasing) openingEntry = null;
    volumeL += entry.volumeL;
    cost = cost === null || entry.cost === null ? null : cost + entry.cost;
    if (!entry.fullTank) continue;

    const distanceM = openingEntry ? entry.odometerM - openingEntry.odometerM : 0;
    if (distanceM > 0) intervals.push({ closingEntry: entry, distanceM, volumeL, cost });
    openingEntry = entry;
    volumeL = 0;
    cost = 0;
  }
  return intervals;
}

/** Returns one interval's consumption in L/100 km. */
export function getConsumption(interval: Pick<FuelInterval, 'volumeL' | 'distanceM'>): number {
  return (interval.volumeL / interval.distanceM) * METRES_PER_100_KM;
}

/** Returns total volume over total distance in L/100 km, or null without an interval. */
export function getAverageConsumption(intervals: readonly FuelInterval[]): number | null {
  if (intervals.length === 0) return null;
  return getConsumption({
    volumeL: sumField(intervals, 'volumeL'),
    distanceM: sumField(intervals, 'distanceM'),
  });
}

/** Returns total cost over total distance of the intervals whose cost is known, or null. */
export function getCostPerMetre(intervals: readonly FuelInterval[]): number | null {
  const pricedIntervals = intervals.filter((interval) => interval.cost !== null);
  if (pricedIntervals.length === 0) return null;
  return sumField(pricedIntervals, 'cost') / sumField(pricedIntervals, 'distanceM');
}

function sumField(
  intervals: readonly FuelInterval[],
  field: 'volumeL' | 'distanceM' | 'cost',
): number {
  return intervals.reduce((total, interval) => total + (interval[field] ?? 0), 0);
}
