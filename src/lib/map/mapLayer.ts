import { wrapDegrees } from '@/lib/geo/distance';
import {
  type Camera,
  getOffsetFromCenter,
  type Point,
  projectPosition,
  rotatePoint,
  type Size,
} from '@/lib/geo/projection';
import { simplifyPoints } from '@/lib/geo/simplifyLine';
import type { LatLon } from '@/lib/models';

/**
 * A layer is a static drawing made for one camera, its anchor. Nearby cameras are shown by
 * transforming the drawing. All coordinates are screen points from the centre of the view.
 */

/** How far a layer extends beyond each edge of the view, in points. */
export const LAYER_MARGIN = 96;
/** Beyond this change of zoom, scaled lines look too thick or too thin. */
const MAX_ZOOM_CHANGE = 0.3;
/** Largest deviation of a drawn line from the real one, in points. */
const LINE_TOLERANCE = 0.5;

export interface LayerTransform extends Point {
  rotationDeg: number;
  scale: number;
}

export function getScreenPoint(position: LatLon, camera: Camera): Point {
  return rotatePoint(getOffsetFromCenter(position, camera), -camera.headingDeg);
}

/** Returns the transform that shows the layer of `anchor` as `camera` sees it. */
export function getLayerTransform(anchor: Camera, camera: Camera): LayerTransform {
  return {
    ...getScreenPoint(anchor.center, camera),
    rotationDeg: wrapDegrees(anchor.headingDeg - camera.headingDeg),
    scale: 2 ** (camera.zoom - anchor.zoom),
  };
}

/** Returns whether the layer of `anchor` covers a view of `size` through `camera`. */
export function canReuseLayer(anchor: Camera, camera: Camera, size: Size): boolean {
  if (Math.abs(camera.zoom - anchor.zoom) > MAX_ZOOM_CHANGE) return false;
  const { x, y, rotationDeg, scale } = getLayerTransform(camera, anchor);
  // The view's corners are two pairs of opposite points, so two of them give its extent.
  return [size.height / 2, -size.height / 2].every((cornerY) => {
    const corner = rotatePoint({ x: (size.width / 2) * scale, y: cornerY * scale }, rotationDeg);
    return (
      Math.abs(x) + Math.abs(corner.x) <= size.width / 2 + LAYER_MARGIN &&
      Math.abs(y) + Math.abs(corner.y) <= size.height / 2 + LAYER_MARGIN
    );
  });
}

const projectedLines = new WeakMap<readonly LatLon[], Point[]>();

function projectLine(positions: readonly LatLon[]): Point[] {
  const points =
    projectedLines.get(positions) ??
    positions.map((position) => projectPosition(position, positions[0].lon));
  projectedLines.set(positions, points);
  return points;
}

/** Returns the simplified parts of a line that can cross the layer of `anchor`. */
export function getLayerRuns(positions: readonly LatLon[], anchor: Camera, size: Size): Point[][] {
  if (positions.length < 2) return [];
  const points = projectLine(positions);
  const center = projectPosition(anchor.center, positions[0].lon);
  const scale = 2 ** anchor.zoom;
  const radius = Math.hypot(size.width / 2 + LAYER_MARGIN, size.height / 2 + LAYER_MARGIN) / scale;
  const [minX, maxX] = [center.x - radius, center.x + radius];
  const [minY, maxY] = [center.y - radius, center.y + radius];

  const runs: Point[][] = [];
  let lastVisibleIndex = -1;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const isOutside =
      (from.x < minX && to.x < minX) ||
      (from.x > maxX && to.x > maxX) ||
      (from.y < minY && to.y < minY) ||
      (from.y > maxY && to.y > maxY);
    if (isOutside) continue;
    if (lastVisibleIndex !== index - 1) runs.push([from]);
    runs[runs.length - 1].push(to);
    lastVisibleIndex = index;
  }

  return runs.map((run) =>
    simplifyPoints(run, LINE_TOLERANCE / scale).map(({ x, y }) =>
      rotatePoint({ x: (x - center.x) * scale, y: (y - center.y) * scale }, -anchor.headingDeg),
    ),
  );
}
