import { getDistanceM } from '@/lib/geo/distance';
import { getScreenPoint } from '@/lib/map/mapLayer';
import { toPosition } from '@test/builders/navigation';
import { createCameraController } from './cameraController';

const CAMERA = { center: toPosition([0, 0]), zoom: 16, headingDeg: 0 };
const FOCUS_OFFSET = { x: 40, y: 150 };

function buildTransition(northM: number, speedMps: number, headingDeg = 0) {
  const camera = { ...CAMERA, center: toPosition([0, northM]), headingDeg };
  return { camera, durationMs: 900, speedMps };
}

beforeEach(() => jest.useFakeTimers());

test('keeps the camera centre at the focus point while it turns', () => {
  const controller = createCameraController(CAMERA, FOCUS_OFFSET);

  controller.animateCamera(buildTransition(20, 20, 90));
  jest.advanceTimersByTime(450);

  expect(getScreenPoint(controller.getCamera().center, controller.viewStore.getState())).toEqual({
    x: expect.closeTo(FOCUS_OFFSET.x),
    y: expect.closeTo(FOCUS_OFFSET.y),
  });
});

test('ends the frame loop when no further fix arrives', () => {
  const controller = createCameraController(CAMERA, FOCUS_OFFSET);

  controller.animateCamera(buildTransition(20, 20));
  jest.advanceTimersByTime(2500);

  expect(getDistanceM(CAMERA.center, controller.getCamera().center)).toBeCloseTo(50);
  expect(jest.getTimerCount()).toBe(0);
});

test('starts no frame loop for GPS drift at a standstill', () => {
  createCameraController(CAMERA, FOCUS_OFFSET).animateCamera(buildTransition(2, 0));

  expect(jest.getTimerCount()).toBe(0);
});

test('goes to a distant target in one frame', () => {
  const controller = createCameraController(CAMERA, FOCUS_OFFSET);
  const transition = buildTransition(20_000, 0);

  controller.animateCamera(transition);
  jest.advanceTimersByTime(20);

  expect(getDistanceM(transition.camera.center, controller.getCamera().center)).toBeCloseTo(0);
});

test('a gesture ends the running transition', () => {
  const controller = createCameraController(CAMERA, FOCUS_OFFSET);
  controller.animateCamera(buildTransition(20, 20));

  controller.setViewCamera(CAMERA);
  jest.advanceTimersByTime(1000);

  expect(controller.viewStore.getState()).toBe(CAMERA);
});
