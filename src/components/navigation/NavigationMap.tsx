import { type ReactElement, type RefObject, useEffect, useMemo, useRef } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';
import type { MapHandle, MapLine, MapMarker } from '@/adapters/mapTypes';
import { MapView } from '@/components/map/MapView';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { wrapDegrees } from '@/lib/geo/distance';
import type { Camera, Point } from '@/lib/geo/projection';
import { getScreenPoint } from '@/lib/map/mapLayer';
import { getFollowTransition, getStartTransition } from '@/lib/navigation/followCamera';
import type { RouteDrawing } from '@/lib/navigation/routeDrawing';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { type MarkerPose, RESTING_POSE, RiderMarker, type RiderMarkerHandle } from './RiderMarker';

const BEHIND_STYLE = { color: 'outline', width: 8 } as const;
const AHEAD_STYLE = { color: 'routeLine', width: 10 } as const;
/** The rider is drawn low, since the road ahead matters most, but clear of the Recenter chip. */
const ROAD_BEHIND_FRACTION = 0.22;
const MIN_ROAD_BEHIND_HEIGHT = 104;

interface NavigationMapProps {
  mapRef: RefObject<MapHandle | null>;
  navigator: RouteNavigator;
  /** The part of the screen that the banner and the panel leave uncovered. */
  visibleArea: LayoutRectangle;
}

/** What is ahead is drawn last, so it covers an earlier pass over the same road. */
function toMapLines({ farBehind, nearBehind, nearAhead, farAhead }: RouteDrawing): MapLine[] {
  return [
    { points: farBehind, ...BEHIND_STYLE },
    { points: nearBehind, ...BEHIND_STYLE },
    { points: nearAhead, ...AHEAD_STYLE },
    { points: farAhead, ...AHEAD_STYLE },
  ];
}

function getRiderPoint({ x, y, width, height }: LayoutRectangle): Point {
  const roadBehindHeight = Math.max(MIN_ROAD_BEHIND_HEIGHT, height * ROAD_BEHIND_FRACTION);
  return { x: x + width / 2, y: y + height - roadBehindHeight };
}

function getMarkerPose(riderCamera: Camera, mapCamera: Camera): MarkerPose {
  const rotationDeg = wrapDegrees(riderCamera.headingDeg - mapCamera.headingDeg);
  return { ...getScreenPoint(riderCamera.center, mapCamera), rotationDeg };
}

/** The route and the rider. Each fix moves the camera or, while following is suspended, the marker. */
export function NavigationMap({
  mapRef,
  navigator,
  visibleArea,
}: NavigationMapProps): ReactElement {
  const { store, route } = navigator;
  const markerRef = useRef<RiderMarkerHandle>(null);
  const isVisible = useIsScreenVisible();
  const drawing = useStore(store, (state) => state.drawing);
  const match = useStore(store, (state) => state.guidance?.match);
  const isFollowing = useStore(store, (state) => state.recenterCountdownS === null);
  const transition = useMemo(
    () => (match ? getFollowTransition(match) : getStartTransition(route.line)),
    [match, route],
  );

  useEffect(() => {
    const map = mapRef.current;
    if (map === null) return;
    if (!isVisible) return map.stopCamera();
    if (isFollowing) map.animateCamera(transition);
    const pose = isFollowing ? RESTING_POSE : getMarkerPose(transition.camera, map.getCamera());
    markerRef.current?.moveTo(pose, transition.durationMs);
  }, [mapRef, transition, isFollowing, isVisible]);

  function handleCameraChange(camera: Camera): void {
    if (!isFollowing) markerRef.current?.moveTo(getMarkerPose(transition.camera, camera), 0);
  }

  const { points } = route.line;
  const markers: MapMarker[] = [{ kind: 'end', position: points[points.length - 1] }];
  const riderPoint = getRiderPoint(visibleArea);

  return (
    <>
      <MapView
        ref={mapRef}
        isInteractive
        lines={toMapLines(drawing)}
        markers={markers}
        viewport={{ ...visibleArea, focusPoint: riderPoint }}
        getInitialCamera={() => transition.camera}
        onGesture={navigator.suspendFollowing}
        onCameraChange={handleCameraChange}
      />
      {match && <RiderMarker ref={markerRef} restingPoint={riderPoint} />}
    </>
  );
}
