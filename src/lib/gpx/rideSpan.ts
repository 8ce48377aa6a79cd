import { getDistanceM } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';
import type { ReplayedTrack } from './replayTrack';

/** Two devices on one ride start recording this close to each other. */
const MAX_START_OFFSET_M = 1000;

/** When a ride took place, and the position at which it started. */
export interface RideSpan extends LatLon {
  startedAtMs: number;
  endedAtMs: number;
}

export function getRideSpan({ ride, points: [{ lat, lon }] }: ReplayedTrack): RideSpan {
  return { lat, lon, startedAtMs: Date.parse(ride.startedAt), endedAtMs: Date.parse(ride.endedAt) };
}

/** Returns whether `knownSpan` starts near the start of `span` and covers most of its time. */
export function isCoveredBy(span: RideSpan, knownSpan: RideSpan): boolean {
  const overlapMs =
    Math.min(span.endedAtMs, knownSpan.endedAtMs) -
    Math.max(span.startedAtMs, knownSpan.startedAtMs);
  return (
    overlapMs > (span.endedAtMs - span.startedAtMs) / 2 &&
    getDistanceM(span, knownSpan) <= MAX_START_OFFSET_M
  );
}
