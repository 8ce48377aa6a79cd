import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { MapRendererProps } from '@/adapters/mapTypes';
import { SvgMapView } from '@/components/map/SvgMapView';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { NativeMapView } from './NativeMapView';

/** Draws with the phone's own map where its tiles can be had, and with `SvgMapView` otherwise. */
export function PhoneMapRenderer({ ref, ...props }: MapRendererProps): ReactElement {
  const showsMapTiles = useSetting('showsMapTiles');
  const hasNativeMapLoaded = useSetting('hasNativeMapLoaded');
  const updateSettings = useUpdateSettings();
  const isAndroid = Platform.OS === 'android';
  // Google's SDK crashes when it is mounted without a key.
  const isKeyMissing = isAndroid && !Constants.expoConfig?.extra?.hasAndroidMapsKey;

  if (!showsMapTiles || isKeyMissing) return <SvgMapView ref={ref} {...props} />;
  if (!isAndroid || hasNativeMapLoaded) return <NativeMapView ref={ref} {...props} />;

  // Google's map is blank, lines included, until it has loaded once, so it loads under the SVG map.
  return (
    <>
      <NativeMapView
        // Its camera never moves, so the visible map must not reuse this instance.
        key="hidden"
        {...props}
        isInteractive={false}
        onCameraChange={undefined}
        onTilesLoaded={() => updateSettings({ hasNativeMapLoaded: true })}
      />
      <SvgMapView ref={ref} {...props} />
    </>
  );
}
