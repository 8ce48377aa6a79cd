import { getBearingDeg, getDistanceM, getLineLengthM, movePosition, wrapDegrees } from './distance';

const ORIGIN = { lat: 47, lon: 11 };

test('one degree of latitude is 111.195 km', () => {
  expect(getDistanceM(ORIGIN, { lat: 48, lon: 11 })).toBeCloseTo(111_195, 0);
});

test('distance takes the short way across the 180° meridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
});

test('line length sums its segments', () => {
  expect(getLineLengthM([ORIGIN, movePosition(ORIGIN, 0, 300), ORIGIN])).toBeCloseTo(600, 3);
});

test.each([0, 45, 170, 280])('getBearingDeg inverts movePosition at %d°', (bearingDeg) => {
  const destination = movePosition(ORIGIN, bearingDeg, 500);
  expect(wrapDegrees(getBearingDeg(ORIGIN, destination) - bearingDeg)).toBeCloseTo(0, 6);
});

test.each([
  [190, -170],
  [-190, 170],
  [720, 0],
])('wrapDegrees maps %d to %d', (angleDeg, expectedDeg) => {
  expect(wrapDegrees(angleDeg)).toBe(expectedDeg);
});
