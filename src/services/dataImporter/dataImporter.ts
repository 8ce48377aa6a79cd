import type { FileReference } from '@/adapters/types';
import { getStoredData } from '@/db/backupRepository';
import { sumCounts } from '@/lib/backup/backupFormat';
import { parseBackupSettings } from '@/lib/backup/backupSettings';
import { type BackupIndex, type MergePlan, planMerge } from '@/lib/backup/mergePlan';
import type { Services } from '@/services/createServices';
import {
  assertFreeSpace,
  assertNoRideInProgress,
  createCheckpoint,
  type TransferOptions,
} from '@/services/dataTransfer';
import { indexBackup } from './readBackup';
import { writeMerge } from './writeMerge';

/** Sizes in the database, for the free space check: a point of a track or route, any other record. */
const POINT_SIZE_BYTES = 70;
const RECORD_SIZE_BYTES = 1000;
/** A transaction's pages are in the write-ahead log and in the database at the same time. */
const COPY_COUNT = 2;

type ImportServices = Pick<Services, 'adapters' | 'database' | 'settings'>;

export interface BackupPreview {
  file: FileReference;
  index: BackupIndex;
  plan: MergePlan;
}

/** Validates a whole backup and plans its merge, without writing. */
export async function previewBackup(
  { adapters, database }: ImportServices,
  file: FileReference,
  options: TransferOptions = {},
): Promise<BackupPreview> {
  await database.read(assertNoRideInProgress);
  const index = await indexBackup(adapters.files, file, options);
  return { file, index, plan: planMerge(index, await database.read(getStoredData)) };
}

function estimateRequiredBytes({ newRecords, newCounts }: MergePlan): number {
  const routePointCount = newRecords.routes.reduce((total, route) => total + route.pointCount, 0);
  const pointBytes = (newCounts.trackPoints + routePointCount) * POINT_SIZE_BYTES;
  const recordBytes = (sumCounts(newCounts) - newCounts.trackPoints) * RECORD_SIZE_BYTES;
  return (pointBytes + recordBytes) * COPY_COUNT;
}

/**
 * Merges a previewed backup in one transaction, and resolves to the plan that it carried out.
 * If it rejects, nothing has changed.
 */
export async function importBackup(
  { adapters: { files }, database, settings }: ImportServices,
  { file, index }: BackupPreview,
  options: TransferOptions = {},
): Promise<MergePlan> {
  const checkpoint = createCheckpoint(options);
  const { plan, hadVehicles } = await database.write(async (sql) => {
    await assertNoRideInProgress(sql);
    // The data may have changed since the preview.
    const stored = await getStoredData(sql);
    const plan = planMerge(index, stored);
    await assertFreeSpace(files, estimateRequiredBytes(plan));
    await writeMerge({ sql, files, file, plan, checkpoint });
    await checkpoint(1);
    return { plan, hadVehicles: stored.ids.vehicles.size > 0 };
  });

  if (!hadVehicles) {
    const changes = {
      ...parseBackupSettings(index.settings, settings.store.getState()),
      // Every ride in the app is now also in this file.
      lastExportAtMs: Date.parse(index.exportedAt),
    };
    // The import is committed and the settings apply at once, even if they cannot be stored.
    await settings.update(changes).catch(() => undefined);
  }
  return plan;
}
