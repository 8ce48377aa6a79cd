import { getDistanceM, getLineLengthM } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import { getImpliedSpeedMps, getIntervalS, MAX_ACCURACY_M } from './fixGeometry';

/** No vehicle of this app is faster, so a faster step or reading is a GPS fault. */
const MAX_SPEED_MPS = 100;

/** A step is a jump if it gains more speed than noise explains, and more than an engine can. */
const MAX_SPEED_GAIN_MPS = 15;
const MAX_ACCELERATION_MPS2 = 5;

/** Fixes are requested once a second. One in between is a repeat, or a second provider's zigzag. */
const MIN_FIX_INTERVAL_S = 0.5;

/** Fixes held from a jump on, which is also the longest run of outliers that is removed. */
const HELD_FIX_COUNT = 2;

/** Held fixes are outliers if they lengthen the track by more than this. */
const MAX_DETOUR_M = 10;

export interface FixFilter {
  /** The newest accepted fix. */
  lastFix: Fix | null;
  /** The speed of the step that ended at `lastFix`; null while that is the only accepted fix. */
  lastStepSpeedMps: number | null;
  heldFixes: Fix[];
}

export interface FilterResult {
  filter: FixFilter;
  acceptedFixes: Fix[];
  /** The accepted fixes contradict the earlier ones, and no line may join the two. */
  isRelocation: boolean;
}

export const EMPTY_FIX_FILTER: FixFilter = { lastFix: null, lastStepSpeedMps: null, heldFixes: [] };

/** Written so that NaN fails each comparison. */
function isUsable(fix: Fix): boolean {
  return (
    Number.isFinite(fix.timestampMs) &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    fix.accuracyM >= 0 &&
    fix.accuracyM <= MAX_ACCURACY_M
  );
}

function clearInvalidSpeed(fix: Fix): Fix {
  const isValid = fix.speedMps === null || (fix.speedMps >= 0 && fix.speedMps <= MAX_SPEED_MPS);
  return isValid ? fix : { ...fix, speedMps: null };
}

function isJump(from: Fix, to: Fix, speedMps: number): boolean {
  const gainMps = Math.max(MAX_SPEED_GAIN_MPS, MAX_ACCELERATION_MPS2 * getIntervalS(from, to));
  return getImpliedSpeedMps(from, to) > Math.min(MAX_SPEED_MPS, speedMps + gainMps);
}

/** Nothing confirms a first fix, so the time since then does not excuse a fast step from it. */
function contradictsFirstFix(firstFix: Fix, fix: Fix, speedMps: number): boolean {
  return getImpliedSpeedMps(firstFix, fix) > Math.min(MAX_SPEED_MPS, speedMps + MAX_SPEED_GAIN_MPS);
}

function holdFixes(filter: FixFilter, heldFixes: Fix[]): FilterResult {
  return { filter: { ...filter, heldFixes }, acceptedFixes: [], isRelocation: false };
}

function acceptFixes(previousFix: Fix | null, acceptedFixes: Fix[]): FilterResult {
  const lastFix = acceptedFixes[acceptedFixes.length - 1];
  const stepStart = acceptedFixes.at(-2) ?? previousFix;
  const lastStepSpeedMps = stepStart && getImpliedSpeedMps(stepStart, lastFix);
  return {
    filter: { lastFix, lastStepSpeedMps, heldFixes: [] },
    acceptedFixes,
    isRelocation: false,
  };
}

/** Decides on the two fixes that are held since a jump from `lastFix`, given the next one. */
function resolveJump(filter: FixFilter, lastFix: Fix, fix: Fix): FilterResult {
  const [first, second] = filter.heldFixes;
  const fixes = [first, second, fix];
  const speedMps = Math.max(getImpliedSpeedMps(first, second), getImpliedSpeedMps(second, fix));
  const isConsistent = speedMps <= MAX_SPEED_MPS;
  const isUnreachable =
    filter.lastStepSpeedMps === null
      ? contradictsFirstFix(lastFix, first, speedMps)
      : getImpliedSpeedMps(lastFix, first) > MAX_SPEED_MPS;

  if (isConsistent && isUnreachable) return { ...acceptFixes(null, fixes), isRelocation: true };
  if (getImpliedSpeedMps(lastFix, fix) > MAX_SPEED_MPS) return holdFixes(filter, [second, fix]);

  const detourM = getLineLengthM([lastFix, ...fixes]) - getDistanceM(lastFix, fix);
  const isOutlier = detourM > MAX_DETOUR_M && isJump(lastFix, first, filter.lastStepSpeedMps ?? 0);
  return acceptFixes(lastFix, isOutlier || !isConsistent ? [fix] : fixes);
}

/** Drops unusable, repeated and outlying fixes. A fix after a jump is released two fixes later. */
export function filterFix(filter: FixFilter, reportedFix: Fix): FilterResult {
  const { lastFix, lastStepSpeedMps, heldFixes } = filter;
  const newestFix = heldFixes.at(-1) ?? lastFix;
  const isTooEarly = newestFix && getIntervalS(newestFix, reportedFix) < MIN_FIX_INTERVAL_S;
  if (isTooEarly || !isUsable(reportedFix)) return holdFixes(filter, heldFixes);

  const fix = clearInvalidSpeed(reportedFix);
  if (lastFix === null) return acceptFixes(null, [fix]);
  if (heldFixes.length === HELD_FIX_COUNT) return resolveJump(filter, lastFix, fix);

  const isSuspect =
    heldFixes.length > 0 ||
    (lastStepSpeedMps === null
      ? contradictsFirstFix(lastFix, fix, lastFix.speedMps ?? 0)
      : isJump(lastFix, fix, lastStepSpeedMps));
  return isSuspect ? holdFixes(filter, [...heldFixes, fix]) : acceptFixes(lastFix, [fix]);
}

/** Releases the held fixes that are no jump, for when no later fix will decide on them. */
export function flushFilter(filter: FixFilter): FilterResult {
  let result = holdFixes(filter, []);
  for (const fix of filter.heldFixes) {
    const { lastFix, lastStepSpeedMps } = result.filter;
    if (lastFix && !isJump(lastFix, fix, lastStepSpeedMps ?? 0)) {
      result = acceptFixes(lastFix, [...result.acceptedFixes, fix]);
    }
  }
  return result;
}
