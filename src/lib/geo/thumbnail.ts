import polyline from '@mapbox/polyline';
import type { LatLon } from '@/lib/models';
import { simplifyLine } from './simplifyLine';

/** Thumbnails are drawn about this many points across. */
const THUMBNAIL_RESOLUTION = 64;

/** Encodes the outline of a track or route, so that lists draw it without reading its points. */
export function encodeThumbnail(positions: readonly LatLon[]): string {
  const outline = simplifyLine(positions, THUMBNAIL_RESOLUTION);
  return polyline.encode(outline.map(({ lat, lon }) => [lat, lon]));
}

export function decodeThumbnail(thumbnail: string): LatLon[] {
  return polyline.decode(thumbnail).map(([lat, lon]) => ({ lat, lon }));
}
