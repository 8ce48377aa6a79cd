import { wrapDegrees } from '@/lib/geo/distance';
import type { Ride, TrackPoint } from '@/lib/models';
import { getRideTitle } from '@/lib/rides/rideTitle';
import { splitSegments } from '@/lib/rides/splitSegments';
import { COORDINATE_FRACTION_DIGITS, GPX_CREATOR } from './gpxTrack';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';

/** GPX 1.1 has no speed element; Garmin's extension is the one that other apps read. */
const SPEED_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';

/** XML 1.0 has no way to write these characters, not even as references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

function writeSpeed(speedMps: number): string {
  const speed = `<gpxtpx:speed>${speedMps.toFixed(2)}</gpxtpx:speed>`;
  return `<extensions><gpxtpx:TrackPointExtension>${speed}</gpxtpx:TrackPointExtension></extensions>`;
}

/** The schema fixes the order of the children, and excludes the longitude +180. */
function writePoint(point: TrackPoint): string {
  const lat = point.lat.toFixed(COORDINATE_FRACTION_DIGITS);
  const lon = wrapDegrees(point.lon).toFixed(COORDINATE_FRACTION_DIGITS);
  const elevation = point.altitudeM === null ? '' : `<ele>${point.altitudeM.toFixed(1)}</ele>`;
  const time = `<time>${new Date(point.timestampMs).toISOString()}</time>`;
  const speed = point.speedMps === null ? '' : writeSpeed(point.speedMps);
  return `      <trkpt lat="${lat}" lon="${lon}">${elevation}${time}${speed}</trkpt>\n`;
}

function writeSegment(points: readonly TrackPoint[]): string {
  return `    <trkseg>\n${points.map(writePoint).join('')}    </trkseg>\n`;
}

/** Returns a ride as a GPX 1.1 document. The note is private, so it is left out. */
export function writeGpx(ride: Ride, points: readonly TrackPoint[]): string {
  const name = `<name>${escapeText(getRideTitle(ride))}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="${GPX_NAMESPACE}" xmlns:gpxtpx="${SPEED_NAMESPACE}">
  <metadata>
    ${name}
    <time>${new Date(ride.startedAt).toISOString()}</time>
  </metadata>
  <trk>
    ${name}
${splitSegments(points).map(writeSegment).join('')}  </trk>
</gpx>
`;
}
