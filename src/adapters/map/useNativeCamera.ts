import { type RefObject, useEffect, useRef } from 'react';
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
  mapHandlers: Pick<MapViewProps, 'onPanDrag' | 'onRegionChange' | 'onRegionChangeComplete'>;
}

/** Keeps the native map and `controller` in step. The map leads from a gesture to the next frame. */
export function useNativeCamera(
  mapRef: RefObject<ReactNativeMap | null>,
  controller: CameraController,
  { size, onGesture }: Pick<MapRendererProps, 'size' | 'onGesture'>,
): NativeCameraHandlers {
  const touchOriginRef = useRef<Point>({ x: 0, y: 0 });
  const isMapLeadingRef = useRef(false);
  const cameraFromMapRef = useRef<Camera>(null);

  useEffect(
    () =>
      controller.viewStore.subscribe((camera) => {
        if (camera === cameraFromMapRef.current) return;
        isMapLeadingRef.current = false;
        mapRef.current?.setCamera(toNativeCamera(camera, size));
      }),
    [controller, mapRef, size],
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
    controller.setIsLocked(true);
  }

  function handleTouchMove({
    nativeEvent: { pageX, pageY, touches },
  }: GestureResponderEvent): void {
    const { x, y } = touchOriginRef.current;
    if (touches.length > 1 || Math.hypot(pageX - x, pageY - y) > TOUCH_SLOP) handleGesture();
  }

  return {
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchMove: handleTouchMove,
      onTouchEnd: ({ nativeEvent }) => controller.setIsLocked(nativeEvent.touches.length > 0),
      onTouchCancel: () => controller.setIsLocked(false),
    },
    mapHandlers: {
      onPanDrag: handleGesture,
      onRegionChange: handleRegionChange,
      onRegionChangeComplete: handleRegionChange,
    },
  };
}
