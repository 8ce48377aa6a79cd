import { memo, type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ReactNativeMap, { type MapViewProps, Marker, Polyline } from 'react-native-maps';
import type { MapLine, MapRendererProps } from '@/adapters/mapTypes';
import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import { useCameraController } from '@/components/map/useCameraController';
import { spacing } from '@/constants/theme';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { toCoordinate, toNativeCamera } from './nativeCamera';
import { useNativeCamera } from './useNativeCamera';

/** Room for Apple's logo, which sits above its "Legal" link. */
const APPLE_LEGAL_LABEL_HEIGHT = 16;

const GOOGLE_LOGO_WIDTH = 80;

const NativeLine = memo(function NativeLine({
  points,
  color,
  width,
  zIndex,
}: MapLine & { zIndex: number }) {
  const strokeColor = useColors()[color];
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={strokeColor}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
});

/** Moves the provider's logo and legal link, which must stay visible, into the viewport. */
function getAttributionProps({ size, viewport }: MapRendererProps): MapViewProps {
  if (!viewport) return {};
  const left = viewport.x;
  const bottom = size.height - viewport.y - viewport.height + spacing.xs;
  if (Platform.OS === 'android') {
    // Google centres the camera within the padding, so that is equal on opposite sides.
    const sidePadding = Math.min(left, (size.width - GOOGLE_LOGO_WIDTH) / 2);
    return { mapPadding: { left: sidePadding, right: sidePadding, top: bottom, bottom } };
  }
  return {
    legalLabelInsets: { left, bottom, top: 0, right: 0 },
    appleLogoInsets: { left, bottom: bottom + APPLE_LEGAL_LABEL_HEIGHT, top: 0, right: 0 },
  };
}

/** Draws with Apple Maps or Google Maps. */
export function NativeMapView(props: MapRendererProps & { onTilesLoaded?(): void }): ReactElement {
  const { size, lines, markers, isInteractive, onTilesLoaded } = props;
  const colorSchemeName = useColorSchemeName();
  const mapRef = useRef<ReactNativeMap>(null);
  const controller = useCameraController(props);
  const { touchHandlers, mapHandlers, applyCamera } = useNativeCamera(mapRef, controller, props);
  // Android throws if padding is set before the map exists; each theme has a map of its own.
  const [readySchemeName, setReadySchemeName] = useState<string | null>(null);

  function handleMapReady(): void {
    setReadySchemeName(colorSchemeName);
    // Android drops each camera that is set before the map exists.
    applyCamera();
  }

  return (
    <View
      testID="nativeMapFrame"
      style={StyleSheet.absoluteFill}
      {...(isInteractive && touchHandlers)}
    >
      <ReactNativeMap
        // Android reads userInterfaceStyle only when the map is created.
        key={colorSchemeName}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={colorSchemeName}
        initialCamera={toNativeCamera(controller.viewStore.getState(), size)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsCompass={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onMapLoaded={onTilesLoaded}
        {...(readySchemeName === colorSchemeName && getAttributionProps(props))}
        {...(isInteractive && mapHandlers)}
      >
        {lines.map((line, index) => (
          <NativeLine key={index} zIndex={index} {...line} />
        ))}
        {markers.map(({ kind, position }) => (
          <Marker key={kind} coordinate={toCoordinate(position)} anchor={{ x: 0.5, y: 0.5 }}>
            <MarkerSymbol kind={kind} />
          </Marker>
        ))}
      </ReactNativeMap>
    </View>
  );
}
