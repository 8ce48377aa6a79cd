import type { Ref } from 'react';
import type { ColorRole } from '@/constants/theme';
import type { Camera, Size } from '@/lib/geo/projection';
import type { LatLon } from '@/lib/models';

export interface MapLine {
  /** Keep the array's identity while the line is unchanged: renderers cache by it. */
  points: readonly LatLon[];
  color: ColorRole;
  width: number;
}

export interface MapMarker {
  position: LatLon;
  kind: 'start' | 'end';
}

export interface MapRendererHandle {
  /** Moves the camera at once, without a React render. */
  setCamera(camera: Camera): void;
}

/** What `MapView` needs from the component that draws the map. */
export interface MapRendererProps {
  ref?: Ref<MapRendererHandle>;
  size: Size;
  initialCamera: Camera;
  /** Drawn in order. Keep the order fixed and append only: Android overwrites on insertion. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  isInteractive: boolean;
  /** Reports the camera that a pan or pinch has produced. */
  onGesture?(camera: Camera): void;
}
