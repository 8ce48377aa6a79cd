import { movePosition } from '@/lib/geo/distance';
import {
  buildGpx,
  buildLine,
  buildRideGpx,
  buildSegmentXml,
  buildTrackXml,
  ORIGIN,
} from '@test/builders/gpx';
import { readGpx } from './readGpx';
import { replayTrack } from './replayTrack';

const STARTED_AT = '2024-05-01T10:00:00Z';

function replayGpx(text: string) {
  const options = { autoPause: true, autoPauseSpeedMps: 1 };
  return replayTrack(readGpx(text, 'file.gpx')[0], options, Date.UTC(2027, 0));
}

describe('replayTrack', () => {
  it.each([1, 10, 30, 60])('keeps the distance and time of a log every %d s', (intervalS) => {
    const points = buildLine([[0, 6000]], { spacingM: 10 * intervalS });
    const text = buildGpx(buildTrackXml('Log', points, { startedAt: STARTED_AT, intervalS }));
    expect(replayGpx(text)?.ride).toMatchObject({
      distanceM: expect.closeTo(6000, 0),
      movingTimeS: expect.closeTo(600, 0),
      totalTimeS: 600,
      avgSpeedMps: expect.closeTo(10, 1),
    });
  });

  describe('with two segments', () => {
    const first = buildSegmentXml(buildLine([[0, 100]]), { startedAt: STARTED_AT, intervalS: 5 });
    const second = buildSegmentXml(
      buildLine([[0, 100]], { origin: movePosition(ORIGIN, 0, 900) }),
      {
        startedAt: '2024-05-01T10:02:00Z',
        intervalS: 5,
      },
    );

    it.each([
      ['in order', first + second],
      ['out of order', second + first],
    ])('counts neither distance nor moving time between segments %s', (_, segmentsXml) => {
      expect(replayGpx(buildGpx(`<trk>${segmentsXml}</trk>`))?.ride).toMatchObject({
        distanceM: expect.closeTo(200, 0),
        movingTimeS: 20,
        totalTimeS: 130,
      });
    });

    it('numbers points and segments through the whole ride', () => {
      const points = replayGpx(buildGpx(`<trk>${first}${second}</trk>`))?.points;
      expect(points?.map(({ seq, segment }) => `${segment}:${seq}`).join(' ')).toBe(
        '0:0 0:1 0:2 1:3 1:4 1:5',
      );
    });

    it('counts a repeated segment once', () => {
      expect(replayGpx(buildGpx(`<trk>${first}${first}</trk>`))?.ride.distanceM).toBeCloseTo(100);
    });
  });

  it.each([
    ['no times', undefined],
    ['times counted from 1970', { startedAt: '1970-01-01T00:00:00Z', intervalS: 5 }],
    ['times in the future', { startedAt: '2027-06-01T08:00:00Z', intervalS: 5 }],
    ['one time on every point', { startedAt: STARTED_AT, intervalS: 0 }],
    ['times that imply 500 m/s', { startedAt: STARTED_AT, intervalS: 0.1 }],
  ])('returns null for a track with %s', (_, times) => {
    expect(replayGpx(buildGpx(buildTrackXml('Plan', buildLine([[0, 1000]]), times)))).toBeNull();
  });

  it('returns null when most points have no time', () => {
    const timed = buildSegmentXml(buildLine([[0, 100]]), { startedAt: STARTED_AT, intervalS: 5 });
    const untimed = buildSegmentXml(buildLine([[90, 1000]]));
    expect(replayGpx(buildGpx(`<trk>${timed}${untimed}</trk>`))).toBeNull();
  });

  it('derives the id from the track, not from its name', () => {
    const [first, renamed, later] = [
      buildRideGpx('Name', STARTED_AT),
      buildRideGpx('Other name', STARTED_AT),
      buildRideGpx('Name', '2024-05-02T10:00:00Z'),
    ].map((text) => replayGpx(text)?.ride.id);
    expect(renamed).toBe(first);
    expect(later).not.toBe(first);
  });
});
