import { createContentId } from '@/lib/contentId';
import { getLineLengthM } from '@/lib/geo/distance';
import type { Fix, Ride, TrackPoint } from '@/lib/models';
import type { RecordingOptions } from '@/lib/recording/recording';
import { replayFixes } from '@/lib/recording/replayFixes';
import { MS_PER_SECOND, SECONDS_PER_HOUR, toLocalIsoDateTime } from '@/lib/time';
import type { GpxPoint, GpxTrack } from './gpxTrack';

/** Routers count their estimates from 1970. No rider's receiver recorded before 1990. */
const MIN_TIMESTAMP_MS = Date.UTC(1990, 0);

/** Later times are a plan. The margin allows for local times that are written as UTC. */
const MAX_CLOCK_LEAD_MS = 24 * SECONDS_PER_HOUR * MS_PER_SECOND;

/** With fewer usable times than this, the ride would lose a noticeable part of its distance. */
const MIN_TIMED_FRACTION = 0.9;

/** GPX has no accuracy in metres; this is typical of a receiver under open sky. */
const ASSUMED_ACCURACY_M = 5;

/** A ride that is not yet assigned to a vehicle. */
export interface ReplayedTrack {
  ride: Omit<Ride, 'vehicleId'>;
  points: TrackPoint[];
}

function toFixes(points: readonly GpxPoint[], nowMs: number): Fix[] {
  const fixes: Fix[] = [];
  for (const { lat, lon, timestampMs, speedMps, altitudeM } of points) {
    if (timestampMs === null) continue;
    if (timestampMs < MIN_TIMESTAMP_MS || timestampMs > nowMs + MAX_CLOCK_LEAD_MS) continue;
    const accuracyM = ASSUMED_ACCURACY_M;
    fixes.push({ lat, lon, timestampMs, speedMps, altitudeM, accuracyM, headingDeg: null });
  }
  return fixes.sort((first, second) => first.timestampMs - second.timestampMs);
}

type SegmentReplay = ReturnType<typeof replayFixes>;

/** Keeps every point and all of the distance: filtering them a second time would shorten the ride. */
function replayExportedFixes(fixes: readonly Fix[], options: RecordingOptions): SegmentReplay {
  return {
    points: fixes.map((fix, seq) => ({ ...fix, seq, segment: 0 })),
    totals: { ...replayFixes(fixes, options).totals, distanceM: getLineLengthM(fixes) },
  };
}

/** Replays each segment on its own, so that neither distance nor time counts between them. */
function replaySegments(
  segments: readonly Fix[][],
  replaySegment: (fixes: Fix[]) => SegmentReplay,
): SegmentReplay & { endedAtMs: number } {
  const startedAtMs = segments[0][0].timestampMs;
  const points: TrackPoint[] = [];
  let endedAtMs = startedAtMs;
  let distanceM = 0;
  let movingTimeS = 0;
  let maxSpeedMps = 0;

  for (const fixes of segments) {
    const laterFixes = fixes.filter((fix) => fix.timestampMs >= endedAtMs);
    if (laterFixes.length === 0) continue;
    const replay = replaySegment(laterFixes);
    const firstSegment = (points.at(-1)?.segment ?? -1) + 1;
    for (const point of replay.points) {
      points.push({ ...point, seq: points.length, segment: firstSegment + point.segment });
    }
    endedAtMs = laterFixes[laterFixes.length - 1].timestampMs;
    distanceM += replay.totals.distanceM;
    movingTimeS += replay.totals.movingTimeS;
    maxSpeedMps = Math.max(maxSpeedMps, replay.totals.maxSpeedMps);
  }

  const totalTimeS = (endedAtMs - startedAtMs) / MS_PER_SECOND;
  const avgSpeedMps = movingTimeS > 0 ? distanceM / movingTimeS : 0;
  maxSpeedMps = Math.max(maxSpeedMps, avgSpeedMps);
  const totals = { distanceM, movingTimeS, totalTimeS, maxSpeedMps, avgSpeedMps };
  return { points, totals, endedAtMs };
}

/** Returns the ride that the recorder makes of `track`, or null if its times are not usable. */
export function replayTrack(
  track: GpxTrack,
  options: RecordingOptions,
  nowMs: number,
): ReplayedTrack | null {
  const segments = track.segments
    .map((points) => toFixes(points, nowMs))
    .filter((fixes) => fixes.length > 0)
    .sort((first, second) => first[0].timestampMs - second[0].timestampMs);
  const fixCount = segments.flat().length;
  if (fixCount < MIN_TIMED_FRACTION * track.segments.flat().length) return null;

  const replay = track.isOwnExport ? replayExportedFixes : replayFixes;
  const { points, totals, endedAtMs } = replaySegments(segments, (fixes) => replay(fixes, options));
  if (totals.distanceM === 0) return null;

  const { timestampMs: startedAtMs, lat, lon } = segments[0][0];
  const ride = {
    ...totals,
    id: createContentId([startedAtMs, endedAtMs, lat, lon, fixCount].join(' ')),
    title: track.name,
    note: null,
    startedAt: toLocalIsoDateTime(startedAtMs),
    endedAt: toLocalIsoDateTime(endedAtMs),
    routeId: null,
  };
  return { ride, points };
}
