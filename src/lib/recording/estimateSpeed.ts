import type { Fix } from '@/lib/models';
import {
  exceedsDrift,
  getDriftRadiusM,
  getImpliedSpeedMps,
  getIntervalS,
  isGap,
} from './fixGeometry';

/** Without GPS speed, the speed is the displacement over this period. */
const SPEED_WINDOW_S = 3;

/** The slowest movement that positions alone tell from drift. */
export const MIN_DETECTED_SPEED_MPS = 1;

/** Returns the period whose displacement tells drift from movement: 10 s at 5 m of accuracy. */
export function getDriftWindowS(fix: Fix): number {
  return getDriftRadiusM(fix.accuracyM) / MIN_DETECTED_SPEED_MPS;
}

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
  // The fixes are stored with each delivery, and GPS speed needs no test for drift.
  return fixes.slice(findWindowStart(fixes, fix.speedMps ? SPEED_WINDOW_S : getDriftWindowS(fix)));
}

/** A receiver that misses an update repeats its position, which then dates from the fix before. */
function findSpeedWindowStart(fixes: readonly Fix[]): Fix {
  const index = findWindowStart(fixes, SPEED_WINDOW_S);
  const [previousFix, fix] = [fixes[Math.max(0, index - 1)], fixes[index]];
  return previousFix.lat === fix.lat && previousFix.lon === fix.lon ? previousFix : fix;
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
  return getImpliedSpeedMps(findSpeedWindowStart(fixes), fix);
}
