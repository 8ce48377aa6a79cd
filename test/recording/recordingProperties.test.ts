import fc from 'fast-check';
import { movePosition } from '@/lib/geo/distance';
import { getTotals, startRecording } from '@/lib/recording/recording';
import { reduceRecording } from '@/lib/recording/reduceRecording';
import { buildFix, shiftEast, TRACE_START_MS } from '@test/builders/traces';
import { getTrackLengthM } from './recorderHarness';

const PARAMETERS = { seed: 20_270_109, numRuns: 300 };

const mostly = (usual, ...rareValues) =>
  fc.oneof(
    { weight: 8, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );

const fixFaultArbitrary = fc.record({
  intervalMs: mostly(1000, -3000, 0, 200, 997, 6000, 90_000, 28_800_000),
  offsetM: mostly(0, 2, 8, 80, 2000, 500_000),
  overrides: mostly(
    {},
    { accuracyM: 24.5 },
    { accuracyM: 200 },
    { accuracyM: NaN },
    { speedMps: 60 },
    { speedMps: NaN },
    { speedMps: -1 },
    { lat: NaN },
    { timestampMs: NaN },
    { timestampMs: 2 * TRACE_START_MS },
  ),
});

/** A stretch of faulty fixes at one speed, then a command, with its own settings. */
const legArbitrary = fc.record({
  speedMps: fc.constantFrom(0, 0.7, 1.5, 10, 45),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
  speedSource: fc.constantFrom('gps', 'none', 'zero'),
  faults: fc.array(fixFaultArbitrary, { maxLength: 30, size: 'max' }),
  command: mostly('tick', 'pause', 'resume', 'resume', 'restore'),
  commandDelayMs: mostly(0, -2000, 4000, 3_600_000),
  options: fc.record({ autoPause: mostly(true, false), autoPauseSpeedMps: mostly(1, 0.5, 5) }),
});

const rideArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 12, size: 'max' });

function buildEvents(legs) {
  let position = buildFix();
  let timestampMs = TRACE_START_MS;
  const events = legs.flatMap(({ speedMps, bearingDeg, speedSource, options, ...leg }) => {
    const fixEvents = leg.faults.map(({ intervalMs, offsetM, overrides }) => {
      timestampMs += intervalMs;
      position = movePosition(position, bearingDeg, (speedMps * intervalMs) / 1000);
      const reportedSpeedMps = { gps: speedMps, none: null, zero: 0 }[speedSource];
      const fix = buildFix({ ...position, timestampMs, speedMps: reportedSpeedMps });
      const fixes = [{ ...shiftEast(fix, offsetM), ...overrides }];
      return [{ type: 'fixes', fixes, timestampMs }, options];
    });
    timestampMs += leg.commandDelayMs;
    return [...fixEvents, [{ type: leg.command, timestampMs }, options]];
  });
  return [...events, [{ type: 'stop', timestampMs }, legs[0].options]];
}

function runRide(legs, transformRecording = (recording) => recording) {
  let recording = startRecording(TRACE_START_MS, legs[0].options);
  const points = [];
  const totalsHistory = buildEvents(legs).map(([event, options]) => {
    const result = reduceRecording(transformRecording(recording), event, options);
    recording = result.recording;
    points.push(...result.points);
    return getTotals(recording);
  });
  return { points, totalsHistory };
}

function assertForAllRides(assertRide) {
  fc.assert(
    fc.property(rideArbitrary, (legs) => void assertRide(runRide(legs), legs)),
    PARAMETERS,
  );
}

test('the distance equals the haversine sum over the stored segments', () => {
  assertForAllRides(({ points, totalsHistory }) =>
    expect(totalsHistory.at(-1).distanceM).toBeCloseTo(getTrackLengthM(points), 4),
  );
});

test('moving time never exceeds total time', () => {
  assertForAllRides(({ totalsHistory }) =>
    expect(totalsHistory.filter((totals) => totals.movingTimeS > totals.totalTimeS)).toEqual([]),
  );
});

test('the average speed never exceeds the maximum', () => {
  assertForAllRides(({ totalsHistory }) =>
    expect(totalsHistory.filter((totals) => totals.avgSpeedMps > totals.maxSpeedMps)).toEqual([]),
  );
});

test('no ride is faster than 100 m/s', () => {
  assertForAllRides(({ totalsHistory }) =>
    expect(totalsHistory.at(-1).maxSpeedMps).toBeLessThanOrEqual(100),
  );
});

test.each(['distanceM', 'movingTimeS', 'totalTimeS', 'maxSpeedMps'])(
  '%s never decreases',
  (key) => {
    assertForAllRides(({ totalsHistory }) => {
      const values = totalsHistory.map((totals) => totals[key]);
      expect(values).toEqual([...values].sort((first, second) => first - second));
    });
  },
);

test('no figure and no point holds NaN or Infinity', () => {
  assertForAllRides(({ points, totalsHistory }) => {
    const values = [...points, ...totalsHistory].flatMap(Object.values);
    expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
  });
});

test('points are numbered from 0 in order of time', () => {
  assertForAllRides(({ points }) => {
    const sortedPoints = [...points].sort(
      (first, second) => first.timestampMs - second.timestampMs,
    );
    expect(sortedPoints.map((point) => point.seq)).toEqual([...points.keys()]);
  });
});

test('a recording that is stored as JSON after every event continues identically', () => {
  assertForAllRides((ride, legs) =>
    expect(runRide(legs, (recording) => JSON.parse(JSON.stringify(recording)))).toEqual(ride),
  );
});
