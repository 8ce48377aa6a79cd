import { getDistanceM, movePosition, wrapDegrees } from '@/lib/geo/distance';
import { type Camera, getMetresPerPoint } from '@/lib/geo/projection';
import { MS_PER_SECOND } from '@/lib/time';

/** Covers one missed fix. A longer time would keep the camera moving after signal loss. */
const MAX_EXTRAPOLATION_MS = 1500;

/** A stationary receiver drifts by about this much from fix to fix. */
const STANDSTILL_DRIFT_M = 3;
/** Off route, that drift changes the zoom by up to this much. */
const STANDSTILL_DRIFT_ZOOM = 0.1;

/** In points, about three screens. A longer transition would load every tile on its path. */
const MAX_ANIMATED_DISTANCE = 2500;

export interface CameraTransition {
  camera: Camera;
  durationMs: number;
  /** The speed along `camera.headingDeg` at which the camera moves on after `durationMs`. */
  speedMps: number;
}

/** Returns the time after which `interpolateCamera` no longer changes. */
export function getMotionDurationMs({ durationMs, speedMps }: CameraTransition): number {
  return durationMs + (speedMps > 0 ? MAX_EXTRAPOLATION_MS : 0);
}

/** Returns whether `transition` would only follow GPS drift at a standstill. */
export function isNegligible(from: Camera, { camera, speedMps }: CameraTransition): boolean {
  return (
    speedMps === 0 &&
    Math.abs(camera.zoom - from.zoom) < STANDSTILL_DRIFT_ZOOM &&
    camera.headingDeg === from.headingDeg &&
    getDistanceM(from.center, camera.center) < STANDSTILL_DRIFT_M
  );
}

/** Returns whether `transition` should start at its target, as after a time in the background. */
export function isTooFarToAnimate(from: Camera, { camera }: CameraTransition): boolean {
  const metresPerPoint = Math.max(getMetresPerPoint(from), getMetresPerPoint(camera));
  return getDistanceM(from.center, camera.center) > MAX_ANIMATED_DISTANCE * metresPerPoint;
}

function interpolateAngle(fromDeg: number, toDeg: number, fraction: number): number {
  return fromDeg + wrapDegrees(toDeg - fromDeg) * fraction;
}

/**
 * Returns the camera `elapsedMs` into a transition that began at `from`: linear to its target,
 * then on at the rider's velocity, so that the camera is still moving when the next fix arrives.
 */
export function interpolateCamera(
  from: Camera,
  transition: CameraTransition,
  elapsedMs: number,
): Camera {
  const { camera: to, durationMs, speedMps } = transition;
  if (elapsedMs >= durationMs) {
    const extrapolationS = Math.min(elapsedMs - durationMs, MAX_EXTRAPOLATION_MS) / MS_PER_SECOND;
    return { ...to, center: movePosition(to.center, to.headingDeg, speedMps * extrapolationS) };
  }
  const fraction = elapsedMs / durationMs;
  return {
    center: {
      lat: from.center.lat + (to.center.lat - from.center.lat) * fraction,
      lon: wrapDegrees(interpolateAngle(from.center.lon, to.center.lon, fraction)),
    },
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    headingDeg: (interpolateAngle(from.headingDeg, to.headingDeg, fraction) + 360) % 360,
  };
}
