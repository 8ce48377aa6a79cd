import fc from 'fast-check';
import type { LatLon } from '@/lib/models';
import { buildLine, type Leg } from '@test/builders/gpx';
import { measureLine } from './measuredLine';
import { findTurns } from './turns';

/** Builds legs of the given lengths that start northwards and turn by `anglesDeg` in between. */
function buildLegs(lengthsM: number[], anglesDeg: number[]): Leg[] {
  let bearingDeg = 0;
  return lengthsM.map((lengthM, index) => [(bearingDeg += anglesDeg[index - 1] ?? 0), lengthM]);
}

function findDirections(points: LatLon[]) {
  return findTurns(measureLine(points)).map((turn) => turn.direction);
}

describe.each([1, 7, 100])('findTurns with a point every %d m', (spacingM) => {
  function buildPoints(lengthsM: number[], anglesDeg: number[]) {
    return buildLine(buildLegs(lengthsM, anglesDeg), { spacingM });
  }

  it.each([
    [28, []],
    [33, ['slight-right']],
    [-58, ['slight-left']],
    [62, ['right']],
    [-90, ['left']],
    [148, ['right']],
    [-153, ['u-turn']],
    [180, ['u-turn']],
  ])('classifies a corner of %d° as %j', (angleDeg, expected) => {
    expect(findDirections(buildPoints([200, 200], [angleDeg]))).toEqual(expected);
  });

  it.each([90, 180])('puts a turn of %d° at its apex', (angleDeg) => {
    const line = measureLine(buildPoints([200, 200], [angleDeg]));
    const [turn] = findTurns(line);
    expect(line.distancesM[turn.routeIndex]).toBeCloseTo(200);
    expect(turn.distanceFromStartM).toBeCloseTo(200);
  });

  it('reports a rounded corner once', () => {
    expect(findDirections(buildPoints([200, 8, 8, 200], [30, 30, 30]))).toEqual(['right']);
  });

  it('keeps both turns of a staggered junction', () => {
    expect(findDirections(buildPoints([200, 22, 200], [-90, 90]))).toEqual(['left', 'right']);
  });

  it('ignores a kink that keeps the bearing', () => {
    expect(findDirections(buildPoints([200, 20, 200], [45, -45]))).toEqual([]);
  });

  it('ignores a wide curve', () => {
    expect(findDirections(buildPoints(Array(10).fill(30), Array(9).fill(10)))).toEqual([]);
  });

  it('ignores corners within 20 m of either end', () => {
    expect(findDirections(buildPoints([5, 200, 5], [90, 90]))).toEqual([]);
  });

  it('is unaffected by repeated points', () => {
    const points = buildPoints([200, 200], [90]).flatMap((point) => [point, point]);
    expect(findDirections(points)).toEqual(['right']);
  });
});

describe('findTurns', () => {
  it('finds a turn just over 30° whose bearing spans end exactly at its neighbouring points', () => {
    const points = buildLine(buildLegs([200, 200], [30.1]), { spacingM: 20 });
    expect(findDirections(points)).toEqual(['slight-right']);
  });

  it('finds no turn where a line crosses the 180° meridian', () => {
    const origin = { lat: -16.8, lon: 179.999 };
    expect(findDirections(buildLine([[80, 500]], { origin, spacingM: 10 }))).toEqual([]);
  });

  it('finds each well-separated corner once, on its side', () => {
    const angle = fc.oneof(fc.integer({ min: -145, max: -65 }), fc.integer({ min: 65, max: 145 }));
    fc.assert(
      fc.property(fc.array(angle), fc.integer({ min: 2, max: 90 }), (anglesDeg, spacingM) => {
        const legs = buildLegs(Array(anglesDeg.length + 1).fill(90), anglesDeg);
        expect(findDirections(buildLine(legs, { spacingM }))).toEqual(
          anglesDeg.map((angleDeg) => (angleDeg > 0 ? 'right' : 'left')),
        );
      }),
    );
  });
});
