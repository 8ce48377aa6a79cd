import type { ReactElement } from 'react';
import { BackupImport } from '@/components/backup/BackupImport';
import { RideGate } from '@/components/backup/RideGate';
import { type ImportSource, useImportFiles } from '@/hooks/useImportFiles';
import { FuelLogImport } from './FuelLogImport';
import { GpxImport } from './GpxImport';
import { ImportError } from './ImportError';
import { ImportProgress } from './ImportProgress';

/** Shows the preview that suits the content of the files. */
export function FileImport({ source }: { source: ImportSource }): ReactElement {
  const state = useImportFiles(source);
  if (state.status === 'loading') return <ImportProgress title="Opening the file" />;
  if (state.status === 'error') return <ImportError error={state.error} />;
  if (state.kind === 'gpx') return <GpxImport files={state.files} />;
  if (state.kind === 'fuelLog') return <FuelLogImport file={state.files[0]} />;
  return (
    <RideGate>
      <BackupImport file={state.files[0]} />
    </RideGate>
  );
}
