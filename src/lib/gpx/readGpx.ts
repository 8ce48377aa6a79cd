import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { GPX_CREATOR, type GpxPoint, type GpxTrack } from './gpxTrack';
import { parseGpxTime } from './parseGpxTime';
import { getChild, getChildren, getText, parseGpxXml, type XmlElement } from './parseGpxXml';
import { normalizeRouteName } from './routeName';

type Line = Pick<GpxTrack, 'name' | 'segments'>;

const COORDINATES = {
  lat: { label: 'latitude', limitDeg: 90 },
  lon: { label: 'longitude', limitDeg: 180 },
};

/** An error message quotes at most this many characters of a bad value. */
const MAX_QUOTE_LENGTH = 20;

/** Accepts the decimal comma that some exporters take from the phone's locale. */
function parseNumber(text: string): number | null {
  const value = Number(text.replace(',', '.'));
  return text !== '' && Number.isFinite(value) ? value : null;
}

function readCoordinate(point: XmlElement, name: keyof typeof COORDINATES): number {
  const text = getText(point, name);
  const value = parseNumber(text);
  const { label, limitDeg } = COORDINATES[name];
  if (value !== null && Math.abs(value) <= limitDeg) return value;
  throw new UnsupportedFileError(
    text === ''
      ? `A point in this file has no ${label}.`
      : `A point in this file has the ${label} “${text.slice(0, MAX_QUOTE_LENGTH)}”, which is not a number from −${limitDeg} to ${limitDeg}.`,
  );
}

/** Reads the two speed elements that are defined as m/s: GPX 1.0's and Garmin's. */
function readSpeedMps(point: XmlElement): number | null {
  const extension = getChild(getChild(point, 'extensions'), 'TrackPointExtension');
  return parseNumber(getText(extension ?? point, 'speed'));
}

function readPoint(point: XmlElement): GpxPoint {
  return {
    lat: readCoordinate(point, 'lat'),
    lon: readCoordinate(point, 'lon'),
    timestampMs: parseGpxTime(getText(point, 'time')),
    altitudeM: parseNumber(getText(point, 'ele')),
    speedMps: readSpeedMps(point),
  };
}

function readTrack(track: XmlElement): Line {
  const segments = getChildren(track, 'trkseg')
    .map((segment) => getChildren(segment, 'trkpt').map(readPoint))
    .filter((points) => points.length > 0);
  return { name: getText(track, 'name'), segments };
}

/** Garmin puts the road between two route points into the first one's `gpxx:rpt` elements. */
function getShapingPoints(routePoint: XmlElement): XmlElement[] {
  return getChildren(getChild(getChild(routePoint, 'extensions'), 'RoutePointExtension'), 'rpt');
}

function readRoute(route: XmlElement): Line {
  const points = getChildren(route, 'rtept')
    .flatMap((routePoint) => [routePoint].concat(getShapingPoints(routePoint)))
    // The times of a planned route are estimates, so it never becomes a ride.
    .map((point) => ({ ...readPoint(point), timestampMs: null }));
  return { name: getText(route, 'name'), segments: [points] };
}

function hasLength({ segments }: Line): boolean {
  return segments.some((points) =>
    points.some(({ lat, lon }) => lat !== segments[0][0].lat || lon !== segments[0][0].lon),
  );
}

function readLines(root: XmlElement): Line[] {
  const tracks = getChildren(root, 'trk').map(readTrack).filter(hasLength);
  if (tracks.length > 0) return tracks;
  const routes = getChildren(root, 'rte').map(readRoute).filter(hasLength);
  if (routes.length > 0) return routes;
  throw new UnsupportedFileError(
    root.wpt === undefined
      ? 'This GPX file has no track or route that goes anywhere.'
      : 'This GPX file has only waypoints, with no line to follow. Export it again as a track.',
  );
}

/**
 * Returns the tracks of a GPX 1.0 or 1.1 document, or else its routes: at least one, each named.
 * Throws an `UnsupportedFileError` that names the cause.
 */
export function readGpx(text: string, fileName: string): GpxTrack[] {
  const root = parseGpxXml(text);
  const documentName =
    normalizeRouteName(getText(getChild(root, 'metadata'), 'name') || getText(root, 'name')) ||
    normalizeRouteName(fileName.replace(/\.(gpx|xml)$/i, '')) ||
    'Route';
  return readLines(root).map(({ name, segments }, index, lines) => ({
    name:
      normalizeRouteName(name) ||
      normalizeRouteName(lines.length > 1 ? `${documentName} (${index + 1})` : documentName),
    segments,
    isOwnExport: getText(root, 'creator') === GPX_CREATOR,
  }));
}
