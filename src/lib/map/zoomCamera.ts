import type { Camera } from '@/lib/geo/projection';

/** From a continent down to a single junction. */
const MIN_ZOOM = 3;
const MAX_ZOOM = 19;

/** Returns `camera` zoomed in by `levelCount` levels, or out if that is negative. */
export function zoomCamera(camera: Camera, levelCount: number): Camera {
  return { ...camera, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + levelCount)) };
}
