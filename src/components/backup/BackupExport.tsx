import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { describeFailure } from '@/components/import/describeFailure';
import { ImportProgress } from '@/components/import/ImportProgress';
import { goBack } from '@/hooks/goBack';
import { useBackupExport } from '@/hooks/useBackup';
import { useFormatter } from '@/hooks/useFormatter';
import { BackupFileCard } from './BackupFileCard';
import { CountTable } from './CountTable';

export function BackupExport(): ReactElement {
  const formatter = useFormatter();
  const { transfer, share } = useBackupExport();
  const { result: backup, error, fraction } = transfer;

  if (error) {
    return (
      <>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Nothing was exported"
          message={describeFailure(formatter, error)}
        />
        <ScreenFooter>
          <Button label="Try again" size="large" onPress={transfer.start} />
        </ScreenFooter>
      </>
    );
  }
  if (!backup) {
    return <ImportProgress title="Writing your backup" icon="tray-arrow-up" fraction={fraction} />;
  }
  return (
    <>
      <ScreenContent>
        <BackupFileCard fileName={backup.file.name} exportedAtMs={backup.exportedAtMs} />
        <Notice
          icon="information-outline"
          title="Check that the file arrived"
          message="Waywiser cannot tell whether it was saved. It is only a backup once it is somewhere other than this phone. Anyone with the file can see where you have ridden."
        >
          <Button
            label="Share again"
            icon="share-variant-outline"
            variant="outlined"
            isBusy={share.isPending}
            onPress={() => share.run(backup)}
          />
        </Notice>
        <CountTable columns={[{ title: 'In the file', counts: backup.counts }]} />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Done" size="large" onPress={goBack} />
      </ScreenFooter>
    </>
  );
}
