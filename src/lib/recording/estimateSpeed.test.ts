import { buildTrace, loseSignalFor, rideFor, standFor } from '@test/builders/traces';
import { appendRecentFix, estimateSpeedMps } from './estimateSpeed';

function estimateFinalSpeedMps(fixes) {
  return estimateSpeedMps(fixes.reduce(appendRecentFix, []));
}

const buildPositions = (...legs) => buildTrace(legs, { speedSource: 'none' });

test('prefers the GPS speed', () => {
  const fixes = buildPositions(rideFor(10, 10)).map((fix) => ({ ...fix, speedMps: 7 }));

  expect(estimateFinalSpeedMps(fixes)).toBe(7);
});

test('falls back to the displacement over 3 s', () => {
  expect(estimateFinalSpeedMps(buildPositions(rideFor(10, 4), rideFor(3, 8)))).toBeCloseTo(8);
});

test('gives 0 while the displacement is within the drift radius', () => {
  expect(estimateFinalSpeedMps(buildPositions(standFor(10), rideFor(3, 3)))).toBe(0);
});

test('believes a reported 0 straight after riding', () => {
  expect(estimateFinalSpeedMps(buildTrace([rideFor(10, 10), standFor(1)]))).toBe(0);
});

test('overrules a reported 0 whose fixes keep moving', () => {
  const fixes = buildTrace([rideFor(10, 6)], { speedSource: 'zero' });

  expect(estimateFinalSpeedMps(fixes)).toBeCloseTo(6);
});

test('does not average over a gap that has ended', () => {
  const fixes = buildPositions(rideFor(10, 10), loseSignalFor(600, 0), rideFor(2, 10));

  expect(estimateFinalSpeedMps(fixes)).toBeCloseTo(10);
});

test('is not raised by a repeated position at the start of the window', () => {
  const fixes = buildPositions(rideFor(10, 10), standFor(1), rideFor(1, 20), rideFor(2, 10));

  expect(estimateFinalSpeedMps(fixes)).toBeCloseTo(10);
});
