import { getBearingDeg, getDistanceM, RADIANS_PER_DEGREE, wrapDegrees } from '@/lib/geo/distance';
import { getPositionAt, type MeasuredLine } from './measuredLine';

export type TurnDirection = 'left' | 'right' | 'slight-left' | 'slight-right' | 'u-turn';

export interface Turn {
  /** The index of the route point at the apex of the turn. */
  routeIndex: number;
  direction: TurnDirection;
  distanceFromStartM: number;
}

/** Bearings are taken over this distance before and after a point. */
const BEARING_SPAN_M = 20;

/** Maps round their corners, so the bearings leave out this distance next to the point. */
const CORNER_RADIUS_M = 5;

/** Candidates this close along the line belong to one corner. */
const MERGE_DISTANCE_M = 25;

const MIN_TURN_ANGLE_DEG = 30;
const MIN_FULL_TURN_ANGLE_DEG = 60;
const MIN_U_TURN_ANGLE_DEG = 150;

/** Two bearings at `MIN_TURN_ANGLE_DEG` make a line at least this much longer than its chord. */
const MIN_EXCESS_LENGTH_M =
  2 *
  (BEARING_SPAN_M - CORNER_RADIUS_M) *
  (1 - Math.cos((MIN_TURN_ANGLE_DEG / 2) * RADIANS_PER_DEGREE));

/** A point at which the bearing changes by more than `MIN_TURN_ANGLE_DEG`. */
interface Candidate {
  routeIndex: number;
  distanceM: number;
  entryBearingDeg: number;
  exitBearingDeg: number;
  /** Positive to the right. */
  angleDeg: number;
  /** The straight distance across the bearing spans, which is shortest at a corner's apex. */
  chordM: number;
}

/** Consecutive candidates, in route order. Never empty. */
type Group = Candidate[];

/** Excludes the points where the line is too straight for a turn, without taking their bearings. */
function findCurvedIndices({ points, distancesM, lengthM }: MeasuredLine): number[] {
  const curvedIndices: number[] = [];
  // The points that enclose both bearing spans.
  let startIndex = 0;
  let endIndex = 0;
  distancesM.forEach((distanceM, routeIndex) => {
    const startM = distanceM - BEARING_SPAN_M;
    const endM = distanceM + BEARING_SPAN_M;
    if (startM < 0 || endM > lengthM) return;
    while (distancesM[startIndex + 1] <= startM) startIndex++;
    while (distancesM[endIndex] < endM) endIndex++;
    const chordM = getDistanceM(points[startIndex], points[endIndex]);
    const excessLengthM = distancesM[endIndex] - distancesM[startIndex] - chordM;
    if (excessLengthM >= MIN_EXCESS_LENGTH_M) curvedIndices.push(routeIndex);
  });
  return curvedIndices;
}

function findCandidates(line: MeasuredLine): Candidate[] {
  return findCurvedIndices(line).flatMap((routeIndex) => {
    const distanceM = line.distancesM[routeIndex];
    const entry = getPositionAt(line, distanceM - BEARING_SPAN_M);
    const exit = getPositionAt(line, distanceM + BEARING_SPAN_M);
    const entryBearingDeg = getBearingDeg(entry, getPositionAt(line, distanceM - CORNER_RADIUS_M));
    const exitBearingDeg = getBearingDeg(getPositionAt(line, distanceM + CORNER_RADIUS_M), exit);
    const angleDeg = wrapDegrees(exitBearingDeg - entryBearingDeg);
    if (Math.abs(angleDeg) <= MIN_TURN_ANGLE_DEG) return [];

    const chordM = getDistanceM(entry, exit);
    return { routeIndex, distanceM, entryBearingDeg, exitBearingDeg, angleDeg, chordM };
  });
}

/** A reversal has no side: noise decides the sign of its angle. */
function areOpposite(first: Candidate, second: Candidate): boolean {
  const maxAngleDeg = Math.max(Math.abs(first.angleDeg), Math.abs(second.angleDeg));
  return first.angleDeg * second.angleDeg < 0 && maxAngleDeg <= MIN_U_TURN_ANGLE_DEG;
}

function getApex(group: Group): Candidate {
  return group.reduce((apex, candidate) => (candidate.chordM < apex.chordM ? candidate : apex));
}

/** Joins each group to the one before it, if they are close and `canMerge` accepts the two. */
function mergeGroups(groups: Group[], canMerge: (first: Group, second: Group) => boolean): Group[] {
  const mergedGroups: Group[][] = [];
  groups.forEach((group, index) => {
    const previous = groups[index - 1];
    const isClose =
      index > 0 && group[0].distanceM - previous[previous.length - 1].distanceM <= MERGE_DISTANCE_M;
    if (isClose && canMerge(previous, group)) mergedGroups[mergedGroups.length - 1].push(group);
    else mergedGroups.push([group]);
  });
  return mergedGroups.map((members) => members.flat());
}

/** Sums the bearing changes one by one, so that a hairpin of over 180° keeps its side. */
function getNetAngleDeg(group: Group): number {
  let bearingDeg = group[0].entryBearingDeg;
  let netAngleDeg = 0;
  for (const { exitBearingDeg } of group) {
    netAngleDeg += wrapDegrees(exitBearingDeg - bearingDeg);
    bearingDeg = exitBearingDeg;
  }
  return netAngleDeg;
}

/** An opposite turn nearby reduces the net angle of a one-sided corner, but not that at its apex. */
function getCornerAngleDeg(corner: Group, apex: Candidate): number {
  const netAngleDeg = getNetAngleDeg(corner);
  const isOneSided = !corner.some((candidate) => areOpposite(candidate, apex));
  return isOneSided && Math.abs(apex.angleDeg) > Math.abs(netAngleDeg)
    ? apex.angleDeg
    : netAngleDeg;
}

function isFullTurn(bend: Group): boolean {
  return Math.abs(getApex(bend).angleDeg) > MIN_FULL_TURN_ANGLE_DEG;
}

function getDirection(angleDeg: number): TurnDirection {
  if (Math.abs(angleDeg) > MIN_U_TURN_ANGLE_DEG) return 'u-turn';
  const side = angleDeg > 0 ? 'right' : 'left';
  return Math.abs(angleDeg) < MIN_FULL_TURN_ANGLE_DEG ? `slight-${side}` : side;
}

/** Returns one turn per corner of `line`, in route order. */
export function findTurns(line: MeasuredLine): Turn[] {
  const bends = mergeGroups(
    findCandidates(line).map((candidate) => [candidate]),
    ([first], [second]) => !areOpposite(first, second),
  );
  // Close bends are opposite by now. Two full turns are a staggered junction; others are a kink.
  const corners = mergeGroups(bends, (first, second) => !(isFullTurn(first) && isFullTurn(second)));

  return corners.flatMap((corner) => {
    const apex = getApex(corner);
    const angleDeg = getCornerAngleDeg(corner, apex);
    if (Math.abs(angleDeg) <= MIN_TURN_ANGLE_DEG) return [];
    const { routeIndex, distanceM } = apex;
    return { routeIndex, direction: getDirection(angleDeg), distanceFromStartM: distanceM };
  });
}
