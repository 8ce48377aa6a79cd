import { createContentId } from '@/lib/contentId';
import { getLineLengthM } from '@/lib/geo/distance';
import type { LatLon, Route } from '@/lib/models';
import { COORDINATE_FRACTION_DIGITS } from './gpxTrack';

/** With more than this between points on average, the line cuts across the junctions. */
const MAX_MEAN_SPACING_M = 400;

const COORDINATE_SCALE = 10 ** COORDINATE_FRACTION_DIGITS;

/** Creates a route whose id derives from `positions` alone, so a line is stored only once. */
export function createRoute(name: string, positions: readonly LatLon[], nowMs: number): Route {
  const coordinates = positions.map(
    ({ lat, lon }) => `${Math.round(lat * COORDINATE_SCALE)},${Math.round(lon * COORDINATE_SCALE)}`,
  );
  return {
    id: createContentId(coordinates.join(' ')),
    name,
    points: positions.map(({ lat, lon }) => ({ lat, lon })),
    lengthM: getLineLengthM(positions),
    importedAt: new Date(nowMs).toISOString(),
  };
}

/** Returns whether the points of a route are too far apart for useful turn prompts. */
export function isSparseRoute({ points, lengthM }: Pick<Route, 'points' | 'lengthM'>): boolean {
  return lengthM > MAX_MEAN_SPACING_M * (points.length - 1);
}
