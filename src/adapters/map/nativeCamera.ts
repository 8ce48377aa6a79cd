import type { Camera as NativeCamera, LatLng } from 'react-native-maps';
import { RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import { type Camera, getMetresPerPoint, type Size } from '@/lib/geo/projection';
import type { LatLon } from '@/lib/models';

/** Half of the vertical field of view of Apple's map camera. */
const APPLE_HALF_FIELD_OF_VIEW_DEG = 15;

export function toCoordinate({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function getAltitudeM(camera: Camera, size: Size): number {
  const halfHeightM = (getMetresPerPoint(camera) * size.height) / 2;
  return halfHeightM / Math.tan(APPLE_HALF_FIELD_OF_VIEW_DEG * RADIANS_PER_DEGREE);
}

/** Google reads only `zoom` and Apple only `altitude`, so both describe the same view. */
export function toNativeCamera(camera: Camera, size: Size): NativeCamera {
  return {
    center: toCoordinate(camera.center),
    heading: camera.headingDeg,
    pitch: 0,
    zoom: camera.zoom,
    altitude: getAltitudeM(camera, size),
  };
}

/** Google reports only `zoom` and Apple only `altitude`. */
export function fromNativeCamera(
  { center, heading, zoom, altitude }: NativeCamera,
  size: Size,
): Camera {
  const camera = {
    center: { lat: center.latitude, lon: center.longitude },
    headingDeg: heading,
    zoom: zoom ?? 0,
  };
  return altitude
    ? { ...camera, zoom: camera.zoom + Math.log2(getAltitudeM(camera, size) / altitude) }
    : camera;
}
