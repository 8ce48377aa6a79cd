import type { Ref } from 'react';
import type { ColorRole } from '@/constants/theme';
import type { Camera, Point, Size } from '@/lib/geo/projection';
import type { LatLon } from '@/lib/models';
import type { CameraTransition } from '@/lib/navigation/interpolateCamera';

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

/** The part of a full-screen map that other views leave uncovered, in points from its top left. */
interface MapViewport extends Point, Size {
  /** Where the camera's centre is drawn. */
  focusPoint: Point;
}

export interface MapHandle {
  /** Starts `transition` from the current camera, replacing any that is running. */
  animateCamera(transition: CameraTransition): void;
  stopCamera(): void;
  getCamera(): Camera;
}

/** What `MapView` needs from the component that draws the map. */
export interface MapRendererProps {
  ref?: Ref<MapHandle>;
  size: Size;
  initialCamera: Camera;
  /** Drawn in order. Keep the order fixed and append only: Android overwrites on insertion. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  isInteractive: boolean;
  /** Omitted for a map in a card, which is wholly visible. */
  viewport?: MapViewport;
  /** Called repeatedly while the rider pans or pinches. */
  onGesture?(): void;
  /** Called for each frame of a transition or a gesture. */
  onCameraChange?(camera: Camera): void;
}
