import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type ReactNativeMap from 'react-native-maps';
import type { Details, MapViewProps, Region } from 'react-native-maps';
import type { MapRendererProps } from '@/adapters/mapTypes';
import type { CameraController } from '@/components/map/cameraController';
import type { Camera, Point } from '@/lib/geo/projection';
import { fromNativeCamera, toNativeCamera } from './nativeCamera';

/** A touch that moves less than this, in points, is a tap on a vibrating mount. */
const TOUCH_SLOP = 10;

interface NativeCameraHandlers {
  /** For a view around the map: Apple Maps does not tell a gesture from a programmatic move. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'>;
  mapHandlers: Pick<
    MapViewProps,
    'onPanDrag' | 'onDoublePress' | 'onRegionChange' | 'onRegionChangeComplete'
  >;
  /** Sets the map to the controller's camera, unless a finger or a gesture controls the map. */
  applyCamera(): void;
}

/** Keeps the native map and `controller` in step. The map leads from a gesture to the next frame. */
export function useNativeCamera(
  mapRef: RefObject<ReactNativeMap | null>,
  controller: CameraController,
  { size, onGesture }: Pick<MapRendererProps, 'size' | 'onGesture'>,
): NativeCameraHandlers {
  /** Null while no finger is on the map. */
  const touchOriginRef = useRef<Point>(null);
  const isMapLeadingRef = useRef(false);
  const cameraFromMapRef = useRef<Camera>(null);

  function applyCamera(): void {
    if (touchOriginRef.current || isMapLeadingRef.current) return;
    mapRef.current?.setCamera(toNativeCamera(controller.viewStore.getState(), size));
  }

  const handleCameraChange = useEffectEvent((camera: Camera) => {
    if (camera === cameraFromMapRef.current) return;
    isMapLeadingRef.current = false;
    applyCamera();
  });
  useEffect(
    () => controller.viewStore.subscribe((camera) => handleCameraChange(camera)),
    [controller],
  );

  function handleGesture(): void {
    isMapLeadingRef.current = true;
    controller.stopCamera();
    onGesture?.();
  }

  async function handleRegionChange(_region: Region, details?: Details): Promise<void> {
    if (details?.isGesture) handleGesture();
    if (!isMapLeadingRef.current) return;
    // The call rejects once the map has been unmounted.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!nativeCamera || !isMapLeadingRef.current) return;
    cameraFromMapRef.current = fromNativeCamera(nativeCamera, size);
    controller.setViewCamera(cameraFromMapRef.current);
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    touchOriginRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    if (nativeEvent.touches.length > 1) handleGesture();
  }

  function handleTouchMove({
    nativeEvent: { pageX, pageY, touches },
  }: GestureResponderEvent): void {
    const origin = touchOriginRef.current;
    const isDrag = origin === null || Math.hypot(pageX - origin.x, pageY - origin.y) > TOUCH_SLOP;
    if (isDrag || touches.length > 1) handleGesture();
  }

  /** Ignores the remaining touches: one that began on another view never ends here. */
  function handleTouchEnd(): void {
    touchOriginRef.current = null;
    applyCamera();
  }

  return {
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchMove: handleTouchMove,
      onTouchEnd: handleTouchEnd,
      onTouchCancel: handleTouchEnd,
    },
    mapHandlers: {
      onPanDrag: handleGesture,
      onDoublePress: handleGesture,
      onRegionChange: handleRegionChange,
      onRegionChangeComplete: handleRegionChange,
    },
    applyCamera,
  };
}
