import type { ReactElement } from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import type { GpxImportState } from '@/hooks/useGpxImport';
import { formatCount } from '@/lib/format/numberFormatter';
import { ImportProgress, SavingProgress } from './ImportProgress';

interface GpxImportProgressProps {
  state: GpxImportState;
  fileCount: number;
  onCancel?(): void;
}

export function GpxImportProgress({
  state,
  fileCount,
  onCancel,
}: GpxImportProgressProps): ReactElement {
  const filesText = formatCount(useFormatter(), fileCount, 'GPX file');
  // A file is parsed in one step, so a single one has no progress to show.
  const fraction = fileCount > 1 && 'fraction' in state ? state.fraction : undefined;
  return state.step === 'reading' ? (
    <ImportProgress title={`Reading ${filesText}`} fraction={fraction} onCancel={onCancel} />
  ) : (
    <SavingProgress fraction={fraction} onCancel={onCancel} />
  );
}
