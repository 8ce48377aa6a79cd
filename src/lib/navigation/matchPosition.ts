import { getBearingDeg, getDistanceM, wrapDegrees } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';
import { getPositionAt, type MeasuredLine } from './measuredLine';
import type { PreparedRoute } from './preparedRoute';
import type { Rider } from './rider';
import { findNearestSegment, findSegmentsWithin, type SegmentProjection } from './segmentIndex';

const OFF_ROUTE_DISTANCE_M = 50;

/** A candidate's cost is its distance in metres, plus these terms. */
const COST_PER_PROGRESS_ERROR_M = 0.1;
const OPPOSING_HEADING_COST = 100;
/** Outweighs any progress error, so a rider who turned back early moves to the return leg. */
const DECISIVE_OPPOSING_HEADING_COST = 1e9;

/** Riding this far against the line is a decision rather than a manoeuvre or GPS noise. */
const WRONG_WAY_DISTANCE_M = 40;
/** Off route, parts of the line this much further than the nearest count as the same road. */
const SAME_ROAD_TOLERANCE_M = 20;
/** Speed says nothing about the distance covered in a longer gap between fixes. */
const MAX_DEAD_RECKONING_S = 300;
/** A rider who has followed less of a loop than this is approaching its start, not finishing. */
const MAX_APPROACH_DISTANCE_M = 300;

export interface RouteMatch {
  rider: Rider;
  isOnRoute: boolean;
  /** The rider has turned back, and no pass over this road runs in that direction. */
  isWrongWay: boolean;
  /** Distance along the line. Off route, it is that of the nearest point. */
  progressM: number;
  /** The point of the line at `progressM`, its distance from the rider, and its direction. */
  linePosition: LatLon;
  lineDistanceM: number;
  lineBearingDeg: number;
  /** The last match that was on route; null until the rider has joined. */
  anchor: { position: LatLon; progressM: number } | null;
  /** The distance ridden on the route in total, and against it without interruption. */
  followedM: number;
  opposedM: number;
}

function getProgressM(line: MeasuredLine, { startIndex, fraction }: SegmentProjection): number {
  const startM = line.distancesM[startIndex];
  return startM + fraction * (line.distancesM[startIndex + 1] - startM);
}

function getSegmentBearingDeg(line: MeasuredLine, { startIndex }: SegmentProjection): number {
  return getBearingDeg(line.points[startIndex], line.points[startIndex + 1]);
}

function opposesHeading(line: MeasuredLine, segment: SegmentProjection, rider: Rider): boolean {
  if (rider.headingDeg === null) return false;
  return Math.abs(wrapDegrees(getSegmentBearingDeg(line, segment) - rider.headingDeg)) > 90;
}

function getExpectedProgressM(
  line: MeasuredLine,
  previous: RouteMatch | null,
  rider: Rider,
): number {
  if (!previous?.anchor) return 0;
  const isApproachingStart =
    previous.followedM < Math.min(MAX_APPROACH_DISTANCE_M, line.lengthM / 2) &&
    getDistanceM(rider.position, line.points[0]) <= OFF_ROUTE_DISTANCE_M;
  if (isApproachingStart) return 0;

  const intervalS = (rider.timestampMs - previous.rider.timestampMs) / MS_PER_SECOND;
  const canDeadReckon = previous.isOnRoute && intervalS <= MAX_DEAD_RECKONING_S;
  const meanSpeedMps = (previous.rider.speedMps + rider.speedMps) / 2;
  const displacementM = getDistanceM(previous.anchor.position, rider.position);
  const advanceM = Math.max(displacementM, canDeadReckon ? meanSpeedMps * intervalS : 0);
  return previous.anchor.progressM + advanceM;
}

function hasTurnedBack(previous: RouteMatch | null): boolean {
  return previous !== null && previous.opposedM >= WRONG_WAY_DISTANCE_M;
}

/** At the first fix, the expected progress is a guess, and the heading is the better evidence. */
function getOpposingHeadingCost(previous: RouteMatch | null): number {
  return previous === null || hasTurnedBack(previous)
    ? DECISIVE_OPPOSING_HEADING_COST
    : OPPOSING_HEADING_COST;
}

/** Returns the distance ridden since `previous`, if that was on route; drift does not count. */
function getStepM(previous: RouteMatch | null, rider: Rider): number {
  if (!previous?.isOnRoute || previous.rider.speedMps + rider.speedMps === 0) return 0;
  return getDistanceM(previous.rider.position, rider.position);
}

function selectSegment(
  line: MeasuredLine,
  candidates: SegmentProjection[],
  rider: Rider,
  expectedProgressM: number,
  opposingHeadingCost: number,
): SegmentProjection {
  let best = { segment: candidates[0], cost: Infinity };
  for (const segment of candidates) {
    const progressErrorM = Math.abs(getProgressM(line, segment) - expectedProgressM);
    let cost = segment.distanceM + COST_PER_PROGRESS_ERROR_M * progressErrorM;
    if (cost >= best.cost) continue;
    if (opposesHeading(line, segment, rider)) cost += opposingHeadingCost;
    if (cost < best.cost) best = { segment, cost };
  }
  return best.segment;
}

/**
 * Locates the rider on the route. Where the line passes a position more than once, the pass that
 * continues the progress of `previous` in the rider's direction wins.
 */
export function matchPosition(
  { line, segmentIndex }: PreparedRoute,
  previous: RouteMatch | null,
  rider: Rider,
): RouteMatch {
  const { position } = rider;
  const nearestDistanceM = findNearestSegment(segmentIndex, position).distanceM;
  const isOnRoute = nearestDistanceM <= OFF_ROUTE_DISTANCE_M;
  const radiusM = isOnRoute ? OFF_ROUTE_DISTANCE_M : nearestDistanceM + SAME_ROAD_TOLERANCE_M;
  const segment = selectSegment(
    line,
    findSegmentsWithin(segmentIndex, position, radiusM),
    rider,
    getExpectedProgressM(line, previous, rider),
    isOnRoute ? getOpposingHeadingCost(previous) : 0,
  );

  const progressM = getProgressM(line, segment);
  const linePosition = getPositionAt(line, progressM);
  const stepM = isOnRoute ? getStepM(previous, rider) : 0;
  const isOpposing = isOnRoute && opposesHeading(line, segment, rider);
  return {
    rider,
    isOnRoute,
    isWrongWay: isOpposing && hasTurnedBack(previous),
    progressM,
    linePosition,
    lineDistanceM: getDistanceM(position, linePosition),
    lineBearingDeg: getSegmentBearingDeg(line, segment),
    anchor: isOnRoute ? { position, progressM } : (previous?.anchor ?? null),
    followedM: (previous?.followedM ?? 0) + stepM,
    opposedM: isOpposing ? (previous?.opposedM ?? 0) + stepM : 0,
  };
}
