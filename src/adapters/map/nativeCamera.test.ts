import { fromNativeCamera, toNativeCamera } from './nativeCamera';

const SIZE = { width: 390, height: 844 };
const CAMERA = { center: { lat: 60, lon: 11 }, zoom: 16, headingDeg: 45 };

test('sends a zoom for Google and an altitude for Apple', () => {
  // 1.193 m a point × 422 points ÷ tan 15°
  expect(toNativeCamera(CAMERA, SIZE)).toMatchObject({
    zoom: 16,
    altitude: expect.closeTo(1879, 0),
  });
});

test.each([
  ['Google', { altitude: undefined }],
  ['Apple', { zoom: undefined }],
])('reads back the camera that %s reports', (_, missingField) => {
  expect(fromNativeCamera({ ...toNativeCamera(CAMERA, SIZE), ...missingField }, SIZE)).toEqual({
    ...CAMERA,
    zoom: expect.closeTo(16),
  });
});
