import type { LatLon } from '@/lib/models';
import { type MeasuredLine, measureLine } from './measuredLine';
import { buildSegmentIndex, type SegmentIndex } from './segmentIndex';
import { findTurns, type Turn } from './turns';

export type RouteDirection = 'forward' | 'reverse';

/** What guidance derives from a route's points once, when the route is opened. */
export interface PreparedRoute {
  line: MeasuredLine;
  segmentIndex: SegmentIndex;
  turns: Turn[];
}

export function prepareRoute(points: LatLon[]): PreparedRoute {
  const line = measureLine(points);
  return { line, segmentIndex: buildSegmentIndex(line.points), turns: findTurns(line) };
}
