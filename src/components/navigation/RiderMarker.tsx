import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import type { Point } from '@/lib/geo/projection';

const MARKER_SIZE = 60;
const HALO_OPACITY = 0.25;
/** An arrowhead that points up, around the origin. */
const ARROW_PATH = 'M0 -21L16 17L0 8L-16 17Z';

/** Screen points from the marker's resting point, and a clockwise rotation. */
export interface MarkerPose extends Point {
  rotationDeg: number;
}

export const RESTING_POSE: MarkerPose = { x: 0, y: 0, rotationDeg: 0 };

export interface RiderMarkerHandle {
  moveTo(pose: MarkerPose, durationMs: number): void;
}

interface RiderMarkerProps {
  ref: Ref<RiderMarkerHandle>;
  restingPoint: Point;
}

/** A view above the map, since native markers neither rotate on iOS nor move smoothly. */
export function RiderMarker({ ref, restingPoint }: RiderMarkerProps): ReactElement {
  const colors = useColors();
  const pose = useSharedValue({ ...RESTING_POSE });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, rotationDeg } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }] };
  });

  useImperativeHandle(ref, () => ({
    moveTo: (target, duration) =>
      pose.set(
        duration > 0 ? withTiming({ ...target }, { duration, easing: Easing.linear }) : target,
      ),
  }));

  const radius = MARKER_SIZE / 2;
  const position = { left: restingPoint.x - radius, top: restingPoint.y - radius };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.marker, position, animatedStyle]}
    >
      <Svg
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        viewBox={`${-radius} ${-radius} ${MARKER_SIZE} ${MARKER_SIZE}`}
      >
        <Circle r={radius} fill={colors.primary} opacity={HALO_OPACITY} />
        <Path
          d={ARROW_PATH}
          fill={colors.onSurface}
          stroke={colors.background}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'none' } });
