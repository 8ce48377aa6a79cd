import { addDrift, buildTrace, rideFor, shiftEast, standFor } from '@test/builders/traces';
import { replayFixes } from './replayFixes';

const OPTIONS = { autoPause: true, autoPauseSpeedMps: 1 };

function buildSparseLog(legs, intervalS) {
  return buildTrace(legs, { speedSource: 'none' }).filter((_, index) => index % intervalS === 0);
}

test.each([10, 30, 60])(
  'a log with a point every %d s keeps its distance and time',
  (intervalS) => {
    const legs = [
      rideFor(300, 15),
      rideFor(120, 9),
      standFor(240),
      rideFor(300, 25),
      rideFor(600, 18),
    ];

    const { totals } = replayFixes(buildSparseLog(legs, intervalS), OPTIONS);

    expect(totals.distanceM).toBeCloseTo(23_880);
    expect(totals.movingTimeS).toBeCloseTo(1320);
    expect(totals.totalTimeS).toBe(1560);
    expect(totals.maxSpeedMps).toBeCloseTo(25);
  },
);

test('a log of two points keeps its line', () => {
  const { totals } = replayFixes(buildSparseLog([rideFor(60, 25)], 60), OPTIONS);

  expect(totals).toMatchObject({ distanceM: expect.closeTo(1500), movingTimeS: 60 });
});

test('parking with 3 m of scatter and no GPS speed adds under 20 m and 10 s, for 50 seeds', () => {
  const trace = buildTrace([rideFor(30, 10), standFor(1800)], { speedSource: 'none' });

  const failedSeeds = Array.from({ length: 50 }, (_, index) => index + 1).filter((seed) => {
    const parkedFixes = addDrift(trace.slice(31), { driftM: 3, correlation: 0, seed });
    const { totals } = replayFixes([...trace.slice(0, 31), ...parkedFixes], OPTIONS);
    return totals.distanceM - 300 >= 20 || totals.movingTimeS - 30 >= 10;
  });

  expect(failedSeeds).toEqual([]);
});

test.each([0.2, null])(
  'sparse parked fixes that jump 70 m and back add nothing, with a speed of %p',
  (speedMps) => {
    const fixes = buildSparseLog([standFor(3600)], 30).map((fix, index) => ({
      ...shiftEast(fix, index % 10 === 5 ? 70 : 0),
      speedMps,
    }));

    expect(replayFixes(fixes, OPTIONS).totals).toMatchObject({ distanceM: 0, movingTimeS: 0 });
  },
);

test('walking pace without GPS speed keeps nine tenths of its moving time', () => {
  const trace = buildTrace([rideFor(1200, 1.4)], { speedSource: 'none' });
  const fixes = addDrift(trace, { driftM: 2, correlation: 0.95, seed: 1 });

  expect(replayFixes(fixes, OPTIONS).totals.movingTimeS).toBeGreaterThan(0.9 * 1200);
});

test('no fixes give an empty ride', () => {
  expect(replayFixes([], OPTIONS)).toEqual({
    points: [],
    totals: { distanceM: 0, movingTimeS: 0, totalTimeS: 0, maxSpeedMps: 0, avgSpeedMps: 0 },
  });
});
