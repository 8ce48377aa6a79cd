import fc from 'fast-check';
import { movePosition } from '@/lib/geo/distance';
import type { Fix, LatLon, TrackPoint } from '@/lib/models';
import { replayFixes } from '@/lib/recording/replayFixes';
import { buildRide } from '@test/builders/records';
import { readGpx } from './readGpx';
import { replayTrack } from './replayTrack';
import { writeGpx } from './writeGpx';

const OPTIONS = { autoPause: true, autoPauseSpeedMps: 1 };
const STARTED_AT_MS = Date.UTC(2026, 4, 1, 10);

function buildPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  const position = { lat: 46.5, lon: 7.5, accuracyM: 5, speedMps: null, altitudeM: null };
  return { seq: 0, segment: 0, timestampMs: STARTED_AT_MS, ...position, ...overrides };
}

const POINTS = [buildPoint(), buildPoint({ lat: 46.6 })];

interface Phase {
  speedMps: number;
  durationS: number;
  bearingDeg: number;
}

function buildFixes(phases: Phase[], hasGpsSpeed: boolean): Fix[] {
  const fixes: Fix[] = [];
  let position: LatLon = { lat: 46.5, lon: 7.5 };
  for (const { speedMps, durationS, bearingDeg } of phases) {
    for (let second = 0; second < durationS; second++) {
      position = movePosition(position, bearingDeg, speedMps);
      fixes.push({
        ...position,
        timestampMs: STARTED_AT_MS + fixes.length * 1000,
        accuracyM: 5,
        speedMps: hasGpsSpeed ? speedMps : null,
        headingDeg: null,
        altitudeM: null,
      });
    }
  }
  return fixes;
}

describe('writeGpx', () => {
  it('writes the children of a point in the order of the schema', () => {
    expect(writeGpx(buildRide(), [buildPoint({ altitudeM: 512.34, speedMps: 9 })])).toContain(
      '<trkpt lat="46.5000000" lon="7.5000000"><ele>512.3</ele><time>2026-05-01T10:00:00.000Z</time><extensions>',
    );
  });

  it('omits an unknown elevation and speed', () => {
    expect(writeGpx(buildRide(), POINTS)).not.toMatch(/<ele>|<extensions>/);
  });

  it.each([
    [1e-7, '0.0000001'],
    [180, '-180.0000000'],
  ])('writes the longitude %d as %s', (lon, expected) => {
    expect(writeGpx(buildRide(), [buildPoint({ lon })])).toContain(`lon="${expected}"`);
  });

  it('writes one trkseg per segment', () => {
    const text = writeGpx(buildRide(), [...POINTS, buildPoint({ segment: 1 })]);
    expect(readGpx(text, '')[0].segments.map((points) => points.length)).toEqual([2, 1]);
  });

  it.each(['<&" Café 🏍', '</name><trk>]]>', '&amp; &#60;'])(
    'keeps the title %j as text',
    (title) => {
      expect(readGpx(writeGpx(buildRide({ title }), POINTS), '')[0].name).toBe(title);
    },
  );

  it('drops characters that XML cannot hold', () => {
    expect(writeGpx(buildRide({ title: 'a\u0000\u001b\ud83cb' }), POINTS)).toContain('>ab<');
  });

  it('leaves the note out', () => {
    expect(writeGpx(buildRide({ note: 'Gate code' }), POINTS)).not.toContain('Gate code');
  });

  it('imports again with the distance of the recorded ride', () => {
    const phase = fc.record({
      speedMps: fc.constantFrom(0, 0.4, 2, 6, 14),
      durationS: fc.integer({ min: 1, max: 40 }),
      bearingDeg: fc.integer({ min: 0, max: 90 }),
    });
    fc.assert(
      fc.property(fc.array(phase), fc.boolean(), (phases, hasGpsSpeed) => {
        const firstPhase = { speedMps: 10, durationS: 30, bearingDeg: 0 };
        const { points, totals } = replayFixes(
          buildFixes([firstPhase, ...phases], hasGpsSpeed),
          OPTIONS,
        );
        const [track] = readGpx(writeGpx(buildRide(), points), '');
        const ride = replayTrack(track, OPTIONS, STARTED_AT_MS)?.ride;
        expect(ride?.distanceM).toBeCloseTo(totals.distanceM, 0);
      }),
    );
  });
});
