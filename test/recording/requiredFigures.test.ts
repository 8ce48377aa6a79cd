import { getDistanceM } from '@/lib/geo/distance';
import {
  addDrift,
  buildTrace,
  loseSignalFor,
  rideFor,
  shiftEast,
  standFor,
} from '@test/builders/traces';
import { recordRide, startRide } from './recorderHarness';

function getRelativeError(actual, expected) {
  return Math.abs(actual / expected - 1);
}

describe.each(['gps', 'none', 'zero'] as const)('with speed source %s', (speedSource) => {
  const build = (...legs) => buildTrace(legs, { speedSource });

  test.each([
    { name: 'abrupt', legs: [rideFor(10, 10)], movingTimeS: 400 },
    {
      name: 'gradual',
      legs: [2, 4, 6, 8, 10, 10, 10, 10, 10, 10, 8, 6, 4, 2].map((speed) => rideFor(1, speed)),
      movingTimeS: 560,
    },
  ])('40 $name stops of 20 s in 4 km keep the distance and the moving time', async (block) => {
    const legs = Array.from({ length: 40 }, () => [...block.legs, standFor(20)]).flat();

    const ride = await recordRide(build(...legs));

    expect(getRelativeError(ride.distanceM, 4000)).toBeLessThan(0.005);
    expect(getRelativeError(ride.movingTimeS, block.movingTimeS)).toBeLessThan(0.02);
  });

  test.each([0.5, 0.9, 0.99])(
    'parking for 30 min with 3 m of drift at correlation %d adds under 20 m and 10 s',
    async (correlation) => {
      const trace = build(rideFor(30, 10), standFor(1800));
      const parkedFixes = addDrift(trace.slice(31), { driftM: 3, correlation, seed: 1 }).map(
        (fix) => (speedSource === 'zero' ? { ...fix, speedMps: 0 } : fix),
      );

      const ride = await recordRide([...trace.slice(0, 31), ...parkedFixes]);

      expect(ride.distanceM - 300).toBeLessThan(20);
      expect(ride.movingTimeS - 30).toBeLessThan(10);
    },
  );

  test.each([
    [1, 3],
    [1, 30],
    [2, 3],
    [2, 30],
  ])('%d fixes 80 m off the road at %d m/s add under 10 m', async (outlierCount, speedMps) => {
    const trace = build(rideFor(60, speedMps)).map((fix, index) =>
      index >= 30 && index < 30 + outlierCount ? shiftEast(fix, 80) : fix,
    );

    const ride = await recordRide(trace);

    expect(Math.abs(ride.distanceM - 60 * speedMps)).toBeLessThan(10);
  });

  test.each([2000, 500_000])('a first fix %d m away is neither counted nor stored', async (m) => {
    const [firstFix, ...laterFixes] = build(rideFor(60, 10));

    const ride = await recordRide([shiftEast(firstFix, m), ...laterFixes]);

    expect(Math.abs(ride.distanceM - 600)).toBeLessThan(20);
    expect(getDistanceM(ride.points[0], firstFix)).toBeLessThan(20);
  });

  test('a first fix that is older than Start is not counted', async () => {
    const trace = build(rideFor(60, 10));
    const cachedFix = { ...shiftEast(trace[0], 2000), timestampMs: trace[0].timestampMs - 600_000 };

    const ride = await recordRide([cachedFix, ...trace]);

    expect(ride.distanceM).toBeCloseTo(600);
  });

  test('the line and the time of a 90 s tunnel count', async () => {
    const ride = await recordRide(build(rideFor(30, 20), loseSignalFor(90, 20), rideFor(30, 20)));

    expect(ride.distanceM).toBeCloseTo(3000);
    expect(ride.movingTimeS).toBeCloseTo(150);
  });

  test('a signal lost while auto-paused and back 2 km away counts with a plausible time', async () => {
    const trace = build(rideFor(30, 10), standFor(1500), loseSignalFor(200, 10), rideFor(30, 10));
    const withoutLateStopFixes = trace.filter((_, index) => index <= 50 || index > 1530);

    const ride = await recordRide(withoutLateStopFixes);

    expect(ride.distanceM).toBeCloseTo(2600);
    expect(ride.movingTimeS).toBeGreaterThanOrEqual(60 + 200);
    expect(ride.movingTimeS).toBeLessThanOrEqual(60 + 2 * 200);
  });

  test('a signal lost while auto-paused counts even if the rider stays where it returns', async () => {
    const trace = build(rideFor(30, 10), standFor(20), loseSignalFor(200, 10), standFor(30));

    expect((await recordRide(trace)).distanceM).toBeCloseTo(2300);
  });

  test('8 h without fixes at one position add no moving time', async () => {
    const ride = await recordRide(
      build(rideFor(30, 10), loseSignalFor(8 * 3600, 0), rideFor(30, 10)),
    );

    expect(ride.movingTimeS).toBe(60);
  });

  test.each([
    ['duplicate', (fixes) => fixes.flatMap((fix) => [fix, fix])],
    ['replayed', (fixes) => [...fixes.slice(0, 200), ...fixes.slice(100)]],
    [
      'swapped',
      (fixes) => fixes.map((fix, i) => fixes[i + ([0, 0, 0, 1, -1][i % 10] ?? 0)] ?? fix),
    ],
    ['batched', (fixes) => fixes.flatMap((_, i) => (i % 30 ? [] : [fixes.slice(i, i + 30)]))],
    ['reversed in a batch', (fixes) => [[...fixes].reverse()]],
  ])('%s fixes give the figures of the clean trace', async (_, disorder) => {
    const trace = build(rideFor(300, 12), standFor(30), rideFor(300, 6));

    const ride = await recordRide(disorder(trace));

    expect(getRelativeError(ride.distanceM, 5400)).toBeLessThan(0.005);
    expect(getRelativeError(ride.movingTimeS, 600)).toBeLessThan(0.005);
  });

  test('nothing counts of 5 km travelled during a manual pause', async () => {
    const trace = build(rideFor(30, 10), rideFor(250, 20), rideFor(30, 10));
    const { phone, recorder } = await startRide();

    await phone.deliverFixes(trace.slice(0, 31));
    await recorder.pause();
    await phone.deliverFixes(trace.slice(31, 280));
    await recorder.resume();
    await phone.deliverFixes(trace.slice(280));
    await recorder.stop();

    const ride = await phone.readRide();
    expect(ride.distanceM).toBeCloseTo(600);
    expect(ride.movingTimeS).toBe(60);
  });

  test('slow riding with poor accuracy keeps its distance', async () => {
    const trace = build(rideFor(600, 3)).map((fix) => ({ ...fix, accuracyM: 20 }));

    expect(getRelativeError((await recordRide(trace)).distanceM, 1800)).toBeLessThan(0.005);
  });
});

test('one speed reading of 60 m/s among 10 m/s leaves the maximum at 10', async () => {
  const trace = buildTrace([rideFor(60, 10)]);
  trace[30].speedMps = 60;

  expect((await recordRide(trace)).maxSpeedMps).toBeCloseTo(10);
});

test('the maximum rises to the average when a gap was faster than every reading', async () => {
  const trace = buildTrace([rideFor(10, 10), loseSignalFor(90, 30), rideFor(10, 10)]);

  const ride = await recordRide(trace.map((fix) => ({ ...fix, speedMps: 10 })));

  expect(ride.avgSpeedMps).toBeCloseTo(2900 / 110);
  expect(ride.maxSpeedMps).toBe(ride.avgSpeedMps);
});
