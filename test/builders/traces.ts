import { movePosition } from '@/lib/geo/distance';
import type { Fix, LatLon } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';

export const TRACE_START_MS = Date.parse('2027-01-09T09:00:00.000Z');
const ORIGIN: LatLon = { lat: 53.1, lon: -6.3 };
const NORTH_DEG = 0;
const EAST_DEG = 90;

/** A stretch of a ride due north at one speed. */
export interface Leg {
  durationS: number;
  speedMps: number;
  /** The receiver reports nothing before the last second of the leg. */
  isSilent?: boolean;
}

export interface TraceOptions {
  /** `zero` is how Android reports an unknown speed. */
  speedSource?: 'gps' | 'none' | 'zero';
  startMs?: number;
}

export function rideFor(durationS: number, speedMps: number): Leg {
  return { durationS, speedMps };
}

export function standFor(durationS: number): Leg {
  return rideFor(durationS, 0);
}

export function loseSignalFor(durationS: number, speedMps: number): Leg {
  return { durationS, speedMps, isSilent: true };
}

export function buildFix(overrides: Partial<Fix> = {}): Fix {
  return {
    ...ORIGIN,
    timestampMs: TRACE_START_MS,
    accuracyM: 5,
    speedMps: null,
    headingDeg: null,
    altitudeM: null,
    ...overrides,
  };
}

/** Returns exact fixes, one at the start and one at the end of each second. */
export function buildTrace(legs: readonly Leg[], options: TraceOptions = {}): Fix[] {
  const { speedSource = 'gps', startMs = TRACE_START_MS } = options;
  let elapsedS = 0;
  let distanceM = 0;

  function buildCurrentFix(speedMps: number): Fix {
    return buildFix({
      ...movePosition(ORIGIN, NORTH_DEG, distanceM),
      timestampMs: startMs + elapsedS * MS_PER_SECOND,
      speedMps: { gps: speedMps, none: null, zero: 0 }[speedSource],
    });
  }

  const fixes = [buildCurrentFix(legs[0].speedMps)];
  for (const { durationS, speedMps, isSilent } of legs) {
    for (let second = 1; second <= durationS; second++) {
      elapsedS++;
      distanceM += speedMps;
      if (!isSilent || second === durationS) fixes.push(buildCurrentFix(speedMps));
    }
  }
  return fixes;
}

export function shiftEast(fix: Fix, distanceM: number): Fix {
  return { ...fix, ...movePosition(fix, EAST_DEG, distanceM) };
}

/** Returns a seeded generator of standard normal values (Lehmer generator, Box-Muller). */
function createNormalSampler(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  const getUniform = (): number => (state = (state * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

export interface DriftOptions {
  /** The root mean square of the position error. */
  driftM: number;
  /** How much of one fix's error carries over to the next, from 0 to 1. */
  correlation: number;
  seed: number;
}

/** The standard deviation of a phone's GPS speed. */
const SPEED_NOISE_MPS = 0.25;

/** Adds a wandering position error, and noise to any reported speed. */
export function addDrift(fixes: readonly Fix[], options: DriftOptions): Fix[] {
  const { driftM, correlation, seed } = options;
  const getNormal = createNormalSampler(seed);
  const innovationM = (driftM / Math.SQRT2) * Math.sqrt(1 - correlation ** 2);
  let northM = 0;
  let eastM = 0;
  return fixes.map((fix) => {
    northM = correlation * northM + innovationM * getNormal();
    eastM = correlation * eastM + innovationM * getNormal();
    const speedMps =
      fix.speedMps === null ? null : Math.abs(fix.speedMps + SPEED_NOISE_MPS * getNormal());
    return shiftEast({ ...fix, ...movePosition(fix, NORTH_DEG, northM), speedMps }, eastM);
  });
}
