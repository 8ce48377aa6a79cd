import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReactNativeMap, { type Camera as NativeCamera, Marker, Polyline } from 'react-native-maps';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import { type Camera, getMetresPerPoint, type Size } from '@/lib/geo/projection';
import type { LatLon } from '@/lib/models';

/** Half of the vertical field of view of Apple's map camera. */
const APPLE_HALF_FIELD_OF_VIEW_DEG = 15;

function toCoordinate({ lat, lon }: LatLon): NativeCamera['center'] {
  return { latitude: lat, longitude: lon };
}

/** Google reads only `zoom` and Apple only `altitude`, so both describe the same view. */
function toNativeCamera(camera: Camera, size: Size): NativeCamera {
  const halfHeightM = (getMetresPerPoint(camera) * size.height) / 2;
  return {
    center: toCoordinate(camera.center),
    heading: camera.headingDeg,
    pitch: 0,
    zoom: camera.zoom,
    altitude: halfHeightM / Math.tan(APPLE_HALF_FIELD_OF_VIEW_DEG * RADIANS_PER_DEGREE),
  };
}

/** Draws with Apple Maps or Google Maps. */
export function NativeMapView({
  ref,
  size,
  initialCamera,
  lines,
  markers,
  isInteractive,
  onTilesLoaded,
}: MapRendererProps & { onTilesLoaded?(): void }): ReactElement {
  const colors = useColors();
  const colorSchemeName = useColorSchemeName();
  const mapRef = useRef<ReactNativeMap>(null);

  useImperativeHandle(ref, () => ({
    setCamera: (camera) => mapRef.current?.setCamera(toNativeCamera(camera, size)),
  }));

  return (
    <ReactNativeMap
      // Android reads userInterfaceStyle only when the map is created.
      key={colorSchemeName}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorSchemeName}
      initialCamera={toNativeCamera(initialCamera, size)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      moveOnMarkerPress={false}
      onMapLoaded={onTilesLoaded}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.points.map(toCoordinate)}
          strokeColor={colors[line.color]}
          strokeWidth={line.width}
        />
      ))}
      {markers.map(({ kind, position }) => (
        <Marker key={kind} coordinate={toCoordinate(position)} anchor={{ x: 0.5, y: 0.5 }}>
          <MarkerSymbol kind={kind} />
        </Marker>
      ))}
    </ReactNativeMap>
  );
}
