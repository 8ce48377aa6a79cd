import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { useColors } from '@/hooks/useColors';
import { type Camera, panCamera } from '@/lib/geo/projection';
import { canReuseLayer } from '@/lib/map/mapLayer';
import { DotGrid } from './DotGrid';
import { ScaleBar } from './ScaleBar';
import { SvgMapLayer } from './SvgMapLayer';

/** From a continent down to a single junction. */
const MIN_ZOOM = 3;
const MAX_ZOOM = 19;

/** Draws lines on a plain background, wherever map tiles cannot be had. */
export function SvgMapView({
  ref,
  size,
  initialCamera,
  lines,
  markers,
  isInteractive,
  onGesture,
}: MapRendererProps): ReactElement {
  const [cameraStore] = useState(() => createStore(() => initialCamera));
  const [anchor, setAnchor] = useState(initialCamera);

  useImperativeHandle(ref, () => ({ setCamera: (camera) => cameraStore.setState(camera) }));
  useEffect(
    () =>
      cameraStore.subscribe((camera) => {
        if (!canReuseLayer(anchor, camera, size)) setAnchor(camera);
      }),
    [anchor, cameraStore, size],
  );

  function applyGesture(camera: Camera): void {
    cameraStore.setState(camera);
    onGesture?.(camera);
  }

  const pan = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      applyGesture(panCamera(cameraStore.getState(), { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const camera = cameraStore.getState();
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(scaleChange)));
      applyGesture({ ...camera, zoom });
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View style={[styles.map, { backgroundColor: useColors().surface }]}>
        <DotGrid {...size} />
        {/* A new layer mounts with its own transform, so the two change in the same frame. */}
        <SvgMapLayer
          key={JSON.stringify(anchor)}
          {...{ anchor, cameraStore, size, lines, markers }}
        />
        <ScaleBar camera={anchor} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ map: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
