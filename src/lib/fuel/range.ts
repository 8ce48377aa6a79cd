import { METRES_PER_100_KM } from './consumption';
import type { FillUp } from './fillUp';

/** This far past empty, as a fraction of a tank, a fill-up has evidently not been logged. */
const MAX_OVERRUN_TANK_FRACTION = 0.2;

export interface RangeEstimate {
  /** The distance that a full tank lasts. */
  fullRangeM: number;
  /** The odometer reading at which the fuel runs out. */
  emptyOdometerM: number;
}

/**
 * Follows the fuel level from the last full tank through the partial fill-ups after it. Returns
 * null if there is no full tank, or a fill-up was missed since.
 */
export function estimateRange(
  entries: readonly FillUp[],
  tankCapacityL: number,
  litresPer100Km: number,
): RangeEstimate | null {
  const lastFullIndex = entries.findLastIndex((entry) => entry.fullTank);
  if (lastFullIndex === -1) return null;

  const metresPerLitre = METRES_PER_100_KM / litresPer100Km;
  const fullRangeM = tankCapacityL * metresPerLitre;
  let emptyOdometerM = entries[lastFullIndex].odometerM + fullRangeM;
  for (const { odometerM, volumeL, hasMissedPreviousEntry } of entries.slice(lastFullIndex + 1)) {
    if (hasMissedPreviousEntry) return null;
    const rangeBeforeM = Math.max(emptyOdometerM - odometerM, 0);
    emptyOdometerM = odometerM + Math.min(rangeBeforeM + volumeL * metresPerLitre, fullRangeM);
  }
  return { fullRangeM, emptyOdometerM };
}

/** Returns the distance that the fuel lasts from the reading `odometerM`, or null if unknown. */
export function getRangeLeftM(range: RangeEstimate | null, odometerM: number): number | null {
  if (!range) return null;
  const rangeLeftM = range.emptyOdometerM - odometerM;
  if (rangeLeftM < -MAX_OVERRUN_TANK_FRACTION * range.fullRangeM) return null;
  return Math.min(Math.max(rangeLeftM, 0), range.fullRangeM);
}
