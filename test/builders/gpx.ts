import { movePosition } from '@/lib/geo/distance';
import type { LatLon, TrackPoint } from '@/lib/models';

export const ORIGIN = { lat: 46.5, lon: 7.5 };

export type Leg = [bearingDeg: number, lengthM: number];

/** Builds a line of straight legs, with points at most `spacingM` apart. */
export function buildLine(legs: Leg[], { spacingM = 50, origin = ORIGIN } = {}): LatLon[] {
  const points = [origin];
  for (const [bearingDeg, lengthM] of legs) {
    const start = points[points.length - 1];
    const stepCount = Math.ceil(lengthM / spacingM);
    for (let step = 1; step <= stepCount; step++) {
      points.push(movePosition(start, bearingDeg, (lengthM * step) / stepCount));
    }
  }
  return points;
}

interface SegmentTimes {
  startedAt: string;
  intervalS: number;
}

export function buildTrackPoints(positions: LatLon[], times: SegmentTimes): TrackPoint[] {
  return positions.map((position, seq) => ({
    ...position,
    seq,
    segment: 0,
    timestampMs: Date.parse(times.startedAt) + seq * times.intervalS * 1000,
    accuracyM: 5,
    speedMps: null,
    altitudeM: null,
  }));
}

export function buildSegmentXml(points: LatLon[], times?: SegmentTimes): string {
  const elements = points.map(({ lat, lon }, index) => {
    const time = times && new Date(Date.parse(times.startedAt) + index * times.intervalS * 1000);
    const timeXml = time ? `<time>${time.toISOString()}</time>` : '';
    return `<trkpt lat="${lat}" lon="${lon}">${timeXml}</trkpt>`;
  });
  return `<trkseg>\n${elements.join('\n')}\n</trkseg>`;
}

export function buildTrackXml(name: string, points: LatLon[], times?: SegmentTimes): string {
  return `<trk><name>${name}</name>${buildSegmentXml(points, times)}</trk>`;
}

export function buildGpx(...elements: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${elements.join('\n')}
</gpx>`;
}

/** A 2 km route with one right turn. */
export function buildRouteGpx(name: string): string {
  const points = buildLine([
    [0, 1000],
    [90, 1000],
  ]);
  return buildGpx(buildTrackXml(name, points));
}

/** A straight 5 km at 10 m/s, logged every 5 s. */
export function buildRideGpx(name: string, startedAt: string): string {
  return buildGpx(buildTrackXml(name, buildLine([[0, 5000]]), { startedAt, intervalS: 5 }));
}
