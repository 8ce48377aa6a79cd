import { buildLine } from '@test/builders/gpx';
import { createRoute, isSparseRoute } from './createRoute';

const POINTS = buildLine([[0, 1000]]);

describe('createRoute', () => {
  it('gives the same line the same id, whatever its name and import time', () => {
    expect(createRoute('First', POINTS, 0).id).toBe(createRoute('Second', POINTS, 1).id);
  });

  it('gives the reversed line another id', () => {
    expect(createRoute('A', [...POINTS].reverse(), 0).id).not.toBe(createRoute('A', POINTS, 0).id);
  });
});

describe('isSparseRoute', () => {
  it.each([
    [250, false],
    [500, true],
  ])('with a point every %d m is %s', (spacingM, expected) => {
    const route = createRoute('A', buildLine([[0, 5000]], { spacingM }), 0);
    expect(isSparseRoute(route)).toBe(expected);
  });
});
