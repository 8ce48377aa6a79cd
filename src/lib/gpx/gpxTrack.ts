import type { LatLon } from '@/lib/models';

/** Values that the file omits, or that cannot be parsed, are null. */
export interface GpxPoint extends LatLon {
  timestampMs: number | null;
  altitudeM: number | null;
  speedMps: number | null;
}

/** A `trk` or `rte` element that forms a line. A `rte` has one segment. */
export interface GpxTrack {
  name: string;
  segments: GpxPoint[][];
  /** This app wrote the file, so the points have passed the recorder's filters already. */
  isOwnExport: boolean;
}

/** The `creator` attribute of the files that this app writes. */
export const GPX_CREATOR = 'Waywiser';

/** Seven decimals of a degree are about 1 cm. */
export const COORDINATE_FRACTION_DIGITS = 7;
