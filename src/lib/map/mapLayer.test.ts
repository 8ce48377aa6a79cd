import { movePosition } from '@/lib/geo/distance';
import { panCamera } from '@/lib/geo/projection';
import { canReuseLayer, getLayerRuns, getLayerTransform, getScreenPoint } from './mapLayer';

const ANCHOR = { center: { lat: 47, lon: 11 }, zoom: 16, headingDeg: 90 };
const SIZE = { width: 390, height: 844 };

test('a position along the heading is straight above the centre', () => {
  const point = getScreenPoint(movePosition(ANCHOR.center, 90, 100), ANCHOR);
  expect(Math.atan2(point.x, -point.y)).toBeCloseTo(0, 3);
});

test('the layer follows a drag', () => {
  expect(getLayerTransform(ANCHOR, panCamera(ANCHOR, { x: 10, y: 20 }))).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(20),
    rotationDeg: 0,
    scale: 1,
  });
});

test('a layer is reused while it covers the view', () => {
  expect(canReuseLayer(ANCHOR, panCamera(ANCHOR, { x: 0, y: 90 }), SIZE)).toBe(true);
});

test.each([
  ['a long drag', panCamera(ANCHOR, { x: 0, y: 100 })],
  ['a turn', { ...ANCHOR, headingDeg: 120 }],
  ['a zoom step', { ...ANCHOR, zoom: 17 }],
])('a layer is not reused after %s', (_name, camera) => {
  expect(canReuseLayer(ANCHOR, camera, SIZE)).toBe(false);
});

test('a line that leaves the layer and returns is drawn as two runs', () => {
  const farPositions = [0, 10].map((bearingDeg) => movePosition(ANCHOR.center, bearingDeg, 9000));
  const line = [ANCHOR.center, ...farPositions, ANCHOR.center];
  expect(getLayerRuns(line, ANCHOR, SIZE)).toHaveLength(2);
});
