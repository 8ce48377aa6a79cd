import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { buildGpx } from '@test/builders/gpx';
import { readGpx } from './readGpx';

const SEGMENT = '<trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg>';
const TRACK = `<trk>${SEGMENT}</trk>`;
const ROUTE = '<rte><rtept lat="5" lon="6"/><rtept lat="7" lon="8"/></rte>';

function readLatitudes(text: string) {
  return readGpx(text, 'file.gpx').map(({ segments }) => segments.flat().map(({ lat }) => lat));
}

function readNames(text: string) {
  return readGpx(text, 'From the file.GPX').map(({ name }) => name);
}

/** Builds a document whose first track point is `pointXml`. */
function buildPointGpx(pointXml: string) {
  return buildGpx(`<trk><trkseg>${pointXml}<trkpt lat="3" lon="4"/></trkseg></trk>`);
}

function readFirstPoint(childrenXml: string) {
  const text = buildPointGpx(`<trkpt lat="1" lon="2">${childrenXml}</trkpt>`);
  return readGpx(text, 'file.gpx')[0].segments[0][0];
}

describe('readGpx geometry', () => {
  it('prefers tracks to routes', () => {
    expect(readLatitudes(buildGpx(ROUTE, TRACK))).toEqual([[1, 3]]);
  });

  it('reads routes when no track forms a line', () => {
    expect(readLatitudes(buildGpx(ROUTE, '<trk><trkseg/></trk>'))).toEqual([[5, 7]]);
  });

  it('returns each non-empty track', () => {
    expect(readLatitudes(buildGpx(TRACK, '<trk/>', TRACK))).toHaveLength(2);
  });

  it('keeps the segments of a track in order', () => {
    expect(readLatitudes(buildGpx(`<trk>${SEGMENT}<trkseg/>${SEGMENT}</trk>`))).toEqual([
      [1, 3, 1, 3],
    ]);
  });

  it('follows a route point with its shaping points', () => {
    const text = buildGpx(`<rte>
      <rtept lat="1" lon="0"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="0"/><gpxx:rpt lat="3" lon="0"/>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="0"/>
    </rte>`);
    expect(readLatitudes(text)).toEqual([[1, 2, 3, 4]]);
  });

  it.each([
    ['namespace prefixes', buildGpx(TRACK).replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    ['whitespace before the declaration', `\r\n ${buildGpx(TRACK)}`],
    ['a comment after the root', `${buildGpx(TRACK)}<!-- end -->`],
    ['single quotes', buildGpx(TRACK).replaceAll('"', "'")],
    ['HTML in a description', buildGpx('<desc><![CDATA[<!DOCTYPE html><p>]]></desc>', TRACK)],
  ])('reads a file with %s', (_, text) => {
    expect(readLatitudes(text)).toEqual([[1, 3]]);
  });

  it('reads a decimal comma', () => {
    expect(readLatitudes(buildPointGpx('<trkpt lat="1,5" lon="2,5"/>'))).toEqual([[1.5, 3]]);
  });
});

describe('readGpx point values', () => {
  it.each([
    ['<ele>512.5</ele>', { altitudeM: 512.5 }],
    ['<ele></ele>', { altitudeM: null }],
    ['<time>2024-05-01T10:00:00Z</time>', { timestampMs: Date.UTC(2024, 4, 1, 10) }],
    ['<speed>4.5</speed>', { speedMps: 4.5 }],
    ['<extensions><speed>90</speed></extensions>', { speedMps: null }],
  ])('reads %s as %j', (childrenXml, expected) => {
    expect(readFirstPoint(childrenXml)).toMatchObject(expected);
  });
});

describe('readGpx names', () => {
  const METADATA = '<metadata><name>Document</name></metadata>';

  it.each([
    ['the track', buildGpx(METADATA, `<trk><name>Track</name>${SEGMENT}</trk>`), 'Track'],
    ['the metadata', buildGpx(METADATA, TRACK), 'Document'],
    ['a GPX 1.0 root', buildGpx('<name>Root</name>', TRACK), 'Root'],
    ['the file', buildGpx(TRACK), 'From the file'],
  ])('takes the name from %s', (_, text, expected) => {
    expect(readNames(text)).toEqual([expected]);
  });

  it('numbers several unnamed tracks', () => {
    expect(readNames(buildGpx(METADATA, TRACK, TRACK))).toEqual(['Document (1)', 'Document (2)']);
  });

  it.each([
    ['007', '007'],
    ['Caf&#233; &amp; back', 'Café & back'],
    ['<![CDATA[a <&> b]]>', 'a <&> b'],
    ['Two\n    lines', 'Two lines'],
    [`${'x'.repeat(79)}🏍`, 'x'.repeat(79)],
  ])('reads the name %j as %j', (nameXml, expected) => {
    expect(readNames(buildGpx(`<trk><name>${nameXml}</name>${SEGMENT}</trk>`))).toEqual([expected]);
  });
});

describe('readGpx refusals', () => {
  it.each([
    ['an empty file', '', /empty/],
    ['other text', 'date,litres', /not a GPX file/],
    ['other XML', '<kml><Document/></kml>', /not a GPX file/],
    ['GPX inside other XML', `<html><gpx>${TRACK}</gpx></html>`, /not a GPX file/],
    ['a file cut between tags', buildGpx(TRACK).replace('</gpx>', ''), /incomplete/],
    ['a file cut inside a tag', buildGpx(TRACK).slice(0, -30), /incomplete/],
    ['a file cut after a shaping point', '<gpx><rte><gpxx:rpt lat="1" lon="2"/>', /incomplete/],
    ['an unclosed tag', buildPointGpx('<trkpt lat="1" lon="2"><ele>1</trkpt>'), /damaged/],
    ['a stray closing tag', buildPointGpx('<trkpt lat="1" lon="2"/></trkpt>'), /damaged/],
    ['a DOCTYPE', `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${TRACK}</gpx>`, /DOCTYPE/],
    ['an empty root', '<gpx version="1.1"/>', /no track or route/],
    ['waypoints alone', buildGpx('<wpt lat="1" lon="2"/>'), /only waypoints/],
    ['a track that stays in one place', buildPointGpx('<trkpt lat="3" lon="4"/>'), /no track/],
    ['a latitude over 90', buildPointGpx('<trkpt lat="91" lon="2"/>'), /latitude “91”/],
    ['a longitude under -180', buildPointGpx('<trkpt lat="1" lon="-181"/>'), /longitude “-181”/],
    ['a coordinate that is text', buildPointGpx('<trkpt lat="N46" lon="2"/>'), /latitude “N46”/],
    ['an empty coordinate', buildPointGpx('<trkpt lat="" lon="2"/>'), /no latitude/],
    ['a point without coordinates', buildPointGpx('<trkpt/>'), /no latitude/],
  ])('refuses %s and names the cause', (_, text, expectedMessage) => {
    expect(() => readLatitudes(text)).toThrow(UnsupportedFileError);
    expect(() => readLatitudes(text)).toThrow(expectedMessage);
  });
});
