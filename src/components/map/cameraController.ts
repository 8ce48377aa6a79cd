import { createStore, type StoreApi } from 'zustand';
import type { MapHandle } from '@/adapters/mapTypes';
import { type Camera, panCamera, type Point } from '@/lib/geo/projection';
import {
  type CameraTransition,
  getMotionDurationMs,
  interpolateCamera,
  isNegligible,
  isTooFarToAnimate,
} from '@/lib/navigation/interpolateCamera';

/**
 * Moves a renderer's camera frame by frame, outside React. The native `animateCamera` cannot do
 * this: Apple's ignores the duration, and Google's eases to a stop at every fix.
 */
export interface CameraController extends MapHandle {
  /** What the renderer draws. Unlike the cameras of `MapHandle`, its centre is the view's centre. */
  viewStore: StoreApi<Camera>;
  /** Adopts the view camera that a pan or pinch has produced. */
  setViewCamera(viewCamera: Camera): void;
  setFocusOffset(focusOffset: Point): void;
}

export function createCameraController(
  initialCamera: Camera,
  initialFocusOffset: Point,
): CameraController {
  let camera = initialCamera;
  let focusOffset = initialFocusOffset;
  let motion: { from: Camera; transition: CameraTransition; startMs: number } | null = null;
  let frameId: number | undefined;
  const viewStore = createStore(() => panCamera(camera, focusOffset));

  function publishCamera(): void {
    viewStore.setState(panCamera(camera, focusOffset), true);
  }

  /** Brings `camera` up to the present, and ends `motion` once it is complete. */
  function advanceMotion(): void {
    if (motion === null) return;
    const elapsedMs = performance.now() - motion.startMs;
    camera = interpolateCamera(motion.from, motion.transition, elapsedMs);
    if (elapsedMs >= getMotionDurationMs(motion.transition)) motion = null;
  }

  function drawFrame(): void {
    advanceMotion();
    if (motion) frameId = requestAnimationFrame(drawFrame);
    publishCamera();
  }

  function stopCamera(): void {
    if (frameId !== undefined) cancelAnimationFrame(frameId);
    motion = null;
  }

  return {
    viewStore,
    getCamera: () => camera,
    stopCamera,
    animateCamera(transition) {
      advanceMotion();
      stopCamera();
      if (isNegligible(camera, transition)) return;
      const from = isTooFarToAnimate(camera, transition) ? transition.camera : camera;
      motion = { from, transition, startMs: performance.now() };
      frameId = requestAnimationFrame(drawFrame);
    },
    setViewCamera(viewCamera) {
      stopCamera();
      camera = panCamera(viewCamera, { x: -focusOffset.x, y: -focusOffset.y });
      viewStore.setState(viewCamera, true);
    },
    setFocusOffset(offset) {
      focusOffset = offset;
      publishCamera();
    },
  };
}
