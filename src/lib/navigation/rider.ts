import { getBearingDeg, getDistanceM } from '@/lib/geo/distance';
import type { Fix, LatLon } from '@/lib/models';

/** Below walking pace the receiver's heading is noise. */
const MIN_MOVING_SPEED_MPS = 1;
/** The displacement needed to derive a heading when the receiver reports none. */
const MIN_HEADING_BASELINE_M = 8;

/** The rider's position and motion at one fix. */
export interface Rider {
  position: LatLon;
  timestampMs: number;
  /** 0 at a standstill. */
  speedMps: number;
  /** Held at a standstill; null until the rider has first moved. */
  headingDeg: number | null;
  /** The position at which `headingDeg` was last set. */
  headingOrigin: LatLon;
}

function measureHeadingDeg(fix: Fix, origin: LatLon): number | null {
  // Android reports an unknown heading as exactly 0.
  if (fix.headingDeg !== null && fix.headingDeg !== 0) return fix.headingDeg;
  return getDistanceM(origin, fix) >= MIN_HEADING_BASELINE_M ? getBearingDeg(origin, fix) : null;
}

export function updateRider(previous: Rider | null, fix: Fix, speedMps: number): Rider {
  const position = { lat: fix.lat, lon: fix.lon };
  const origin = previous?.headingOrigin ?? position;
  const isMoving = speedMps >= MIN_MOVING_SPEED_MPS;
  const measuredHeadingDeg = isMoving ? measureHeadingDeg(fix, origin) : null;
  return {
    position,
    timestampMs: fix.timestampMs,
    speedMps: isMoving ? speedMps : 0,
    headingDeg: measuredHeadingDeg ?? previous?.headingDeg ?? null,
    headingOrigin: measuredHeadingDeg === null ? origin : position,
  };
}
