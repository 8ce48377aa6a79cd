import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';

/** Scanning this many segments costs about as much as descending two more levels. */
const LEAF_SEGMENT_COUNT = 16;

/** A bounding box. Its longitudes are continuous along the line, so they may exceed ±180°. */
interface Box {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** Covers the segments from point `startIndex` to point `endIndex`. */
interface IndexNode extends Box {
  startIndex: number;
  endIndex: number;
  children: [IndexNode, IndexNode] | null;
}

/**
 * A binary tree of bounding boxes over a line. Consecutive segments are neighbours in space, so
 * halving the line gives tight boxes without sorting.
 */
export interface SegmentIndex {
  points: readonly LatLon[];
  root: IndexNode;
}

/** The point of one segment that is nearest to a position. */
export interface SegmentProjection {
  /** The index of the segment's first point. */
  startIndex: number;
  /** 0 at the segment's first point, 1 at its second. */
  fraction: number;
  /** Measured on a plane around the position: exact nearby, approximate over long distances. */
  distanceM: number;
}

interface Query extends LatLon {
  metresPerLonDegree: number;
}

/** `points` must hold at least two positions. */
export function buildSegmentIndex(points: readonly LatLon[]): SegmentIndex {
  const lats = points.map((point) => point.lat);
  const lons = [points[0].lon];
  for (let index = 1; index < points.length; index++) {
    lons.push(lons[index - 1] + wrapDegrees(points[index].lon - points[index - 1].lon));
  }

  function buildNode(startIndex: number, endIndex: number): IndexNode {
    if (endIndex - startIndex <= LEAF_SEGMENT_COUNT) {
      const box = getBox(
        lats.slice(startIndex, endIndex + 1),
        lons.slice(startIndex, endIndex + 1),
      );
      return { ...box, startIndex, endIndex, children: null };
    }
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const first = buildNode(startIndex, middleIndex);
    const second = buildNode(middleIndex, endIndex);
    const box = getBox(
      [first.minLat, first.maxLat, second.minLat, second.maxLat],
      [first.minLon, first.maxLon, second.minLon, second.maxLon],
    );
    return { ...box, startIndex, endIndex, children: [first, second] };
  }

  return { points, root: buildNode(0, points.length - 1) };
}

function getBox(lats: number[], lons: number[]): Box {
  return {
    minLat: Math.min(...lats),
    maxLat: Math.max(...lats),
    minLon: Math.min(...lons),
    maxLon: Math.max(...lons),
  };
}

function createQuery({ lat, lon }: LatLon): Query {
  return { lat, lon, metresPerLonDegree: METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE) };
}

function getBoxDistanceM(box: Box, query: Query): number {
  const halfWidthDeg = (box.maxLon - box.minLon) / 2;
  const lonGapDeg = Math.abs(wrapDegrees(query.lon - box.minLon - halfWidthDeg)) - halfWidthDeg;
  const eastM = Math.max(0, lonGapDeg) * query.metresPerLonDegree;
  const northM = Math.max(0, box.minLat - query.lat, query.lat - box.maxLat) * METRES_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

function projectOntoSegment(
  points: readonly LatLon[],
  startIndex: number,
  query: Query,
): SegmentProjection {
  const start = points[startIndex];
  const end = points[startIndex + 1];
  const queryEastM = wrapDegrees(query.lon - start.lon) * query.metresPerLonDegree;
  const queryNorthM = (query.lat - start.lat) * METRES_PER_DEGREE;
  const endEastM = wrapDegrees(end.lon - start.lon) * query.metresPerLonDegree;
  const endNorthM = (end.lat - start.lat) * METRES_PER_DEGREE;
  const squaredLength = endEastM * endEastM + endNorthM * endNorthM;
  const dotProduct = queryEastM * endEastM + queryNorthM * endNorthM;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
  const eastM = queryEastM - fraction * endEastM;
  const northM = queryNorthM - fraction * endNorthM;
  return { startIndex, fraction, distanceM: Math.sqrt(eastM * eastM + northM * northM) };
}

/** Returns the segments within `radiusM` of `position`, in the order of the line. */
export function findSegmentsWithin(
  { points, root }: SegmentIndex,
  position: LatLon,
  radiusM: number,
): SegmentProjection[] {
  const query = createQuery(position);
  const projections: SegmentProjection[] = [];

  function visitNode(node: IndexNode): void {
    if (getBoxDistanceM(node, query) > radiusM) return;
    if (node.children) return node.children.forEach(visitNode);
    for (let index = node.startIndex; index < node.endIndex; index++) {
      const projection = projectOntoSegment(points, index, query);
      if (projection.distanceM <= radiusM) projections.push(projection);
    }
  }

  visitNode(root);
  return projections;
}

export function findNearestSegment(
  { points, root }: SegmentIndex,
  position: LatLon,
): SegmentProjection {
  const query = createQuery(position);
  let nearest = projectOntoSegment(points, 0, query);

  function visitNode(node: IndexNode): void {
    if (getBoxDistanceM(node, query) >= nearest.distanceM) return;
    if (node.children) {
      // The nearer child first: what it finds usually rules out the other.
      const [first, second] = node.children;
      const isFirstNearer = getBoxDistanceM(first, query) <= getBoxDistanceM(second, query);
      return (isFirstNearer ? [first, second] : [second, first]).forEach(visitNode);
    }
    for (let index = node.startIndex; index < node.endIndex; index++) {
      const projection = projectOntoSegment(points, index, query);
      if (projection.distanceM < nearest.distanceM) nearest = projection;
    }
  }

  visitNode(root);
  return nearest;
}
