import type { FileReference } from '@/adapters/types';
import type { MergePlan } from '@/lib/backup/mergePlan';
import { exportBackup, type ExportedBackup, shareBackup } from '@/services/dataExporter';
import {
  type BackupPreview,
  importBackup,
  previewBackup,
} from '@/services/dataImporter/dataImporter';
import { type Action, useAction } from './useAction';
import { useRefreshQueries } from './useRefreshQueries';
import { useServices } from './useServices';
import { type Transfer, useTransfer } from './useTransfer';

/** Writes a backup on mount, then opens the share sheet. */
export function useBackupExport(): {
  transfer: Transfer<ExportedBackup>;
  share: Action<ExportedBackup>;
} {
  const services = useServices();
  const share = useAction((backup: ExportedBackup) => shareBackup(services, backup), {
    failureMessage: 'The file could not be shared. Try again.',
  });
  const transfer = useTransfer(
    async (options) => {
      const backup = await exportBackup(services, options);
      if (!options.signal?.aborted) void share.run(backup);
      return backup;
    },
    { startsOnMount: true },
  );
  return { transfer, share };
}

export function useBackupPreview(file: FileReference): Transfer<BackupPreview> {
  const services = useServices();
  return useTransfer((options) => previewBackup(services, file, options), { startsOnMount: true });
}

export function useBackupImport(preview: BackupPreview): Transfer<MergePlan> {
  const services = useServices();
  const refreshQueries = useRefreshQueries();
  return useTransfer(async (options) => {
    const plan = await importBackup(services, preview, options);
    await refreshQueries();
    services.adapters.haptics.playSuccess();
    return plan;
  });
}
