/** The records that the app stores. Quantities are SI; `lib/format` converts them for display. */

export interface LatLon {
  lat: number;
  lon: number;
}

/** An ISO 8601 date and time. */
export type IsoDateTime = string;

/** A calendar day, `yyyy-MM-dd`, with no time zone. */
export type CalendarDate = string;

export const VEHICLE_TYPES = ['motorcycle', 'car', 'scooter', 'bicycle', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export interface Vehicle {
  id: string;
  name: string;
  type: VehicleType;
  motorised: boolean;
  startOdometerM: number;
  /** When the dashboard reading that last moved `startOdometerM` was taken; null if none has. */
  odometerReadAt: IsoDateTime | null;
  tankCapacityL: number | null;
  archived: boolean;
  createdAt: IsoDateTime;
}

/** A vehicle with the sums over its saved rides. */
export interface VehicleWithTotals extends Vehicle {
  rideCount: number;
  appDistanceM: number;
  totalOdometerM: number;
}

export interface RideTotals {
  distanceM: number;
  movingTimeS: number;
  totalTimeS: number;
  maxSpeedMps: number;
  avgSpeedMps: number;
}

export interface Ride extends RideTotals {
  id: string;
  vehicleId: string;
  title: string | null;
  note: string | null;
  /** Carries the UTC offset of the place of recording, so its digits are the local time there. */
  startedAt: IsoDateTime;
  endedAt: IsoDateTime;
  routeId: string | null;
}

/** One position report of the location provider. Unknown values are null. */
export interface Fix extends LatLon {
  timestampMs: number;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  altitudeM: number | null;
}

export interface TrackPoint extends LatLon {
  seq: number;
  /** Increments after each pause; no distance is counted between segments. */
  segment: number;
  timestampMs: number;
  accuracyM: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export type RideState = 'idle' | 'recording' | 'autoPaused' | 'paused';

export interface FuelEntry {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  volumeL: number;
  cost: number | null;
  odometerM: number;
  fullTank: boolean;
  hasMissedPreviousEntry: boolean;
  note: string | null;
}

export interface Route {
  id: string;
  name: string;
  points: LatLon[];
  lengthM: number;
  importedAt: IsoDateTime;
}

export interface MaintenanceTask {
  id: string;
  vehicleId: string;
  name: string;
  /** At least one of the two intervals is set. */
  intervalM: number | null;
  intervalMonths: number | null;
  /** The intervals count from this date and reading until the task has a record. */
  baselineDate: CalendarDate;
  baselineOdometerM: number;
}

export interface MaintenanceRecord {
  id: string;
  taskId: string;
  date: CalendarDate;
  odometerM: number;
  cost: number | null;
  note: string | null;
}
