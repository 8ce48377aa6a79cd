import type { Fix, LatLon } from '@/lib/models';
import { buildFixesAlong, parsePath, replayGuidance, replayPath } from '@test/builders/navigation';

const LAP = '0,400 400,400 400,0 0,0';
const OUT_AND_BACK = '0,0 0,3000 0,0';
const NOISE_M = 8;
/** Noise, and the choice between the two legs at a corner. */
const MAX_PROGRESS_ERROR_M = 25;

/** `fixes` ride the route itself at 10 m/s. */
function getMaxProgressErrorM(points: LatLon[], fixes: Fix[]) {
  const errorsM = replayGuidance(points, fixes).map(({ match }) =>
    Math.abs(match.progressM - match.rider.timestampMs / 100),
  );
  return Math.max(...errorsM);
}

test.each([
  ['a loop that starts beside its end', '0,0 0,600 600,600 600,0 5,0'],
  ['an out-and-back route', OUT_AND_BACK],
  ['three laps', `0,0 ${LAP} ${LAP} ${LAP}`],
  ['a figure of eight', '0,0 600,600 600,0 0,600 0,0'],
])('keeps progress on %s', (_, path) => {
  const points = parsePath(path);
  const fixes = buildFixesAlong(points, { noiseM: NOISE_M });

  expect(getMaxProgressErrorM(points, fixes)).toBeLessThan(MAX_PROGRESS_ERROR_M);
});

test('keeps progress across the 180° meridian', () => {
  const points = parsePath('0,0 2000,0 2000,300 0,300', { lat: -16.8, lon: 179.99 });
  const fixes = buildFixesAlong(points, { noiseM: NOISE_M });

  expect(getMaxProgressErrorM(points, fixes)).toBeLessThan(MAX_PROGRESS_ERROR_M);
});

test('keeps progress over a 90 s gap that hides the turnaround', () => {
  const points = parsePath(OUT_AND_BACK);
  const fixes = buildFixesAlong(points).filter((_, second) => second < 255 || second >= 345);

  expect(getMaxProgressErrorM(points, fixes)).toBeLessThan(MAX_PROGRESS_ERROR_M);
});

test.each([
  ['outward', '0,1000 0,1100', 1000],
  ['return', '0,1000 0,900', 5000],
])('joins the %s leg midway by the heading', (_, riddenPath, expectedProgressM) => {
  expect(replayPath(OUT_AND_BACK, riddenPath)[0].match.progressM).toBeCloseTo(
    expectedProgressM,
    -1,
  );
});

test('moves to the return leg when the rider turns back early', () => {
  const { match } = replayPath(OUT_AND_BACK, '0,0 0,1000 0,900').at(-1)!;

  expect(match.progressM).toBeCloseTo(5100, -1);
});

test('starts a loop at its start when the rider arrives along its last stretch', () => {
  const { match } = replayPath(`0,0 ${LAP}`, '200,0 0,0').at(-1)!;

  expect(match.progressM).toBeLessThan(10);
});

test('returns to the same lap after a detour', () => {
  const { match } = replayPath(`0,0 ${LAP} ${LAP}`, `0,0 ${LAP} 0,100 -900,100 0,200 0,300`).at(
    -1,
  )!;

  expect(match.progressM).toBeCloseTo(1900, -2);
});

test.each([
  [49, true],
  [51, false],
])('at %d m from the line, isOnRoute is %s', (eastM, isOnRoute) => {
  const [{ match }] = replayPath('0,0 0,1000', `${eastM},500 ${eastM},600`);

  expect(match.isOnRoute).toBe(isOnRoute);
  expect(match.lineDistanceM).toBeCloseTo(eastM, 0);
});
