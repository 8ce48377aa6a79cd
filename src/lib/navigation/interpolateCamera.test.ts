import fc from 'fast-check';
import { getDistanceM } from '@/lib/geo/distance';
import type { Camera } from '@/lib/geo/projection';
import { toPosition } from '@test/builders/navigation';
import { type CameraTransition, interpolateCamera } from './interpolateCamera';

const SPEED_MPS = 20;
const FRAME_INTERVAL_MS = 1000 / 60;

function buildCamera(northM: number, overrides: Partial<Camera> = {}): Camera {
  return { center: toPosition([0, northM]), zoom: 16, headingDeg: 0, ...overrides };
}

function buildTransition(camera: Camera, speedMps = SPEED_MPS): CameraTransition {
  return { camera, durationMs: 900, speedMps };
}

/** Returns the camera's speed in each frame of a ride at `SPEED_MPS`. */
function sampleFrameSpeedsMps(fixIntervalsMs: number[]) {
  const cameras: Camera[] = [];
  let from = buildCamera(-0.9 * SPEED_MPS);
  let fixTimeMs = 0;
  for (const intervalMs of fixIntervalsMs) {
    const transition = buildTransition(buildCamera((SPEED_MPS * fixTimeMs) / 1000));
    while (cameras.length * FRAME_INTERVAL_MS < fixTimeMs + intervalMs) {
      const elapsedMs = cameras.length * FRAME_INTERVAL_MS - fixTimeMs;
      cameras.push(interpolateCamera(from, transition, elapsedMs));
    }
    from = interpolateCamera(from, transition, intervalMs);
    fixTimeMs += intervalMs;
  }
  return cameras
    .slice(1)
    .map(({ center }, index) => 60 * getDistanceM(cameras[index].center, center));
}

test('at constant speed the camera never stops or jumps', () => {
  const fixIntervalsMs = fc.array(fc.integer({ min: 800, max: 1200 }), { minLength: 10 });

  fc.assert(
    fc.property(fixIntervalsMs, (intervalsMs) => {
      const speedsMps = sampleFrameSpeedsMps(intervalsMs);
      expect(Math.min(...speedsMps)).toBeGreaterThan(0.99 * SPEED_MPS);
      expect(Math.max(...speedsMps)).toBeLessThan(1.01 * SPEED_MPS);
    }),
  );
});

test('extrapolates for 1.5 s at most', () => {
  const target = buildCamera(20);
  const camera = interpolateCamera(buildCamera(0), buildTransition(target), 60_000);

  expect(getDistanceM(target.center, camera.center)).toBeCloseTo(1.5 * SPEED_MPS);
});

test('turns the short way round north', () => {
  const transition = buildTransition(buildCamera(0, { headingDeg: 30 }));

  expect(interpolateCamera(buildCamera(0, { headingDeg: 350 }), transition, 450).headingDeg).toBe(
    10,
  );
});

test('crosses the 180° meridian the short way', () => {
  const from = buildCamera(0, { center: { lat: 0, lon: 179.999 } });
  const transition = buildTransition(buildCamera(0, { center: { lat: 0, lon: -179.997 } }));

  expect(interpolateCamera(from, transition, 450).center.lon).toBeCloseTo(-179.999, 5);
});
