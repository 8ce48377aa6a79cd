import { matchPosition, type RouteMatch } from './matchPosition';
import type { PreparedRoute } from './preparedRoute';
import type { Rider } from './rider';
import type { TurnDirection } from './turns';

/** The last metres of a route are often a driveway or a car park that the rider never enters. */
const ARRIVAL_DISTANCE_M = 25;
/** Arrival holds until the rider is on the route again with more than this left. */
const DEPARTURE_DISTANCE_M = 100;
/** The manoeuvre after next is close when it follows within this distance or this time. */
const CLOSE_MANEUVER_DISTANCE_M = 200;
const CLOSE_MANEUVER_TIME_S = 10;

export type ManeuverKind = TurnDirection | 'finish';

/** A turn, or the end of the route. */
export interface Maneuver {
  /** The index of the turn; the finish has the index after the last turn. */
  index: number;
  kind: ManeuverKind;
  /** Along the route: from the rider for the next manoeuvre, from that one for the one after. */
  distanceM: number;
}

export interface Guidance {
  status: 'onRoute' | 'offRoute' | 'wrongWay' | 'arrived';
  match: RouteMatch;
  /** Off route, includes the straight distance to the line. */
  remainingM: number;
  nextManeuver: Maneuver;
  /** The manoeuvre after next, if it is close. */
  followingManeuver: Maneuver | null;
  /** Infinity before the first turn. */
  distanceSinceTurnM: number;
}

function getManeuver({ line, turns }: PreparedRoute, index: number, fromM: number): Maneuver {
  const turn = turns.at(index);
  return turn
    ? { index, kind: turn.direction, distanceM: turn.distanceFromStartM - fromM }
    : { index, kind: 'finish', distanceM: line.lengthM - fromM };
}

function getStatus(
  previous: Guidance | null,
  match: RouteMatch,
  remainingM: number,
): Guidance['status'] {
  if (previous?.status === 'arrived' && (!match.isOnRoute || remainingM <= DEPARTURE_DISTANCE_M)) {
    return 'arrived';
  }
  if (!match.isOnRoute) return 'offRoute';
  if (match.isWrongWay) return 'wrongWay';
  // A ride that starts at the finish has not arrived there.
  const hasApproached = match.followedM > 0;
  return hasApproached && remainingM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'onRoute';
}

export function updateGuidance(
  route: PreparedRoute,
  previous: Guidance | null,
  rider: Rider,
): Guidance {
  const { line, turns } = route;
  const match = matchPosition(route, previous?.match ?? null, rider);
  const { progressM } = match;
  const status = getStatus(previous, match, line.lengthM - progressM);
  const nextIndex = turns.findLastIndex((turn) => turn.distanceFromStartM <= progressM) + 1;
  const nextManeuver = getManeuver(route, nextIndex, progressM);
  const maneuverAfterNext = getManeuver(route, nextIndex + 1, progressM + nextManeuver.distanceM);
  const closeDistanceM = Math.max(
    CLOSE_MANEUVER_DISTANCE_M,
    CLOSE_MANEUVER_TIME_S * rider.speedMps,
  );
  const isClose = nextManeuver.kind !== 'finish' && maneuverAfterNext.distanceM <= closeDistanceM;
  const rejoinDistanceM = match.isOnRoute ? 0 : match.lineDistanceM;

  return {
    status,
    match,
    remainingM: status === 'arrived' ? 0 : rejoinDistanceM + line.lengthM - progressM,
    nextManeuver,
    followingManeuver: isClose ? maneuverAfterNext : null,
    distanceSinceTurnM:
      nextIndex === 0 ? Infinity : progressM - turns[nextIndex - 1].distanceFromStartM,
  };
}
