import { getBearingDeg, movePosition } from '@/lib/geo/distance';
import type { Fix, LatLon } from '@/lib/models';
import { type Guidance, updateGuidance } from '@/lib/navigation/guidance';
import { getPositionAt, measureLine } from '@/lib/navigation/measuredLine';
import { prepareRoute } from '@/lib/navigation/preparedRoute';
import { updateRider } from '@/lib/navigation/rider';

const ORIGIN: LatLon = { lat: 48, lon: 11 };

type Offset = [eastM: number, northM: number];

export function toPosition([eastM, northM]: Offset, origin = ORIGIN): LatLon {
  return movePosition(movePosition(origin, 0, northM), 90, eastM);
}

function toPositions(offsets: Offset[], origin = ORIGIN): LatLon[] {
  return offsets.map((offset) => toPosition(offset, origin));
}

/** Builds a line from text such as "0,0 0,1000 500,1000": metres east and north of `origin`. */
export function parsePath(path: string, origin = ORIGIN): LatLon[] {
  const offsets = path.split(' ').map((pair) => pair.split(',').map(Number) as Offset);
  return toPositions(offsets, origin);
}

/** Returns a line that bends both ways, with 10 m between its points. */
export function buildWindingLine(pointCount: number): LatLon[] {
  const points = [ORIGIN];
  for (let index = 1; index < pointCount; index++) {
    const bearingDeg = 60 + 80 * Math.sin(index / 9) + 50 * Math.sin(index / 700);
    points.push(movePosition(points[index - 1], bearingDeg, 10));
  }
  return points;
}

/** Returns one fix a second along `path`, each displaced by `noiseM` in a varying direction. */
export function buildFixesAlong(path: LatLon[], { speedMps = 10, noiseM = 0 } = {}): Fix[] {
  const line = measureLine(path);
  return Array.from({ length: Math.round(line.lengthM / speedMps) + 1 }, (_, index) => {
    const distanceM = index * speedMps;
    const behind = getPositionAt(line, Math.max(0, Math.min(distanceM, line.lengthM) - 2));
    const ahead = getPositionAt(line, Math.max(1, distanceM - 1));
    return {
      ...movePosition(getPositionAt(line, distanceM), index * 137, noiseM),
      timestampMs: index * 1000,
      accuracyM: 5,
      speedMps,
      headingDeg: getBearingDeg(behind, ahead) || 360,
      altitudeM: null,
    };
  });
}

/** Returns the guidance after each of `fixes`. */
export function replayGuidance(routePoints: LatLon[], fixes: Fix[]): Guidance[] {
  const route = prepareRoute(routePoints);
  let guidance: Guidance | null = null;
  return fixes.map((fix) => {
    const rider = updateRider(guidance?.match.rider ?? null, fix, fix.speedMps ?? 0);
    guidance = updateGuidance(route, guidance, rider);
    return guidance;
  });
}

/** Rides `riddenPath` at 10 m/s along `routePath`, so element n is the guidance 10n m in. */
export function replayPath(routePath: string, riddenPath = routePath): Guidance[] {
  return replayGuidance(parsePath(routePath), buildFixesAlong(parsePath(riddenPath)));
}
