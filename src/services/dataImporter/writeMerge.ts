import type { FileAdapter, FileReference, SqlDriver } from '@/adapters/types';
import { deferForeignKeys } from '@/db/backupRepository';
import { insertFuelEntry } from '@/db/fuelEntryRepository';
import { insertMaintenanceRecord, insertMaintenanceTask } from '@/db/maintenanceRepository';
import { insertRide, updateRide } from '@/db/rideRepository';
import { insertRoute } from '@/db/routeRepository';
import { insertTrackPoints } from '@/db/trackPointRepository';
import { listTrackSamples } from '@/db/trackSampleRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import type { BackupRecord } from '@/lib/backup/backupFormat';
import { createDamageError } from '@/lib/backup/backupParser';
import type { MergePlan } from '@/lib/backup/mergePlan';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import type { Ride, Route, TrackPoint } from '@/lib/models';
import type { Checkpoint } from '@/services/dataTransfer';
import { readBackup } from './readBackup';

/** A thumbnail is drawn from about this many evenly spaced points of its track. */
const THUMBNAIL_SAMPLE_COUNT = 200;
/** The part of the progress bar for reading and storing points; thumbnails take the rest. */
const POINTS_PROGRESS_FRACTION = 0.8;

interface MergeContext {
  sql: SqlDriver;
  files: FileAdapter;
  file: FileReference;
  plan: MergePlan;
  checkpoint: Checkpoint;
}

async function insertSmallRecords({ sql, plan, checkpoint }: MergeContext): Promise<void> {
  async function insertAll<Row>(
    rows: readonly Row[],
    insert: (sql: SqlDriver, row: Row) => Promise<void>,
  ): Promise<void> {
    for (const row of rows) {
      await insert(sql, row);
      await checkpoint(0);
    }
  }
  const { newRecords } = plan;
  await insertAll(newRecords.vehicles, insertVehicle);
  await insertAll(newRecords.rides, insertSavedRide);
  await insertAll(newRecords.fuelEntries, insertFuelEntry);
  await insertAll(newRecords.maintenanceTasks, insertMaintenanceTask);
  await insertAll(newRecords.maintenanceRecords, insertMaintenanceRecord);
}

function insertSavedRide(sql: SqlDriver, ride: Ride): Promise<void> {
  return insertRide(sql, ride, { isSaved: true, thumbnail: '' });
}

function toTrackPoint(record: BackupRecord<'trackPoints'>): TrackPoint {
  const { seq, segment, lat, lon, accuracyM, speedMps, altitudeM } = record;
  const timestampMs = Date.parse(record.timestamp);
  return { seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM };
}

/** Points may come in any order, so only the table's primary key can find a repeated `seq`. */
function rethrowRepeatedSeq(error: unknown): never {
  const isRepeated = String(error).includes('UNIQUE constraint failed');
  throw isRepeated ? createDamageError('two track points of a ride have the same “seq”') : error;
}

/** Reads the file again, and stores the new routes and the points of new rides chunk by chunk. */
async function insertPoints({ sql, files, file, plan, checkpoint }: MergeContext): Promise<void> {
  const newRideIds = new Set(plan.newRecords.rides.map(({ id }) => id));
  const newRouteIds = new Set(plan.newRecords.routes.map(({ id }) => id));
  const pointsByRideId = new Map<string, TrackPoint[]>();
  const routes: Route[] = [];

  function collectPoint(record: BackupRecord<'trackPoints'>): void {
    if (!newRideIds.has(record.rideId)) return;
    const points = pointsByRideId.get(record.rideId);
    if (points) points.push(toTrackPoint(record));
    else pointsByRideId.set(record.rideId, [toTrackPoint(record)]);
  }

  function collectRoute(route: Route): void {
    if (newRouteIds.has(route.id)) routes.push(route);
  }

  const handlers = { trackPoints: collectPoint, routes: collectRoute };
  await readBackup(files, file, handlers, async (fraction) => {
    const progress = fraction * POINTS_PROGRESS_FRACTION;
    await checkpoint(progress);
    for (const [rideId, points] of pointsByRideId) {
      await insertTrackPoints(sql, rideId, points).catch(rethrowRepeatedSeq);
      await checkpoint(progress);
    }
    pointsByRideId.clear();
    for (const route of routes.splice(0)) {
      await insertRoute(sql, route);
      await checkpoint(progress);
    }
  });
}

async function writeThumbnails({ sql, plan, checkpoint }: MergeContext): Promise<void> {
  const { rides } = plan.newRecords;
  for (const [rideIndex, { id }] of rides.entries()) {
    const samples = await listTrackSamples(sql, id, THUMBNAIL_SAMPLE_COUNT);
    await updateRide(sql, id, { thumbnail: encodeThumbnail(samples) });
    await checkpoint(1 - (1 - POINTS_PROGRESS_FRACTION) * (1 - rideIndex / rides.length));
  }
}

/** Stores what `plan` adds. The caller has opened the transaction. */
export async function writeMerge(context: MergeContext): Promise<void> {
  // Rides are stored before the routes that they refer to.
  await deferForeignKeys(context.sql);
  await insertSmallRecords(context);
  const { trackPoints, routes } = context.plan.newCounts;
  if (trackPoints > 0 || routes > 0) await insertPoints(context);
  await writeThumbnails(context);
}
