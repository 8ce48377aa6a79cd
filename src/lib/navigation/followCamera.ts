import { getBearingDeg } from '@/lib/geo/distance';
import { getMetresPerPoint } from '@/lib/geo/projection';
import { MS_PER_SECOND } from '@/lib/time';
import type { CameraTransition } from './interpolateCamera';
import type { RouteMatch } from './matchPosition';
import { getPositionAt, type MeasuredLine } from './measuredLine';

const FOLLOW_DURATION_MS = 900;

/** The zoom falls with speed, which keeps about 20 s of road in view. */
const STANDSTILL_ZOOM = 17.4;
const MIN_FOLLOW_ZOOM = 15;
const SPEED_PER_ZOOM_LEVEL_MPS = 16;

/** Off route, the zoom keeps the line within this many points, down to a town's scale. */
const MAX_LINE_OFFSET = 80;
const MIN_OFF_ROUTE_ZOOM = 13;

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

function getSpeedZoom(speedMps: number): number {
  return Math.max(MIN_FOLLOW_ZOOM, STANDSTILL_ZOOM - speedMps / SPEED_PER_ZOOM_LEVEL_MPS);
}

/** Returns the highest zoom that shows an off-route rider the line. */
function getLineZoom({ isOnRoute, rider, lineDistanceM }: RouteMatch): number {
  if (isOnRoute) return Infinity;
  const metresPerPoint = getMetresPerPoint({ center: rider.position, zoom: 0, headingDeg: 0 });
  return Math.max(
    MIN_OFF_ROUTE_ZOOM,
    Math.log2((metresPerPoint * MAX_LINE_OFFSET) / lineDistanceM),
  );
}

/** Returns the progress that the camera shows as a transition starts, which trails the fix. */
export function getShownProgressM({ anchor, isOnRoute, rider }: RouteMatch): number {
  const lagM = isOnRoute ? (rider.speedMps * FOLLOW_DURATION_MS) / MS_PER_SECOND : 0;
  return Math.max(0, (anchor?.progressM ?? 0) - lagM);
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
      zoom: Math.min(getSpeedZoom(speedMps), getLineZoom(match)),
      headingDeg: getFollowHeadingDeg(match),
    },
    durationMs: FOLLOW_DURATION_MS,
    speedMps,
  };
}
