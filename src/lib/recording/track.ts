import { getDistanceM } from '@/lib/geo/distance';
import type { Fix, TrackPoint } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';
import type { Step } from './measureStep';

/** A fix closer to the last point than this share of its accuracy would add mostly zigzag. */
const MIN_SPACING_PER_ACCURACY = 0.25;

/** The sums over a ride's points. The points themselves are in the database. */
export interface Track {
  pointCount: number;
  /** The segment of the last point; -1 before the first. */
  segment: number;
  /** False until the next counted step opens a segment. */
  isSegmentOpen: boolean;
  /** The last point, if the line continues from it, as it does after an auto-pause. */
  endFix: Fix | null;
  distanceM: number;
  maxSpeedMps: number;
  movingTimeMs: number;
  /** The time up to this instant is settled, so that no second counts twice. */
  countedUntilMs: number;
}

export function createTrack(startedAtMs: number): Track {
  return {
    pointCount: 0,
    segment: -1,
    isSegmentOpen: false,
    endFix: null,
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
  // SQLite can store a small integer in one byte; a fraction takes eight.
  const accuracyM = Math.ceil(fix.accuracyM);
  return { seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM };
}

/** Returns the first fix of a segment: `position` at the moment at which `step` left it. */
function getDepartureFix(position: Fix, step: Step): Fix {
  const durationMs = Math.round(Math.max(1, step.durationS) * MS_PER_SECOND);
  const timestampMs = Math.max(position.timestampMs, step.fix.timestampMs - durationMs);
  return { ...position, timestampMs };
}

/** Adds `steps` and returns the points to store for them. A new line starts at `anchorFix`. */
export function appendSteps(
  track: Track,
  anchorFix: Fix,
  steps: readonly Step[],
): { track: Track; points: TrackPoint[] } {
  if (steps.length === 0) return { track, points: [] };

  let { distanceM, maxSpeedMps } = track;
  let timedTrack = track;
  let endFix = track.endFix ?? anchorFix;
  const fixes = track.isSegmentOpen ? [] : [getDepartureFix(endFix, steps[0])];
  for (const { fix, durationS, smoothedSpeedMps } of steps) {
    timedTrack = addMovingTime(timedTrack, durationS, fix.timestampMs);
    maxSpeedMps = Math.max(maxSpeedMps, smoothedSpeedMps);
    const spacingM = getDistanceM(endFix, fix);
    if (spacingM >= MIN_SPACING_PER_ACCURACY * fix.accuracyM) {
      distanceM += spacingM;
      endFix = fix;
      fixes.push(fix);
    }
  }

  const segment = track.isSegmentOpen ? track.segment : track.segment + 1;
  const pointCount = track.pointCount + fixes.length;
  return {
    track: {
      ...timedTrack,
      distanceM,
      maxSpeedMps,
      endFix,
      segment,
      pointCount,
      isSegmentOpen: true,
    },
    points: fixes.map((fix, index) => toTrackPoint(fix, track.pointCount + index, segment)),
  };
}
