import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { useColors } from '@/hooks/useColors';
import { type Camera, panCamera } from '@/lib/geo/projection';
import { canReuseLayer } from '@/lib/map/mapLayer';
import { zoomCamera } from '@/lib/map/zoomCamera';
import { DotGrid } from './DotGrid';
import { ScaleBar } from './ScaleBar';
import { SvgMapLayer } from './SvgMapLayer';
import { useCameraController } from './useCameraController';

/** Draws lines on a plain background, wherever map tiles cannot be had. */
export function SvgMapView(props: MapRendererProps): ReactElement {
  const { size, lines, markers, isInteractive, viewport, onGesture } = props;
  const colors = useColors();
  const controller = useCameraController(props);
  const cameraStore = controller.viewStore;
  const [anchor, setAnchor] = useState(cameraStore.getState);

  useEffect(
    () =>
      cameraStore.subscribe((camera) => {
        if (!canReuseLayer(anchor, camera, size)) setAnchor(camera);
      }),
    [anchor, cameraStore, size],
  );

  function applyGesture(camera: Camera): void {
    controller.setViewCamera(camera);
    onGesture?.();
  }

  const pan = Gesture.Pan()
    .withTestId('mapPan')
    .enabled(isInteractive)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      applyGesture(panCamera(cameraStore.getState(), { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .withTestId('mapPinch')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      applyGesture(zoomCamera(cameraStore.getState(), Math.log2(scaleChange))),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        style={[styles.map, { backgroundColor: viewport ? colors.background : colors.surface }]}
      >
        <DotGrid {...size} />
        {/* A new layer mounts with its own transform, so the two change in the same frame. */}
        <SvgMapLayer
          key={JSON.stringify(anchor)}
          {...{ anchor, cameraStore, size, lines, markers }}
        />
        {!viewport && <ScaleBar camera={anchor} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ map: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
