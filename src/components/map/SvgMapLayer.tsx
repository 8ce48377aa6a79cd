import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { StoreApi } from 'zustand';
import type { MapLine, MapRendererProps } from '@/adapters/mapTypes';
import { useColors } from '@/hooks/useColors';
import type { Camera } from '@/lib/geo/projection';
import { toSvgPath } from '@/lib/geo/svgPath';
import { getLayerRuns, getLayerTransform, getScreenPoint, LAYER_MARGIN } from '@/lib/map/mapLayer';
import { MARKER_SIZE, MarkerSymbol } from './MarkerSymbol';

interface SvgMapLayerProps extends Pick<MapRendererProps, 'size' | 'lines' | 'markers'> {
  anchor: Camera;
  cameraStore: StoreApi<Camera>;
}

const SvgLine = memo(function SvgLine({
  points,
  color,
  width,
  anchor,
  size,
}: MapLine & Pick<SvgMapLayerProps, 'anchor' | 'size'>) {
  return (
    <Path
      d={toSvgPath(getLayerRuns(points, anchor, size))}
      fill="none"
      stroke={useColors()[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Draws the map once for `anchor`, and follows `cameraStore` with a transform and no render. */
export function SvgMapLayer({
  anchor,
  cameraStore,
  size,
  lines,
  markers,
}: SvgMapLayerProps): ReactElement {
  const layerTransform = useSharedValue(getLayerTransform(anchor, cameraStore.getState()));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, rotationDeg, scale } = layerTransform.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }, { scale }],
    };
  });
  useEffect(
    () => cameraStore.subscribe((camera) => layerTransform.set(getLayerTransform(anchor, camera))),
    [anchor, cameraStore, layerTransform],
  );

  const width = size.width + 2 * LAYER_MARGIN;
  const height = size.height + 2 * LAYER_MARGIN;
  return (
    <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {lines.map((line, index) => (
          <SvgLine key={index} anchor={anchor} size={size} {...line} />
        ))}
      </Svg>
      {markers.map(({ kind, position }) => {
        const { x, y } = getScreenPoint(position, anchor);
        const left = (width - MARKER_SIZE) / 2 + x;
        const top = (height - MARKER_SIZE) / 2 + y;
        return (
          <View key={kind} style={{ position: 'absolute', left, top }}>
            <MarkerSymbol kind={kind} />
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: -LAYER_MARGIN, top: -LAYER_MARGIN, pointerEvents: 'none' },
});
