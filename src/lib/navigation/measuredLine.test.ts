import { getDistanceM, movePosition } from '@/lib/geo/distance';
import { buildLine, ORIGIN } from '@test/builders/gpx';
import { getPositionAt, measureLine } from './measuredLine';

describe('measureLine', () => {
  it('accumulates the distance to each point', () => {
    const line = measureLine(buildLine([[0, 100]], { spacingM: 50 }));
    expect(Array.from(line.distancesM, Math.round)).toEqual([0, 50, 100]);
  });
});

describe('getPositionAt', () => {
  const points = buildLine([[0, 100]]);

  it('interpolates between two points', () => {
    const position = getPositionAt(measureLine(points), 70);
    expect(getDistanceM(position, movePosition(ORIGIN, 0, 70))).toBeLessThan(0.01);
  });

  it.each([
    [-1, points[0]],
    [101, points[2]],
  ])('clamps %d m to the end of the line', (distanceM, expected) => {
    expect(getPositionAt(measureLine(points), distanceM)).toEqual(expected);
  });

  it('skips repeated points', () => {
    const line = measureLine([points[0], points[1], points[1], points[2]]);
    expect(getPositionAt(line, line.distancesM[1])).toEqual(points[1]);
  });

  it('takes the short way across the 180° meridian', () => {
    const line = measureLine([
      { lat: 0, lon: 179.999 },
      { lat: 0, lon: -179.997 },
    ]);
    expect(getPositionAt(line, line.lengthM / 2).lon).toBeCloseTo(-179.999, 6);
  });
});
