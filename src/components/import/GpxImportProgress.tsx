import type { ReactElement } from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import type { GpxImportState } from '@/hooks/useGpxImport';
import { formatCount } from '@/lib/format/numberFormatter';
import { ImportProgress } from './ImportProgress';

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
  return (
    <ImportProgress
      title={state.step === 'reading' ? `Reading ${filesText}` : 'Importing'}
      fraction={'fraction' in state ? state.fraction : undefined}
      onCancel={onCancel}
    />
  );
}
