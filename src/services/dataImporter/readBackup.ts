import type { FileAdapter, FileReference } from '@/adapters/types';
import {
  type BackupHeader,
  createBackupParser,
  type RecordHandlers,
} from '@/lib/backup/backupParser';
import type { BackupIndex } from '@/lib/backup/mergePlan';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { createCheckpoint, type TransferOptions } from '@/services/dataTransfer';

/** About 50 years of daily riding. */
const MAX_FILE_SIZE_GB = 16;
const BYTES_PER_GB = 1_000_000_000;

/** About 550 track points, which keeps one step far below the 100 ms limit for a block. */
const CHUNK_SIZE_BYTES = 128 * 1024;

/** Streams a backup's records to `handlers`, and awaits `afterChunk` before the next read. */
export async function readBackup(
  files: FileAdapter,
  file: FileReference,
  handlers: RecordHandlers,
  afterChunk: (fraction: number) => Promise<void>,
): Promise<BackupHeader> {
  if (file.sizeBytes > MAX_FILE_SIZE_GB * BYTES_PER_GB) {
    throw new UnsupportedFileError(`This file is larger than the limit of ${MAX_FILE_SIZE_GB} GB.`);
  }
  const parser = createBackupParser(handlers);
  let offsetBytes = 0;
  for (;;) {
    const bytes = await files.readBytes(file, offsetBytes, CHUNK_SIZE_BYTES);
    if (bytes.length === 0) return parser.end();
    parser.write(bytes);
    offsetBytes += bytes.length;
    await afterChunk(Math.min(1, offsetBytes / file.sizeBytes));
  }
}

/** Reads and validates every record of a backup, and keeps all but its points. */
export async function indexBackup(
  files: FileAdapter,
  file: FileReference,
  options: TransferOptions = {},
): Promise<BackupIndex> {
  const index: Omit<BackupIndex, keyof BackupHeader> = {
    vehicles: [],
    rides: [],
    fuelEntries: [],
    routes: [],
    maintenanceTasks: [],
    maintenanceRecords: [],
    pointCountsByRideId: new Map(),
  };
  const pointCounts = index.pointCountsByRideId;
  const handlers: Required<RecordHandlers> = {
    vehicles: (vehicle) => index.vehicles.push(vehicle),
    rides: (ride) => index.rides.push(ride),
    trackPoints: ({ rideId }) => pointCounts.set(rideId, (pointCounts.get(rideId) ?? 0) + 1),
    fuelEntries: (entry) => index.fuelEntries.push(entry),
    routes: ({ id, points }) => index.routes.push({ id, pointCount: points.length }),
    maintenanceTasks: (task) => index.maintenanceTasks.push(task),
    maintenanceRecords: (record) => index.maintenanceRecords.push(record),
  };
  const header = await readBackup(files, file, handlers, createCheckpoint(options));
  return { ...header, ...index };
}
