import { getDistanceM, getLineLengthM } from '@/lib/geo/distance';
import { buildWindingLine, parsePath } from '@test/builders/navigation';
import { getPositionAt, type MeasuredLine, measureLine } from './measuredLine';
import { createRouteDrawer } from './routeDrawing';
import { buildSegmentIndex, findNearestSegment } from './segmentIndex';

const longLine = measureLine(buildWindingLine(50_000));

function drawAt(line: MeasuredLine, progressM: number) {
  return createRouteDrawer(line)(getPositionAt(line, progressM), progressM);
}

test('splits the route at the progress', () => {
  const drawing = drawAt(measureLine(parsePath('0,0 0,1000 1000,1000')), 700);

  expect(getLineLengthM([...drawing.farBehind, ...drawing.nearBehind])).toBeCloseTo(700, 0);
  expect(getLineLengthM([...drawing.nearAhead, ...drawing.farAhead])).toBeCloseTo(1300, 0);
});

test('draws at most 2,000 vertices of a 50,000-point route', () => {
  expect(Object.values(drawAt(longLine, 250_000)).flat().length).toBeLessThanOrEqual(2000);
});

test('cuts no corner by more than 2 m within 500 m of the rider', () => {
  const position = getPositionAt(longLine, 250_000);
  const drawnIndex = buildSegmentIndex(Object.values(drawAt(longLine, 250_000)).flat());
  const errorsM = longLine.points
    .filter((point) => getDistanceM(point, position) <= 500)
    .map((point) => findNearestSegment(drawnIndex, point).distanceM);

  expect(errorsM.length).toBeGreaterThan(50);
  expect(Math.max(...errorsM)).toBeLessThan(2);
});

test('keeps the far parts from one fix to the next', () => {
  const drawRoute = createRouteDrawer(longLine);
  const first = drawRoute(getPositionAt(longLine, 5000), 5000);
  const second = drawRoute(getPositionAt(longLine, 5020), 5020);

  expect(second.farAhead).toBe(first.farAhead);
  expect(second.farBehind).toBe(first.farBehind);
});
