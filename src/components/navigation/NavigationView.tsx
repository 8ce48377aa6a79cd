import { Stack } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapHandle } from '@/adapters/mapTypes';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { RecordingNotices } from '@/components/ride/RecordingNotices';
import { spacing } from '@/constants/theme';
import { useAppSize } from '@/hooks/useAppSize';
import { useColors } from '@/hooks/useColors';
import { useRouteNavigator } from '@/hooks/useRouteNavigator';
import { zoomCamera } from '@/lib/map/zoomCamera';
import type { Route } from '@/lib/models';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';
import { FollowingTurnChip } from './FollowingTurnChip';
import { MapControls } from './MapControls';
import { NavigationMap } from './NavigationMap';
import { RidePanel } from './RidePanel';
import { TurnBanner } from './TurnBanner';

/** Below either size, in points, margins shrink to leave room for the map. */
const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;
/** The narrowest panel that fits three live figures at their longest. */
const SIDE_COLUMN_WIDTH = 344;
const ZOOM_DURATION_MS = 250;

interface NavigationViewProps {
  route: Route;
  direction?: RouteDirection;
}

/** The full-screen map, under a banner and a panel: above and below it, or in a side column. */
export function NavigationView({ route, direction }: NavigationViewProps): ReactElement {
  const navigator = useRouteNavigator(route, direction);
  const mapRef = useRef<MapHandle>(null);
  const [visibleArea, setVisibleArea] = useState<LayoutRectangle | null>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useAppSize();
  const isLandscape = width > height;
  const isCompact = width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  const margin = isCompact ? spacing.sm : spacing.lg;

  const banner = <TurnBanner navigator={navigator} routeName={route.name} isCompact={isCompact} />;
  const chip = <FollowingTurnChip navigator={navigator} />;
  const panel = <RidePanel navigator={navigator} isCompact={isCompact} />;

  function zoomBy(levelCount: number): void {
    const map = mapRef.current;
    if (map === null) return;
    navigator.suspendFollowing();
    const camera = zoomCamera(map.getCamera(), levelCount);
    map.animateCamera({ camera, durationMs: ZOOM_DURATION_MS, speedMps: 0 });
  }

  /** Observes each touch on the screen, and leaves it to the control under it. */
  function observeTouch(): boolean {
    navigator.handleTouch();
    return false;
  }

  return (
    <View
      testID="navigationView"
      onStartShouldSetResponderCapture={observeTouch}
      style={[styles.screen, { backgroundColor: useColors().background }]}
    >
      {/* On iOS, a drag of the map to the right would otherwise go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {visibleArea && (
        <NavigationMap mapRef={mapRef} navigator={navigator} visibleArea={visibleArea} />
      )}
      <TextScaleLimit value={textScaleLimits.riding}>
        <View
          style={[
            styles.overlay,
            {
              flexDirection: isLandscape ? 'row' : 'column',
              gap: isCompact ? spacing.sm : spacing.md,
              paddingTop: Math.max(insets.top, margin),
              paddingBottom: Math.max(insets.bottom, margin),
              paddingLeft: Math.max(insets.left, margin),
              paddingRight: Math.max(insets.right, margin),
            },
          ]}
        >
          <View style={isLandscape && styles.sideColumn}>
            {banner}
            {isLandscape && <View style={styles.chipSlot}>{chip}</View>}
            {isLandscape && panel}
          </View>
          <View
            testID="mapArea"
            style={styles.mapArea}
            onLayout={(event) => setVisibleArea(event.nativeEvent.layout)}
          >
            <RecordingNotices />
            <MapControls navigator={navigator} onZoom={zoomBy}>
              {!isLandscape && chip}
            </MapControls>
          </View>
          {!isLandscape && panel}
        </View>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sideColumn: {
    width: SIDE_COLUMN_WIDTH,
    pointerEvents: 'box-none',
  },
  chipSlot: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', pointerEvents: 'none' },
  mapArea: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
