import simplify from 'simplify-js';
import type { LatLon } from '@/lib/models';
import { getBounds, projectPosition } from './projection';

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
  // simplify-js returns the objects that it was given, which its types do not express.
  return (simplify(points, tolerance) as typeof points).map((point) => point.position);
}
