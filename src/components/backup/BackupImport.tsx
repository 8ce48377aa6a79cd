import type { ReactElement } from 'react';
import type { FileReference } from '@/adapters/types';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { ImportError } from '@/components/import/ImportError';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportResult } from '@/components/import/ImportResult';
import { goBack } from '@/hooks/goBack';
import { useBackupImport, useBackupPreview } from '@/hooks/useBackup';
import { useFormatter } from '@/hooks/useFormatter';
import { sumCounts } from '@/lib/backup/backupFormat';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import type { BackupPreview } from '@/services/dataImporter/dataImporter';
import { BackupFileCard } from './BackupFileCard';
import { describeFailure } from './describeFailure';
import { MergeSummary } from './MergeSummary';

export function BackupImport({ file }: { file: FileReference }): ReactElement {
  const { result: preview, error, fraction } = useBackupPreview(file);
  if (error) return <ImportError error={error} />;
  if (!preview) return <ImportProgress title="Checking the backup" fraction={fraction} />;
  return <BackupMerge preview={preview} />;
}

function BackupMerge({ preview }: { preview: BackupPreview }): ReactElement {
  const formatter = useFormatter();
  const { start, cancel, isRunning, fraction, result, error } = useBackupImport(preview);
  const { file, index, plan } = preview;

  if (error instanceof UnsupportedFileError) return <ImportError error={error} />;
  if (isRunning) {
    return (
      <ImportProgress
        title="Importing the backup"
        message="Keep Waywiser open until this finishes. If you cancel, your data stays as it was."
        icon="tray-arrow-down"
        fraction={fraction}
        onCancel={cancel}
      />
    );
  }
  if (result) {
    return (
      <ImportResult title="Backup imported" message="Everything new in it is now in Waywiser.">
        <MergeSummary plan={result} isComplete />
      </ImportResult>
    );
  }

  const hasChanges = sumCounts(plan.newCounts) > 0 || plan.restoresSettings;
  return (
    <>
      <ScreenContent>
        {error && (
          <Notice
            icon="alert-circle-outline"
            tone="error"
            title="Nothing was imported"
            message={describeFailure(formatter, error)}
          />
        )}
        <BackupFileCard fileName={file.name} exportedAtMs={Date.parse(index.exportedAt)} />
        {!hasChanges && (
          <Notice
            icon="check-circle-outline"
            tone="positive"
            title="Nothing new to import"
            message="Everything in this backup is already in Waywiser."
          />
        )}
        <MergeSummary plan={plan} />
      </ScreenContent>
      <ScreenFooter>
        {hasChanges ? (
          <Button label="Import backup" icon="tray-arrow-down" size="large" onPress={start} />
        ) : (
          <Button label="Done" size="large" onPress={goBack} />
        )}
      </ScreenFooter>
    </>
  );
}
