import { getBearingDeg, getDistanceM, movePosition } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';
import { createRandom } from './random';

const COURSE_CENTER: LatLon = { lat: 47.85, lon: 11.35 };
const POINT_SPACING_M = 20;
const JUNCTION_COUNT = 14;
/** Junction distances vary around the radius, which makes the loop this much longer than a circle. */
const DETOUR_FACTOR = 1.3;

/** Returns a road between two junctions: a line with a few bends that vanish at both ends. */
function generateRoad(from: LatLon, to: LatLon, random: () => number): LatLon[] {
  const lengthM = getDistanceM(from, to);
  const bearingDeg = getBearingDeg(from, to);
  const bendCount = 1 + Math.floor(random() * 4);
  const amplitudeM = ((random() - 0.5) * lengthM * 0.3) / bendCount;
  const pointCount = Math.ceil(lengthM / POINT_SPACING_M);
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / pointCount;
    const offsetM = amplitudeM * Math.sin(fraction * bendCount * Math.PI);
    return movePosition(
      movePosition(from, bearingDeg, fraction * lengthM),
      bearingDeg + 90,
      offsetM,
    );
  });
}

/** Returns a closed, road-like loop of roughly `lengthM`. The same seed gives the same loop. */
export function generateCourse(seed: number, lengthM: number): LatLon[] {
  const random = createRandom(seed);
  const radiusM = lengthM / (2 * Math.PI * DETOUR_FACTOR);
  const rotationDeg = random() * 360;
  const junctions = Array.from({ length: JUNCTION_COUNT }, (_, index) => {
    const bearingDeg = rotationDeg + (360 * (index + random() * 0.6)) / JUNCTION_COUNT;
    return movePosition(COURSE_CENTER, bearingDeg, radiusM * (0.6 + random() * 0.8));
  });
  const roads = junctions.map((junction, index) =>
    generateRoad(junction, junctions[(index + 1) % JUNCTION_COUNT], random),
  );
  return [...roads.flat(), junctions[0]];
}
