import { getDistanceM } from '@/lib/geo/distance';
import { splitSegments } from '@/lib/rides/splitSegments';
import { addDrift, buildTrace, rideFor, standFor, TRACE_START_MS } from '@test/builders/traces';
import { getRideState, getTotals, startRecording } from './recording';
import { reduceRecording } from './reduceRecording';

const DEFAULT_OPTIONS = { autoPause: true, autoPauseSpeedMps: 1 };

function record(fixes, overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const started = startRecording(TRACE_START_MS, options);
  const event = { type: 'fixes', fixes, timestampMs: fixes.at(-1).timestampMs } as const;
  const { recording, points } = reduceRecording(started, event, options);
  return { recording, points, rideState: getRideState(recording), ...getTotals(recording) };
}

describe('auto-pause', () => {
  test.each([
    [4, 'recording'],
    [5, 'autoPaused'],
  ])('after standing for %d s the state is %s', (durationS, rideState) => {
    expect(record(buildTrace([rideFor(10, 10), standFor(durationS)])).rideState).toBe(rideState);
  });

  test.each([
    [2, 'autoPaused'],
    [3, 'recording'],
  ])('after %d moving fixes the state is %s', (fixCount, rideState) => {
    const trace = buildTrace([rideFor(10, 10), standFor(10), rideFor(fixCount, 5)]);

    expect(record(trace).rideState).toBe(rideState);
  });

  test('a halt shorter than 5 s counts as moving time', () => {
    expect(record(buildTrace([rideFor(10, 10), standFor(4), rideFor(10, 10)])).movingTimeS).toBe(
      24,
    );
  });

  test('riding below the threshold counts nothing', () => {
    expect(record(buildTrace([rideFor(60, 2)]), { autoPauseSpeedMps: 3 })).toMatchObject({
      rideState: 'autoPaused',
      distanceM: 0,
      movingTimeS: 0,
    });
  });

  test('the next segment starts at the stop position', () => {
    const { points } = record(buildTrace([rideFor(10, 10), standFor(20), rideFor(10, 10)]));

    const [firstSegment, secondSegment] = splitSegments(points);

    expect(getDistanceM(firstSegment.at(-1), secondSegment[0])).toBe(0);
  });

  test('creeping forward counts at the speed of the departure', () => {
    const ride = record(buildTrace([rideFor(10, 10), rideFor(200, 0.5), rideFor(10, 10)]));

    expect(ride.distanceM).toBeCloseTo(300);
    expect(ride.movingTimeS).toBeCloseTo(30);
  });
});

describe('with auto-pause off', () => {
  test('the clock runs through a stop, in one segment', () => {
    const trace = buildTrace([rideFor(10, 10), standFor(60), rideFor(10, 10)]);

    const ride = record(trace, { autoPause: false });

    expect(ride.movingTimeS).toBe(80);
    expect(splitSegments(ride.points)).toHaveLength(1);
  });

  test('riding below the auto-pause speed counts', () => {
    const ride = record(buildTrace([rideFor(60, 2)]), { autoPause: false, autoPauseSpeedMps: 3 });

    expect(ride.distanceM).toBeCloseTo(120);
  });

  test('drift adds no distance, and the state stays recording', () => {
    const trace = addDrift(buildTrace([standFor(600)]), { driftM: 3, correlation: 0.9, seed: 1 });

    expect(record(trace, { autoPause: false })).toMatchObject({
      rideState: 'recording',
      distanceM: 0,
    });
  });
});

test('points round their accuracy up to whole metres', () => {
  const trace = buildTrace([rideFor(3, 10)]).map((fix) => ({ ...fix, accuracyM: 4.2 }));

  expect(record(trace).points.map((point) => point.accuracyM)).toEqual([5, 5, 5, 5]);
});

test('the size of the recording does not grow with the ride', () => {
  const getSize = (durationS) =>
    JSON.stringify(record(buildTrace([rideFor(durationS, 10)])).recording).length;

  expect(getSize(12 * 3600)).toBeLessThan(1.1 * getSize(60));
});
