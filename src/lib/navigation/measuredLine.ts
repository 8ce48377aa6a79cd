import { getDistanceM, wrapDegrees } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';

/** A line with the distance along it to each of its points. */
export interface MeasuredLine {
  points: readonly LatLon[];
  /** `distancesM[index]` is the distance from the start to `points[index]`. */
  distancesM: Float64Array;
  lengthM: number;
}

export function measureLine(points: readonly LatLon[]): MeasuredLine {
  const distancesM = new Float64Array(points.length);
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index]);
    distancesM[index] = lengthM;
  }
  return { points, distancesM, lengthM };
}

/** Returns the index of the last point at or before `distanceM`, or 0 if there is none. */
function findPointIndex({ distancesM }: MeasuredLine, distanceM: number): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (distancesM[middleIndex] <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the position `distanceM` along `line` (at least one point), clamped to its ends. */
export function getPositionAt(line: MeasuredLine, distanceM: number): LatLon {
  const { points, distancesM, lengthM } = line;
  if (distanceM <= 0) return points[0];
  if (distanceM >= lengthM) return points[points.length - 1];

  const index = findPointIndex(line, distanceM);
  const from = points[index];
  const to = points[index + 1];
  const fraction = (distanceM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: wrapDegrees(from.lon + fraction * wrapDegrees(to.lon - from.lon)),
  };
}
