import { z } from 'zod';
import { type CalendarDate, type IsoDateTime, type LatLon, VEHICLE_TYPES } from '@/lib/models';
import { toCalendarDate, toLocalIsoDateTime } from '@/lib/time';
import { MAX_FUEL_VOLUME_L, MAX_ODOMETER_M, MAX_VEHICLE_NAME_LENGTH } from '@/lib/vehicles/limits';

export const BACKUP_VERSION = 1;

const UTC_MIDNIGHT = /T00:00:00(\.0+)?Z$/;
const NUMERIC_OFFSET = /[+-]\d\d:\d\d$/;

const MAX_LAT_DEG = 90;
const MAX_LON_DEG = 180;

/** A time without a numeric offset is converted to the phone's time zone. */
function toRideDateTime(isoText: string): IsoDateTime {
  return NUMERIC_OFFSET.test(isoText) ? isoText : toLocalIsoDateTime(Date.parse(isoText));
}

/** UTC midnight is how JavaScript writes a date that has no time, so its digits are the day. */
function toEntryDate(isoText: string): CalendarDate {
  const isUtcInstant = isoText.endsWith('Z') && !UTC_MIDNIGHT.test(isoText);
  return isUtcInstant ? toCalendarDate(Date.parse(isoText)) : isoText.split('T')[0];
}

function isPosition(value: unknown): value is LatLon {
  const { lat, lon } = (value ?? {}) as Record<string, unknown>;
  if (typeof lat !== 'number' || typeof lon !== 'number') return false;
  return Math.abs(lat) <= MAX_LAT_DEG && Math.abs(lon) <= MAX_LON_DEG;
}

/** A route is validated in one step, and a schema for each point takes many times as long. */
const routePoints = z.custom<LatLon[]>(
  (value) => Array.isArray(value) && value.length >= 2 && value.every(isPosition),
);

/** `Date.parse` reads a time without an offset as the phone's local time. */
const dateTime = z.iso.datetime({ offset: true, local: true });
export const dateOrTimeSchema = z.union([z.iso.date(), dateTime]);

const id = z.string().min(1);
const quantity = z.number().nonnegative();
const optionalQuantity = quantity.nullable().default(null);
/** Stored as a receiver or a GPX file gave it, which may be negative. */
const optionalReading = z.number().nullable().default(null);
const optionalText = z.string().nullable().default(null);
const nonNegativeInteger = z.int().nonnegative();
const rideDateTime = dateTime.transform(toRideDateTime);
const entryDate = dateOrTimeSchema.transform(toEntryDate);

/** The records of a backup by the key of their array, in the order in which export writes them. */
export const RECORD_SCHEMAS = {
  vehicles: z.object({
    id,
    name: z.string().trim().min(1).max(MAX_VEHICLE_NAME_LENGTH),
    type: z.enum(VEHICLE_TYPES),
    motorised: z.boolean(),
    startOdometerM: quantity.max(MAX_ODOMETER_M),
    odometerReadAt: dateOrTimeSchema.nullable().default(null),
    tankCapacityL: optionalQuantity,
    archived: z.boolean(),
    createdAt: dateOrTimeSchema,
  }),
  rides: z.object({
    id,
    vehicleId: id,
    title: optionalText,
    note: optionalText,
    startedAt: rideDateTime,
    endedAt: rideDateTime,
    distanceM: quantity,
    movingTimeS: quantity,
    totalTimeS: quantity,
    maxSpeedMps: quantity,
    avgSpeedMps: quantity,
    routeId: optionalText,
  }),
  // Nearly all records are track points, and a compiled schema is many times as fast.
  trackPoints: z.compile(
    z.object({
      rideId: id,
      seq: nonNegativeInteger,
      lat: z.number().min(-MAX_LAT_DEG).max(MAX_LAT_DEG),
      lon: z.number().min(-MAX_LON_DEG).max(MAX_LON_DEG),
      speedMps: optionalReading,
      accuracyM: quantity,
      altitudeM: optionalReading,
      timestamp: dateTime,
      segment: nonNegativeInteger,
    }),
  ),
  fuelEntries: z.object({
    id,
    vehicleId: id,
    date: entryDate,
    volumeL: z.number().positive().max(MAX_FUEL_VOLUME_L),
    cost: optionalQuantity,
    odometerM: quantity,
    fullTank: z.boolean(),
    hasMissedPreviousEntry: z.boolean().default(false),
    note: optionalText,
  }),
  routes: z.object({
    id,
    name: z.string(),
    points: routePoints,
    lengthM: quantity,
    importedAt: dateOrTimeSchema,
  }),
  maintenanceTasks: z
    .object({
      id,
      vehicleId: id,
      name: z.string().min(1),
      intervalM: z.number().positive().nullable().default(null),
      intervalMonths: z.int().positive().nullable().default(null),
      baselineDate: entryDate,
      baselineOdometerM: quantity,
    })
    .refine((task) => task.intervalM !== null || task.intervalMonths !== null, {
      path: ['intervalM'],
    }),
  maintenanceRecords: z.object({
    id,
    taskId: id,
    date: entryDate,
    odometerM: quantity,
    cost: optionalQuantity,
    note: optionalText,
  }),
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type BackupRecord<Key extends Collection> = z.output<(typeof RECORD_SCHEMAS)[Key]>;
export type RecordCounts = Record<Collection, number>;

/** The collections whose records have an id and a table of the same name. */
export type IdentifiedCollection = Exclude<Collection, 'trackPoints'>;

/** The collections that are small enough to hold in memory; tracks and routes are streamed. */
export type SmallCollection = Exclude<IdentifiedCollection, 'routes'>;
export type SmallRecords = { [Key in SmallCollection]: BackupRecord<Key>[] };

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

/** A version 1 file may leave out the other collections. */
export const REQUIRED_COLLECTIONS: readonly Collection[] = [
  'vehicles',
  'rides',
  'trackPoints',
  'fuelEntries',
  'routes',
];

/** What riders call one record of each collection. */
export const RECORD_NAMES: Record<Collection, string> = {
  vehicles: 'vehicle',
  rides: 'ride',
  trackPoints: 'track point',
  fuelEntries: 'fill-up',
  routes: 'route',
  maintenanceTasks: 'service reminder',
  maintenanceRecords: 'service record',
};

export function mapCollections<Value>(
  getValue: (collection: Collection) => Value,
): Record<Collection, Value> {
  const entries = COLLECTIONS.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries);
}

export function sumCounts(counts: RecordCounts): number {
  return COLLECTIONS.reduce((total, collection) => total + counts[collection], 0);
}
