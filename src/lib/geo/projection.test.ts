import { getBearingDeg, getDistanceM } from './distance';
import {
  fitCamera,
  getMetresPerPoint,
  getOffsetFromCenter,
  panCamera,
  projectPosition,
  unprojectPoint,
} from './projection';

const CAMERA = { center: { lat: 47, lon: 11 }, zoom: 15, headingDeg: 0 };

test('unprojectPoint inverts projectPosition', () => {
  const position = unprojectPoint(projectPosition({ lat: -33.9, lon: 151.2 }, 0));
  expect(position).toEqual({ lat: expect.closeTo(-33.9, 9), lon: expect.closeTo(151.2, 9) });
});

test('a fitted camera puts the extreme positions at the padding', () => {
  const west = { lat: 47, lon: 11 };
  const camera = fitCamera([west, { lat: 47, lon: 12 }], { width: 300, height: 200 }, 20);
  expect(getOffsetFromCenter(west, camera).x).toBeCloseTo(-130);
});

test('a line across the 180° meridian is fitted around that meridian', () => {
  const positions = [179.9, -179.9].map((lon) => ({ lat: 0, lon }));
  const camera = fitCamera(positions, { width: 300, height: 200 }, 0);
  expect(Math.abs(camera.center.lon)).toBeCloseTo(180);
});

test('dragging down moves the camera along its heading', () => {
  const { center } = panCamera({ ...CAMERA, headingDeg: 90 }, { x: 0, y: 100 });
  expect(getBearingDeg(CAMERA.center, center)).toBeCloseTo(90, 1);
});

test('a drag covers the distance that the scale gives', () => {
  const { center } = panCamera(CAMERA, { x: 100, y: 0 });
  expect(getDistanceM(CAMERA.center, center)).toBeCloseTo(100 * getMetresPerPoint(CAMERA), 2);
});
