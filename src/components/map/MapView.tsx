import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewAdapters } from '@/hooks/useServices';
import type { Camera, Size } from '@/lib/geo/projection';

interface MapViewProps extends Omit<MapRendererProps, 'size' | 'initialCamera'> {
  getInitialCamera(size: Size): Camera;
}

/** The app's map. It fills its parent, and draws with the renderer that the entry point handed in. */
export function MapView({ getInitialCamera, ...rendererProps }: MapViewProps): ReactElement {
  const { MapRenderer } = useViewAdapters();
  const { size, onLayout } = useLayoutSize();
  return (
    <View testID="mapView" style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {size && (
        <MapRenderer
          key={`${size.width}×${size.height}`}
          size={size}
          initialCamera={getInitialCamera(size)}
          {...rendererProps}
        />
      )}
    </View>
  );
}
