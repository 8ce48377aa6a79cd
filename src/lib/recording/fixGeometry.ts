import { getDistanceM } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';

/** A fix that is less accurate than this is dropped. */
export const MAX_ACCURACY_M = 30;

/** A stationary receiver wanders this far even when it reports a better accuracy. */
const MIN_DRIFT_RADIUS_M = 10;

/** A longer interval between fixes is a gap, in which the rider may have stopped. */
const MAX_FIX_INTERVAL_S = 5;

export function getIntervalS(from: Fix, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / MS_PER_SECOND;
}

/** Returns the straight-line speed between two fixes. `to` must be later than `from`. */
export function getImpliedSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / getIntervalS(from, to);
}

export function isGap(from: Fix, to: Fix): boolean {
  return getIntervalS(from, to) > MAX_FIX_INTERVAL_S;
}

/** Returns the displacement that noise can explain at `accuracyM`. */
export function getDriftRadiusM(accuracyM: number): number {
  return Math.max(MIN_DRIFT_RADIUS_M, 2 * accuracyM);
}

export function exceedsDrift(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) > getDriftRadiusM(Math.max(from.accuracyM, to.accuracyM));
}
