import { getDistanceM, getLineLengthM } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import { appendRecentFix, estimateSpeedMps } from './estimateSpeed';
import { exceedsDrift, getIntervalS, isGap } from './fixGeometry';

/** Movement keeps its direction: its displacement over a few steps is most of their length. */
const DIRECTION_STEP_COUNT = 3;
const MIN_DISPLACEMENT_PER_LENGTH = 0.8;

export interface Speedometer {
  recentFixes: Fix[];
  speedMps: number;
  previousSpeedMps: number;
}

/** The movement from the previous accepted fix to `fix`. */
export interface Step {
  fix: Fix;
  distanceM: number;
  /** The moving time that the step adds if it is counted. */
  durationS: number;
  isGap: boolean;
  speedMps: number;
  /** The median of the last three speeds, which one false reading cannot raise. */
  smoothedSpeedMps: number;
  /**
   * `moving`: the GPS speed reaches the threshold. `displaced`: only the positions do. `uncertain`:
   * the step is fast enough, but drift can explain it.
   */
  motion: 'moving' | 'displaced' | 'uncertain' | 'stationary';
}

export const EMPTY_SPEEDOMETER: Speedometer = { recentFixes: [], speedMps: 0, previousSpeedMps: 0 };

function getMedian(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** The rider may have stood for part of a gap, so it counts only as long as its line takes. */
function getGapDurationS(from: Fix, to: Fix, speedMps: number): number {
  if (!exceedsDrift(from, to)) return 0;
  return Math.min(getIntervalS(from, to), getDistanceM(from, to) / speedMps);
}

function keepsDirection(recentFixes: readonly Fix[]): boolean {
  const fixes = recentFixes.slice(-DIRECTION_STEP_COUNT - 1);
  const displacementM = getDistanceM(fixes[0], fixes[fixes.length - 1]);
  return displacementM >= MIN_DISPLACEMENT_PER_LENGTH * getLineLengthM(fixes);
}

/** Classifies the step to the last of `recentFixes`. */
function classifyMotion(
  recentFixes: readonly Fix[],
  speedMps: number,
  thresholdMps: number,
): Step['motion'] {
  const to = recentFixes[recentFixes.length - 1];
  const from = recentFixes.at(-2) ?? to;
  if (to.speedMps && speedMps >= thresholdMps) return 'moving';

  const isFastStep = getDistanceM(from, to) > thresholdMps * getIntervalS(from, to);
  if (isFastStep && isGap(from, to) && exceedsDrift(from, to)) return 'displaced';
  if (to.speedMps || !isFastStep) return 'stationary';
  return speedMps >= thresholdMps && keepsDirection(recentFixes) ? 'displaced' : 'uncertain';
}

/** Measures the step that ends at `fix`. Below `thresholdMps` the rider is stationary. */
export function measureStep(
  speedometer: Speedometer,
  fix: Fix,
  thresholdMps: number,
): { speedometer: Speedometer; step: Step } {
  const previousFix = speedometer.recentFixes.at(-1) ?? fix;
  const recentFixes = appendRecentFix(speedometer.recentFixes, fix);
  const speedMps = estimateSpeedMps(recentFixes);
  const meanSpeedMps = (speedometer.speedMps + (fix.speedMps ?? 0)) / 2;

  return {
    speedometer: { recentFixes, speedMps, previousSpeedMps: speedometer.speedMps },
    step: {
      fix,
      distanceM: getDistanceM(previousFix, fix),
      durationS: isGap(previousFix, fix)
        ? getGapDurationS(previousFix, fix, Math.max(meanSpeedMps, thresholdMps))
        : getIntervalS(previousFix, fix),
      isGap: isGap(previousFix, fix),
      speedMps,
      smoothedSpeedMps: getMedian(speedometer.previousSpeedMps, speedometer.speedMps, speedMps),
      motion: classifyMotion(recentFixes, speedMps, thresholdMps),
    },
  };
}
