import type { Fix, TrackPoint } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';
import type { Step } from './measureStep';

/** The sums over a ride's points. The points themselves are in the database. */
export interface Track {
  pointCount: number;
  segmentCount: number;
  /** False until the next counted step opens a segment. */
  isSegmentOpen: boolean;
  distanceM: number;
  maxSpeedMps: number;
  movingTimeMs: number;
  /** The time up to this instant is settled, so that no second counts twice. */
  countedUntilMs: number;
}

export function createTrack(startedAtMs: number): Track {
  return {
    pointCount: 0,
    segmentCount: 0,
    isSegmentOpen: false,
    distanceM: 0,
    maxSpeedMps: 0,
    movingTimeMs: 0,
    countedUntilMs: startedAtMs,
  };
}

/** Adds `durationS` of moving time that ended at `untilMs`, less what is settled already. */
export function addMovingTime(track: Track, durationS: number, untilMs: number): Track {
  if (untilMs <= track.countedUntilMs) return track;
  const durationMs = Math.min(
    Math.round(durationS * MS_PER_SECOND),
    untilMs - track.countedUntilMs,
  );
  return { ...track, movingTimeMs: track.movingTimeMs + durationMs, countedUntilMs: untilMs };
}

function toTrackPoint(fix: Fix, seq: number, segment: number): TrackPoint {
  const { lat, lon, timestampMs, speedMps, altitudeM } = fix;
  // SQLite stores a small integral REAL in one byte instead of eight.
  const accuracyM = Math.ceil(fix.accuracyM);
  return { seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM };
}

/** Returns `anchorFix` as of the moment at which `step` left it. */
function getDepartureFix(anchorFix: Fix, step: Step): Fix {
  const durationMs = Math.round(Math.max(1, step.durationS) * MS_PER_SECOND);
  const timestampMs = step.fix.timestampMs - durationMs;
  return timestampMs > anchorFix.timestampMs ? { ...anchorFix, timestampMs } : anchorFix;
}

/** Adds `steps`, which start at `anchorFix`, and returns the points to store for them. */
export function appendSteps(
  track: Track,
  anchorFix: Fix,
  steps: readonly Step[],
): { track: Track; points: TrackPoint[] } {
  if (steps.length === 0) return { track, points: [] };

  const fixes = steps.map((step) => step.fix);
  if (!track.isSegmentOpen) fixes.unshift(getDepartureFix(anchorFix, steps[0]));
  const segmentCount = track.segmentCount + (track.isSegmentOpen ? 0 : 1);
  const pointCount = track.pointCount + fixes.length;

  let nextTrack = { ...track, pointCount, segmentCount, isSegmentOpen: true };
  for (const step of steps) {
    nextTrack = {
      ...addMovingTime(nextTrack, step.durationS, step.fix.timestampMs),
      distanceM: nextTrack.distanceM + step.distanceM,
      maxSpeedMps: Math.max(nextTrack.maxSpeedMps, step.smoothedSpeedMps),
    };
  }
  return {
    track: nextTrack,
    points: fixes.map((fix, index) =>
      toTrackPoint(fix, track.pointCount + index, segmentCount - 1),
    ),
  };
}
