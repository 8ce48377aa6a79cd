import type { TrackPoint } from '@/lib/models';

/** Splits a track into its runs of consecutive points that share a segment number. */
export function splitSegments<Point extends Pick<TrackPoint, 'segment'>>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segment !== points[index - 1].segment) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}
