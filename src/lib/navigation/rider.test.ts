import type { Fix } from '@/lib/models';
import { toPosition } from '@test/builders/navigation';
import { updateRider } from './rider';

function buildFix(eastM: number, headingDeg: number | null): Fix {
  const position = toPosition([eastM, 0]);
  return { ...position, headingDeg, timestampMs: 0, accuracyM: 5, speedMps: null, altitudeM: null };
}

test('takes the heading of the receiver while moving', () => {
  expect(updateRider(null, buildFix(0, 120), 10).headingDeg).toBe(120);
});

test('holds the heading at a standstill', () => {
  const moving = updateRider(null, buildFix(0, 120), 10);

  expect(updateRider(moving, buildFix(9, 300), 0.4)).toMatchObject({
    headingDeg: 120,
    speedMps: 0,
  });
});

test.each([null, 0])('derives a heading reported as %s from the displacement', (headingDeg) => {
  const first = updateRider(null, buildFix(0, headingDeg), 5);
  const second = updateRider(first, buildFix(5, headingDeg), 5);
  const third = updateRider(second, buildFix(10, headingDeg), 5);

  expect(second.headingDeg).toBeNull();
  expect(third.headingDeg).toBeCloseTo(90);
});
