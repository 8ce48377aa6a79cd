import { useEffect, useImperativeHandle, useState } from 'react';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { type CameraController, createCameraController } from './cameraController';

/** Gives a renderer its camera, and exposes that camera through the renderer's `ref`. */
export function useCameraController({
  ref,
  initialCamera,
  size,
  viewport,
  onCameraChange,
}: MapRendererProps): CameraController {
  const x = viewport ? viewport.focusPoint.x - size.width / 2 : 0;
  const y = viewport ? viewport.focusPoint.y - size.height / 2 : 0;
  const [controller] = useState(() => createCameraController(initialCamera, { x, y }));

  useImperativeHandle(ref, () => controller, [controller]);
  useEffect(() => controller.stopCamera, [controller]);
  useEffect(
    () => controller.viewStore.subscribe(() => onCameraChange?.(controller.getCamera())),
    [controller, onCameraChange],
  );
  useEffect(() => controller.setFocusOffset({ x, y }), [controller, x, y]);

  return controller;
}
