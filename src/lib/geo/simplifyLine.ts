import simplify from 'simplify-js';
import type { LatLon } from '@/lib/models';
import { getBounds, type Point, projectPosition } from './projection';

/** On a zigzag, simplify-js recurses once a point and takes quadratic time, so it gets slices. */
const SLICE_LENGTH = 1000;

/** Returns those of `points` that keep the line within `tolerance` of the original. */
export function simplifyPoints<LinePoint extends Point>(
  points: readonly LinePoint[],
  tolerance: number,
): LinePoint[] {
  const keptPoints = points.slice(0, 1);
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += SLICE_LENGTH) {
    const slice = points.slice(startIndex, startIndex + SLICE_LENGTH + 1);
    // simplify-js returns the objects that it was given, which its types do not express.
    keptPoints.push(...(simplify(slice, tolerance).slice(1) as LinePoint[]));
  }
  return keptPoints;
}

/**
 * Returns the positions needed to draw a line `resolution` points across with an error of at most
 * about one point.
 */
export function simplifyLine(positions: readonly LatLon[], resolution: number): LatLon[] {
  const points = positions.map((position) => {
    const { x, y } = projectPosition(position, positions[0].lon);
    return { x, y, position };
  });
  const { minX, minY, maxX, maxY } = getBounds(points);
  const tolerance = Math.max(maxX - minX, maxY - minY) / resolution;
  return simplifyPoints(points, tolerance).map((point) => point.position);
}
