import { getDistanceM } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import { getDriftWindowS } from './estimateSpeed';
import { exceedsDrift, getDriftRadiusM, getIntervalS, MAX_ACCURACY_M } from './fixGeometry';
import type { Step } from './measureStep';

/** Time below the speed threshold that makes a stop, and time above it that ends one. */
const STOP_DELAY_S = 5;
const DEPARTURE_DELAY_S = 2;

/** No accepted fix drifts this far. */
const MAX_DRIFT_M = getDriftRadiusM(MAX_ACCURACY_M);

export interface StopDetector {
  /** Where counting continues from: the last counted fix, or the first fix of a segment. */
  anchorFix: Fix;
  isStopped: boolean;
  /** Steps that count only if movement follows. */
  pendingSteps: Step[];
  /** A gap that carried the rider elsewhere during this stop. It counts even if none follows. */
  pendingGap: Step | null;
}

export interface StopResult {
  detector: StopDetector;
  /** The steps to add to the track. The first one starts at the previous `anchorFix`. */
  countedSteps: Step[];
}

export function createStopDetector(anchorFix: Fix): StopDetector {
  return { anchorFix, isStopped: false, pendingSteps: [], pendingGap: null };
}

function countSteps(countedSteps: Step[]): StopResult {
  return { detector: createStopDetector(countedSteps[countedSteps.length - 1].fix), countedSteps };
}

/** The first step will be drawn from the stop position, so it needs the time for that whole line. */
function countDeparture(anchorFix: Fix, steps: Step[], speedMps: number): StopResult {
  const [first, ...laterSteps] = steps;
  const creepM = getDistanceM(anchorFix, first.fix) - first.distanceM;
  // Positions alone cannot tell a stop from a slow stretch, so all of their creep is riding.
  const minCreepM = first.fix.speedMps ? getDriftRadiusM(first.fix.accuracyM) : 0;
  const creepS = creepM > minCreepM ? creepM / speedMps : 0;
  // A gap from a standstill is covered at half the final speed, on average.
  const stepS = first.isGap
    ? Math.min(first.durationS, first.distanceM / (speedMps / 2))
    : first.durationS;
  return countSteps([{ ...first, durationS: creepS + stepS }, ...laterSteps]);
}

function getStepsAfterLast(steps: Step[], predicate: (step: Step) => boolean): Step[] {
  return steps.slice(steps.findLastIndex(predicate) + 1);
}

/** Without GPS speed, movement around the stop position is still drift. */
function isDeparting({ anchorFix }: StopDetector, { motion, fix }: Step): boolean {
  return motion === 'moving' || (motion === 'displaced' && exceedsDrift(anchorFix, fix));
}

/** A return to the stop position shows that an earlier gap ended at a false position. */
function getPendingGap({ anchorFix, pendingGap }: StopDetector, step: Step): Step | null {
  if (!exceedsDrift(anchorFix, step.fix)) return null;
  return step.isGap && step.distanceM > MAX_DRIFT_M ? step : pendingGap;
}

function awaitDeparture(detector: StopDetector, steps: Step[], step: Step): StopResult {
  const [firstMovingStep] = getStepsAfterLast(steps, (pending) => !isDeparting(detector, pending));
  const movingTimeS = firstMovingStep ? getIntervalS(firstMovingStep.fix, step.fix) : 0;
  const maxAgeS = Math.max(movingTimeS, getDriftWindowS(step.fix));
  const pendingSteps = getStepsAfterLast(
    steps,
    ({ motion, fix }) => motion === 'stationary' || getIntervalS(fix, step.fix) > maxAgeS,
  );
  if (movingTimeS >= DEPARTURE_DELAY_S) {
    return countDeparture(detector.anchorFix, pendingSteps, step.speedMps);
  }
  const pendingGap = getPendingGap(detector, step);
  return { detector: { ...detector, isStopped: true, pendingSteps, pendingGap }, countedSteps: [] };
}

/** Holds slow steps back: they count if the speed recovers, and are discarded by a stop. */
export function detectStops(detector: StopDetector, step: Step): StopResult {
  const steps = [...detector.pendingSteps, step];
  if (detector.isStopped) return awaitDeparture(detector, steps, step);
  const isHalted = detector.pendingSteps.length > 0;
  const isMoving = isDeparting(detector, step) || (!isHalted && step.motion === 'displaced');
  if (isMoving) return countSteps(steps);
  if (getIntervalS(detector.anchorFix, step.fix) >= STOP_DELAY_S) {
    return awaitDeparture(detector, steps, step);
  }
  return { detector: { ...detector, pendingSteps: steps }, countedSteps: [] };
}

/** Returns what still counts when no step will follow. */
export function flushStopDetector(detector: StopDetector): StopResult {
  const { anchorFix, pendingGap } = detector;
  if (pendingGap === null) return { detector, countedSteps: [] };
  const speedMps = pendingGap.distanceM / pendingGap.durationS;
  return countDeparture(anchorFix, [pendingGap], speedMps);
}
