import { type FuelInterval, getAverageConsumption, getConsumption } from '@/lib/fuel/consumption';
import type { FillUp } from '@/lib/fuel/fillUp';
import { parseWallClock } from '@/lib/time';

const MS_PER_DAY = 86_400_000;

/** A day and a night at motorway speed; a reading that needs more is a typing error. */
const MAX_DAILY_DISTANCE_M = 3_000_000;

/** Bounds the search, which is otherwise quadratic in a file whose readings are all out of order. */
const MAX_CONSECUTIVE_FAULT_COUNT = 200;

/** Beyond the most frugal scooter. */
const MAX_METRES_PER_LITRE = 100_000;

/** A small car, assumed when a log is too short to have one step without the typo. */
const DEFAULT_METRES_PER_LITRE = 15_000;

/** Weather, load and traffic keep a tank within this factor of the median consumption. */
const MAX_CONSUMPTION_FACTOR = 2.5;

/** Two neighbouring tanks within this factor of the median have offset each other's error. */
const MAX_PAIR_CONSUMPTION_FACTOR = 1.25;

/** With fewer intervals, the median does not tell which one is wrong. */
const MIN_INTERVAL_COUNT = 3;

/** The best sequence of fill-ups that ends at one fill-up. */
interface Sequence {
  lastIndex: number;
  previous: Sequence | null;
  length: number;
  /** The summed difference between each distance and what its fuel would typically last. */
  errorM: number;
}

/**
 * Returns the longest subsequence of `fillUps` (in `compareFillUps` order) whose odometer never
 * decreases or rises impossibly fast. Of equally long ones, it takes the best fit to the volumes.
 */
export function findConsistentFillUps(fillUps: readonly FillUp[]): Set<FillUp> {
  const days = fillUps.map(({ date }) => parseWallClock(date).getTime() / MS_PER_DAY);
  const metresPerLitre = getTypicalMetresPerLitre(fillUps);
  const sequences: Sequence[] = [];

  for (const [lastIndex, { odometerM }] of fillUps.entries()) {
    let best: Sequence = { lastIndex, previous: null, length: 1, errorM: 0 };
    let volumeL = 0;
    const firstIndex = Math.max(lastIndex - 1 - MAX_CONSECUTIVE_FAULT_COUNT, 0);
    // A sequence through `index` has at most `index + 2` items, so a clean log takes one step.
    for (let index = lastIndex - 1; index >= firstIndex && index + 2 >= best.length; index--) {
      volumeL += fillUps[index + 1].volumeL;
      const distanceM = odometerM - fillUps[index].odometerM;
      const maxDistanceM = (days[lastIndex] - days[index] + 1) * MAX_DAILY_DISTANCE_M;
      if (distanceM < 0 || distanceM > maxDistanceM) continue;
      const previous = sequences[index];
      const errorM = previous.errorM + Math.abs(distanceM - volumeL * metresPerLitre);
      best = getBetterSequence(best, { lastIndex, previous, length: previous.length + 1, errorM });
    }
    sequences.push(best);
  }

  const consistentFillUps = new Set<FillUp>();
  let sequence = sequences.length > 0 ? sequences.reduce(getBetterSequence) : null;
  for (; sequence; sequence = sequence.previous) consistentFillUps.add(fillUps[sequence.lastIndex]);
  return consistentFillUps;
}

function getTypicalMetresPerLitre(fillUps: readonly FillUp[]): number {
  const ratios = fillUps
    .slice(1)
    .map((next, index) => (next.odometerM - fillUps[index].odometerM) / next.volumeL)
    .filter((ratio) => ratio > 0 && ratio <= MAX_METRES_PER_LITRE);
  return ratios.length > 0 ? getMedian(ratios) : DEFAULT_METRES_PER_LITRE;
}

function getBetterSequence(first: Sequence, second: Sequence): Sequence {
  if (first.length !== second.length) return first.length > second.length ? first : second;
  return first.errorM <= second.errorM ? first : second;
}

/**
 * Returns the intervals whose consumption is far from the median. A reading that only moves
 * distance between two neighbours leaves the totals right, so those two are not returned.
 */
export function findImplausibleIntervals(intervals: readonly FuelInterval[]): FuelInterval[] {
  if (intervals.length < MIN_INTERVAL_COUNT) return [];
  const median = getMedian(intervals.map(getConsumption));

  function isNearMedian(group: readonly FuelInterval[], maxFactor: number): boolean {
    const ratio = (getAverageConsumption(group) ?? 0) / median;
    return ratio <= maxFactor && ratio >= 1 / maxFactor;
  }

  return intervals.filter((interval, index) => {
    const isOffset = [intervals[index - 1], intervals[index + 1]].some(
      (neighbour) => neighbour && isNearMedian([interval, neighbour], MAX_PAIR_CONSUMPTION_FACTOR),
    );
    return !isNearMedian([interval], MAX_CONSUMPTION_FACTOR) && !isOffset;
  });
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)];
}
