import { getBearingDeg } from '@/lib/geo/distance';
import type { CameraTransition } from './interpolateCamera';
import type { RouteMatch } from './matchPosition';
import { getPositionAt, type MeasuredLine } from './measuredLine';

const FOLLOW_DURATION_MS = 900;

/** The zoom falls with speed, which keeps about 20 s of road in view. */
const STANDSTILL_ZOOM = 17.4;
const MIN_FOLLOW_ZOOM = 15;
const SPEED_PER_ZOOM_LEVEL_MPS = 16;

/** Within GPS error of the line, the rider is drawn on it. */
const SNAP_DISTANCE_M = 15;
/** The direction of a route's start is measured over this distance. */
const START_BASELINE_M = 20;

/** Until the first fix, the camera shows the route's start, facing along it. */
export function getStartTransition(line: MeasuredLine): CameraTransition {
  const center = line.points[0];
  const headingDeg = getBearingDeg(center, getPositionAt(line, START_BASELINE_M));
  const camera = { center, zoom: STANDSTILL_ZOOM, headingDeg };
  return { camera, durationMs: FOLLOW_DURATION_MS, speedMps: 0 };
}

/** Until the rider has a heading, the map faces along the route. */
export function getFollowHeadingDeg(match: RouteMatch): number {
  return match.rider.headingDeg ?? match.lineBearingDeg;
}

/** Returns the transition that centres the camera on the rider, heading up. */
export function getFollowTransition(match: RouteMatch): CameraTransition {
  const { position, speedMps } = match.rider;
  return {
    camera: {
      center: match.lineDistanceM <= SNAP_DISTANCE_M ? match.linePosition : position,
      zoom: Math.max(MIN_FOLLOW_ZOOM, STANDSTILL_ZOOM - speedMps / SPEED_PER_ZOOM_LEVEL_MPS),
      headingDeg: getFollowHeadingDeg(match),
    },
    durationMs: FOLLOW_DURATION_MS,
    speedMps,
  };
}
