import type { FileAdapter, FileReference, SqlDriver } from '@/adapters/types';
import {
  countStoredRecords,
  getIds,
  getRoutePointsSizeBytes,
  PAGE_SIZE,
  readBackupRecords,
} from '@/db/backupRepository';
import { getRoute } from '@/db/routeRepository';
import { listTrackPoints } from '@/db/trackPointRepository';
import {
  BACKUP_VERSION,
  type BackupRecord,
  type Collection,
  COLLECTIONS,
  type RecordCounts,
  sumCounts,
} from '@/lib/backup/backupFormat';
import { getPortableSettings } from '@/lib/backup/backupSettings';
import type { TrackPoint } from '@/lib/models';
import { toCalendarDate } from '@/lib/time';
import type { Services } from './createServices';
import {
  assertFreeSpace,
  assertNoRideInProgress,
  type Checkpoint,
  createCheckpoint,
  type TransferOptions,
} from './dataTransfer';

/** Sizes in the file, for the free space check: a track point with all its digits, any other record. */
const TRACK_POINT_SIZE_BYTES = 270;
const RECORD_SIZE_BYTES = 1000;
/** A stored `[lat,lon]` pair grows by at most this factor as `{"lat":…,"lon":…}`. */
const ROUTE_SIZE_RATIO = 2;

export interface ExportedBackup {
  file: FileReference;
  counts: RecordCounts;
  exportedAtMs: number;
}

type ExportServices = Pick<Services, 'adapters' | 'database' | 'settings'>;
type PageHandler = (records: object[]) => Promise<void>;

function toBackupPoint(rideId: string, point: TrackPoint): BackupRecord<'trackPoints'> {
  const { seq, lat, lon, speedMps, accuracyM, altitudeM, segment } = point;
  const timestamp = new Date(point.timestampMs).toISOString();
  return { rideId, seq, lat, lon, speedMps, accuracyM, altitudeM, timestamp, segment };
}

async function readTracks(sql: SqlDriver, handlePage: PageHandler): Promise<void> {
  for (const rideId of await getIds(sql, 'rides')) {
    let points: TrackPoint[] = [];
    do {
      const afterSeq = points.at(-1)?.seq ?? -1;
      points = await listTrackPoints(sql, rideId, { afterSeq, limit: PAGE_SIZE });
      await handlePage(points.map((point) => toBackupPoint(rideId, point)));
    } while (points.length === PAGE_SIZE);
  }
}

async function readRoutes(sql: SqlDriver, handlePage: PageHandler): Promise<void> {
  for (const routeId of await getIds(sql, 'routes')) {
    const route = await getRoute(sql, routeId);
    await handlePage(route ? [route] : []);
  }
}

function readCollection(
  sql: SqlDriver,
  collection: Collection,
  handlePage: PageHandler,
): Promise<void> {
  if (collection === 'trackPoints') return readTracks(sql, handlePage);
  if (collection === 'routes') return readRoutes(sql, handlePage);
  return readBackupRecords(sql, collection, handlePage);
}

/** Writes `header` and every collection as one JSON object, with one record a line. */
async function writeBackup(
  sql: SqlDriver,
  files: FileAdapter,
  file: FileReference,
  header: object,
  checkpoint: Checkpoint,
): Promise<RecordCounts> {
  await assertNoRideInProgress(sql);
  const counts = await countStoredRecords(sql);
  const totalCount = sumCounts(counts);
  await assertFreeSpace(
    files,
    counts.trackPoints * TRACK_POINT_SIZE_BYTES +
      (totalCount - counts.trackPoints) * RECORD_SIZE_BYTES +
      (await getRoutePointsSizeBytes(sql)) * ROUTE_SIZE_RATIO,
  );

  let writtenCount = 0;
  await files.appendText(file, JSON.stringify(header).slice(0, -'}'.length));
  for (const collection of COLLECTIONS) {
    let separator = '\n';
    await files.appendText(file, `,\n"${collection}":[`);
    await readCollection(sql, collection, async (records) => {
      if (records.length > 0) {
        const lines = records.map((record) => JSON.stringify(record));
        await files.appendText(file, separator + lines.join(',\n'));
        separator = ',\n';
        writtenCount += records.length;
      }
      await checkpoint(writtenCount / totalCount);
    });
    await files.appendText(file, '\n]');
  }
  await files.appendText(file, '}\n');
  return counts;
}

/** Writes a snapshot of all data to a temporary file, which is deleted if anything fails. */
export async function exportBackup(
  { adapters, database, settings }: ExportServices,
  options: TransferOptions = {},
): Promise<ExportedBackup> {
  const { files } = adapters;
  const exportedAtMs = adapters.getNowMs();
  const header = {
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAtMs).toISOString(),
    settings: getPortableSettings(settings.store.getState()),
  };
  // The file is created and deleted within the operation, because a cancelled export may still be
  // running when the next one asks for the same name.
  return database.read(async (sql) => {
    const file = await files.createTemporaryFile(
      `Waywiser backup ${toCalendarDate(exportedAtMs)}.json`,
    );
    try {
      const counts = await writeBackup(sql, files, file, header, createCheckpoint(options));
      return { file, counts, exportedAtMs };
    } catch (error) {
      await files.deleteTemporaryFile(file);
      throw error;
    }
  });
}

/**
 * Opens the share sheet and notes the time of the export. The sheet does not report whether the
 * file was saved, and its recipient may read it later, so the file stays until the next launch.
 */
export async function shareBackup(
  { adapters, settings }: ExportServices,
  { file, exportedAtMs }: ExportedBackup,
): Promise<void> {
  await adapters.files.shareFile(file, 'application/json');
  await settings.update({ lastExportAtMs: exportedAtMs });
}
