import { getDistanceM } from '@/lib/geo/distance';
import { getMetresPerPoint } from '@/lib/geo/projection';
import { buildFixesAlong, parsePath, replayGuidance, toPosition } from '@test/builders/navigation';
import { getFollowTransition } from './followCamera';

function getCamera(riddenPath: string, speedMps = 10) {
  const fixes = buildFixesAlong(parsePath(riddenPath), { speedMps });
  return getFollowTransition(replayGuidance(parsePath('0,0 1000,0'), fixes)[0].match).camera;
}

test('zooms out with speed', () => {
  expect(getCamera('0,0 100,0', 30).zoom).toBeLessThan(getCamera('0,0 100,0', 5).zoom);
});

test('off route, zooms out until the line is 80 points away', () => {
  expect(400 / getMetresPerPoint(getCamera('100,400 200,400'))).toBeCloseTo(80, 0);
});

test('faces along the route until the rider has a heading', () => {
  expect(getCamera('0,0 0,1', 0.5).headingDeg).toBeCloseTo(90);
});

test.each([
  [10, 0],
  [30, 30],
])('centres a rider %d m from the line %d m from it', (northM, expectedNorthM) => {
  const { center } = getCamera(`100,${northM} 200,${northM}`);

  expect(getDistanceM(center, toPosition([100, expectedNorthM]))).toBeLessThan(1);
});
