import { getDistanceM } from '@/lib/geo/distance';
import {
  type Bounds,
  getBounds,
  getMetresPerPoint,
  type Point,
  projectPosition,
  unprojectPoint,
} from '@/lib/geo/projection';
import { simplifyPoints } from '@/lib/geo/simplifyLine';
import type { LatLon } from '@/lib/models';

/** The line is simplified in at most this many chunks, each to suit its distance from the rider. */
const MAX_CHUNK_COUNT = 200;
const MIN_CHUNK_SEGMENT_COUNT = 100;
/** Within this radius the error is at most 1 m; each doubling of the distance doubles it. */
const FULL_DETAIL_RADIUS_M = 2000;
/** At this radius every tolerance exceeds 50 km, so halving it again removes nothing. */
const MIN_DETAIL_RADIUS_M = 0.001;
/** Added to each distance, so that a shrinking radius at last coarsens the nearest chunks too. */
const DISTANCE_OFFSET_M = 50;

interface Vertex extends Point {
  index: number;
}

interface Chunk {
  vertices: Vertex[];
  bounds: Bounds;
  /** Element n holds the indices that remain at a tolerance of 2^n m, computed on demand. */
  indicesByLevel: number[][];
}

/** Returns the ascending indices of the points to draw for a rider at `position`. */
export type VertexSelector = (position: LatLon) => number[];

function splitIntoChunks(points: readonly LatLon[]): Chunk[] {
  const vertices = points.map((point, index) => {
    const { x, y } = projectPosition(point, points[0].lon);
    return { x, y, index };
  });
  const segmentCount = Math.max(
    MIN_CHUNK_SEGMENT_COUNT,
    Math.ceil(points.length / MAX_CHUNK_COUNT),
  );
  const chunks: Chunk[] = [];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += segmentCount) {
    const chunkVertices = vertices.slice(startIndex, startIndex + segmentCount + 1);
    chunks.push({ vertices: chunkVertices, bounds: getBounds(chunkVertices), indicesByLevel: [] });
  }
  return chunks;
}

function getNearestPosition(bounds: Bounds, { x, y }: Point): LatLon {
  return unprojectPoint({
    x: Math.min(bounds.maxX, Math.max(bounds.minX, x)),
    y: Math.min(bounds.maxY, Math.max(bounds.minY, y)),
  });
}

/** Omits the chunk's first point, which is the last of the chunk before it. */
function getChunkIndices(chunk: Chunk, level: number): number[] {
  if (!chunk.indicesByLevel[level]) {
    const center = unprojectPoint(chunk.vertices[0]);
    const tolerance = 2 ** level / getMetresPerPoint({ center, zoom: 0, headingDeg: 0 });
    const vertices = simplifyPoints(chunk.vertices, tolerance);
    chunk.indicesByLevel[level] = vertices.slice(1).map((vertex) => vertex.index);
  }
  return chunk.indicesByLevel[level];
}

/**
 * Detail follows the distance in space rather than along the line, so a later pass over the same
 * road is as exact as the current one. `maxVertexCount` must exceed `MAX_CHUNK_COUNT`.
 */
export function createVertexSelector(
  points: readonly LatLon[],
  maxVertexCount: number,
): VertexSelector {
  if (points.length <= maxVertexCount) return () => points.map((_, index) => index);
  const chunks = splitIntoChunks(points);

  return (position) => {
    const point = projectPosition(position, points[0].lon);
    const distancesM = chunks.map(
      ({ bounds }) => getDistanceM(position, getNearestPosition(bounds, point)) + DISTANCE_OFFSET_M,
    );
    for (let radiusM = FULL_DETAIL_RADIUS_M; ; radiusM /= 2) {
      const indices = chunks.flatMap((chunk, chunkIndex) => {
        const level = Math.max(0, Math.ceil(Math.log2(distancesM[chunkIndex] / radiusM)));
        return getChunkIndices(chunk, level);
      });
      if (indices.length < maxVertexCount || radiusM < MIN_DETAIL_RADIUS_M) return [0, ...indices];
    }
  };
}
