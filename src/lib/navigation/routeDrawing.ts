import { getDistanceM } from '@/lib/geo/distance';
import type { LatLon } from '@/lib/models';
import { createVertexSelector } from './lineDetail';
import { getPositionAt, type MeasuredLine } from './measuredLine';

const MAX_DRAWN_VERTEX_COUNT = 2000;
/** Each of the four parts adds a vertex at both of its ends. */
const PART_END_VERTEX_COUNT = 8;
/** The far parts are rebuilt when the rider has moved this far, in space or along the line. */
const WINDOW_RADIUS_M = 400;

/** The route in four consecutive parts. Only the two short, near ones change with every fix. */
export interface RouteDrawing {
  farBehind: readonly LatLon[];
  nearBehind: readonly LatLon[];
  nearAhead: readonly LatLon[];
  farAhead: readonly LatLon[];
}

export type RouteDrawer = (position: LatLon, progressM: number) => RouteDrawing;

interface DrawingWindow extends Pick<RouteDrawing, 'farBehind' | 'farAhead'> {
  center: LatLon;
  startM: number;
  endM: number;
  nearIndices: number[];
}

export function createRouteDrawer(line: MeasuredLine): RouteDrawer {
  const { points, distancesM, lengthM } = line;
  const selectVertices = createVertexSelector(
    points,
    MAX_DRAWN_VERTEX_COUNT - PART_END_VERTEX_COUNT,
  );
  let drawingWindow: DrawingWindow | null = null;

  function filterIndices(indices: number[], startM: number, endM: number): number[] {
    return indices.filter((index) => distancesM[index] > startM && distancesM[index] < endM);
  }

  function slicePart(indices: number[], startM: number, endM: number): LatLon[] {
    if (startM >= endM) return [];
    const innerPoints = filterIndices(indices, startM, endM).map((index) => points[index]);
    return [getPositionAt(line, startM), ...innerPoints, getPositionAt(line, endM)];
  }

  function createWindow(center: LatLon, progressM: number): DrawingWindow {
    const indices = selectVertices(center);
    const startM = Math.max(0, progressM - WINDOW_RADIUS_M);
    const endM = Math.min(lengthM, progressM + WINDOW_RADIUS_M);
    return {
      center,
      startM,
      endM,
      nearIndices: filterIndices(indices, startM, endM),
      farBehind: slicePart(indices, 0, startM),
      farAhead: slicePart(indices, endM, lengthM),
    };
  }

  return (position, progressM) => {
    if (
      drawingWindow === null ||
      progressM < drawingWindow.startM ||
      progressM > drawingWindow.endM ||
      getDistanceM(drawingWindow.center, position) > WINDOW_RADIUS_M
    ) {
      drawingWindow = createWindow(position, progressM);
    }
    return {
      farBehind: drawingWindow.farBehind,
      nearBehind: slicePart(drawingWindow.nearIndices, drawingWindow.startM, progressM),
      nearAhead: slicePart(drawingWindow.nearIndices, progressM, drawingWindow.endM),
      farAhead: drawingWindow.farAhead,
    };
  };
}
