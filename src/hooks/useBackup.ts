import type { FileReference } from '@/adapters/types';
import type { MergePlan } from '@/lib/backup/mergePlan';
import { exportBackup, type ExportedBackup, shareBackup } from '@/services/dataExporter';
import {
  type BackupPreview,
  importBackup,
  previewBackup,
} from '@/services/dataImporter/dataImporter';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import { type Transfer, useImmediateTransfer, useImportTransfer } from './useTransfer';

/** Writes a backup on mount, then opens the share sheet. */
export function useBackupExport(): {
  transfer: Transfer<ExportedBackup>;
  share: Action<ExportedBackup>;
} {
  const services = useServices();
  const share = useAction((backup: ExportedBackup) => shareBackup(services, backup), {
    failureMessage: 'The file could not be shared. Try again.',
  });
  const transfer = useImmediateTransfer(async (options) => {
    const backup = await exportBackup(services, options);
    if (!options.signal?.aborted) void share.run(backup);
    return backup;
  });
  return { transfer, share };
}

export function useBackupPreview(file: FileReference): Transfer<BackupPreview> {
  const services = useServices();
  return useImmediateTransfer((options) => previewBackup(services, file, options));
}

export function useBackupImport(preview: BackupPreview): Transfer<MergePlan> {
  const services = useServices();
  return useImportTransfer((options) => importBackup(services, preview, options));
}
