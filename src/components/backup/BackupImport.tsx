import type { ReactElement } from 'react';
import type { FileReference } from '@/adapters/types';
import { ImportError } from '@/components/import/ImportError';
import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportResult } from '@/components/import/ImportResult';
import { useBackupImport, useBackupPreview } from '@/hooks/useBackup';
import { sumCounts } from '@/lib/backup/backupFormat';
import type { BackupPreview } from '@/services/dataImporter/dataImporter';
import { BackupFileCard } from './BackupFileCard';
import { MergeSummary } from './MergeSummary';

export function BackupImport({ file }: { file: FileReference }): ReactElement {
  const { result: preview, error, fraction } = useBackupPreview(file);
  if (error) return <ImportError error={error} />;
  if (!preview) return <ImportProgress title="Reading the backup" fraction={fraction} />;
  return <BackupMerge preview={preview} />;
}

function BackupMerge({ preview }: { preview: BackupPreview }): ReactElement {
  const transfer = useBackupImport(preview);
  const { file, index, plan } = preview;

  if (transfer.result) {
    return (
      <ImportResult title="Backup imported" message="Everything new in it is now in Waywiser.">
        <MergeSummary plan={transfer.result} isComplete />
      </ImportResult>
    );
  }
  const hasNothingNew = sumCounts(plan.newCounts) === 0 && !plan.restoresSettings;
  return (
    <ImportPreview transfer={transfer} subject="backup" hasNothingNew={hasNothingNew}>
      <BackupFileCard fileName={file.name} exportedAtMs={Date.parse(index.exportedAt)} />
      <MergeSummary plan={plan} />
    </ImportPreview>
  );
}
