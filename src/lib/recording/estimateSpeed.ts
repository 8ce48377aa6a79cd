import type { Fix } from '@/lib/models';
import { exceedsDrift, getImpliedSpeedMps, getIntervalS, isGap } from './fixGeometry';

/** Without GPS speed, the speed is the displacement over this period. */
const SPEED_WINDOW_S = 3;

/** Drift is told from movement by the displacement over this period. */
export const DRIFT_WINDOW_S = 10;

/** Returns the index of the newest fix that is `ageS` older than the last, or else 0. */
function findWindowStart(fixes: readonly Fix[], ageS: number): number {
  const newestFix = fixes[fixes.length - 1];
  let index = fixes.length - 1;
  while (index > 0 && getIntervalS(fixes[index], newestFix) < ageS) index--;
  return index;
}

/** Appends `fix` to the fixes that `estimateSpeedMps` needs. A gap is only ever the last step. */
export function appendRecentFix(recentFixes: readonly Fix[], fix: Fix): Fix[] {
  const [secondLast, last] = recentFixes.slice(-2);
  const bordersGap = last && (isGap(secondLast, last) || isGap(last, fix));
  const fixes = bordersGap ? [last, fix] : [...recentFixes, fix];
  return fixes.slice(findWindowStart(fixes, DRIFT_WINDOW_S));
}

function getTrailingZeroSpeedFixes(fixes: readonly Fix[]): readonly Fix[] {
  return fixes.slice(fixes.findLastIndex((fix) => fix.speedMps !== 0) + 1);
}

/**
 * Returns the speed at the last of `recentFixes`: the GPS speed, or else that of the positions.
 * Android reports an unknown speed as 0, so a 0 holds only while the fixes that report it stay put.
 */
export function estimateSpeedMps(recentFixes: readonly Fix[]): number {
  const fix = recentFixes[recentFixes.length - 1];
  if (fix.speedMps) return fix.speedMps;

  const fixes = fix.speedMps === 0 ? getTrailingZeroSpeedFixes(recentFixes) : recentFixes;
  if (!exceedsDrift(fixes[0], fix)) return 0;
  return getImpliedSpeedMps(fixes[findWindowStart(fixes, SPEED_WINDOW_S)], fix);
}
