import type { LatLon } from '@/lib/models';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from './distance';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Camera {
  center: LatLon;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
  /** The compass direction that points up on the screen. */
  headingDeg: number;
}

/** Width of the world at zoom 0, in points. */
const WORLD_SIZE = 256;
/** Web Mercator is undefined at the poles; this latitude makes the world square. */
const MAX_LATITUDE_DEG = 85.0511;
/** A fitted camera shows at least a few streets, however short the line is. */
const MAX_FIT_ZOOM = 17;

/**
 * Projects a position to Web Mercator points at zoom 0, with y growing southwards. The longitude
 * is unwrapped around `referenceLon`, which keeps a line continuous across the 180° meridian.
 */
export function projectPosition(position: LatLon, referenceLon: number): Point {
  const lon = referenceLon + wrapDegrees(position.lon - referenceLon);
  const lat = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, position.lat));
  return {
    x: (lon / 360) * WORLD_SIZE,
    y: (-Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

export function unprojectPoint(point: Point): LatLon {
  return {
    lat: Math.asin(Math.tanh((-point.y / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees((point.x / WORLD_SIZE) * 360),
  };
}

export function getMetresPerPoint(camera: Camera): number {
  const parallelLengthM =
    360 * METRES_PER_DEGREE * Math.cos(camera.center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE * 2 ** camera.zoom);
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

/** Returns the north-up camera that shows all `positions` (at least one), inset by `padding`. */
export function fitCamera(positions: readonly LatLon[], size: Size, padding: number): Camera {
  const { minX, minY, maxX, maxY } = getBounds(
    positions.map((position) => projectPosition(position, positions[0].lon)),
  );
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / (maxX - minX),
    Math.max(1, size.height - 2 * padding) / (maxY - minY),
  );
  return {
    center: unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale)),
    headingDeg: 0,
  };
}

/** Returns the north-up offset of `position` from the camera's centre, in screen points. */
export function getOffsetFromCenter(position: LatLon, camera: Camera): Point {
  const point = projectPosition(position, camera.center.lon);
  const center = projectPosition(camera.center, camera.center.lon);
  const scale = 2 ** camera.zoom;
  return { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
}

/** Rotates a point clockwise on the screen, around the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the camera after the map has been dragged by `drag` screen points. */
export function panCamera(camera: Camera, drag: Point): Camera {
  const offset = rotatePoint(drag, camera.headingDeg);
  const center = projectPosition(camera.center, camera.center.lon);
  const scale = 2 ** camera.zoom;
  return {
    ...camera,
    center: unprojectPoint({ x: center.x - offset.x / scale, y: center.y - offset.y / scale }),
  };
}
