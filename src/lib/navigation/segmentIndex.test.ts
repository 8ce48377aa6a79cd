import fc from 'fast-check';
import { buildWindingLine, parsePath, toPosition } from '@test/builders/navigation';
import { buildSegmentIndex, findNearestSegment, findSegmentsWithin } from './segmentIndex';

const index = buildSegmentIndex(buildWindingLine(1000));
const offsetM = fc.integer({ min: -3000, max: 9000 });
const positions = fc.tuple(offsetM, offsetM).map((offset) => toPosition(offset));

test('projects a position onto the inside of a segment', () => {
  const nearest = findNearestSegment(
    buildSegmentIndex(parsePath('0,0 0,100')),
    toPosition([30, 25]),
  );

  expect(nearest.fraction).toBeCloseTo(0.25);
  expect(nearest.distanceM).toBeCloseTo(30, 1);
});

test('measures to a segment of zero length', () => {
  const nearest = findNearestSegment(buildSegmentIndex(parsePath('0,0 0,0')), toPosition([30, 40]));

  expect(nearest.distanceM).toBeCloseTo(50, 1);
});

test('finds the same nearest distance as a scan of every segment', () => {
  fc.assert(
    fc.property(positions, (position) => {
      const distancesM = findSegmentsWithin(index, position, Infinity).map((s) => s.distanceM);
      expect(findNearestSegment(index, position).distanceM).toBeCloseTo(Math.min(...distancesM), 6);
    }),
  );
});

test('finds the same segments within a radius as a scan of every segment', () => {
  fc.assert(
    fc.property(positions, (position) => {
      const allSegments = findSegmentsWithin(index, position, Infinity);
      expect(findSegmentsWithin(index, position, 1500)).toEqual(
        allSegments.filter((segment) => segment.distanceM <= 1500),
      );
    }),
  );
});
