import type { ReactElement } from 'react';
import { BackupExport } from '@/components/backup/BackupExport';
import { RideGate } from '@/components/backup/RideGate';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export default function ExportScreen(): ReactElement {
  return (
    <Screen>
      <BackHeader title="Export data" />
      <RideGate>
        <BackupExport />
      </RideGate>
    </Screen>
  );
}
