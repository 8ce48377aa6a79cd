import { buildTrace, rideFor, standFor } from '@test/builders/traces';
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

test('no fixes give an empty ride', () => {
  expect(replayFixes([], OPTIONS)).toEqual({
    points: [],
    totals: { distanceM: 0, movingTimeS: 0, totalTimeS: 0, maxSpeedMps: 0, avgSpeedMps: 0 },
  });
});
