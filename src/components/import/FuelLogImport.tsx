import type { ReactElement } from 'react';
import type { FileReference } from '@/adapters/types';
import { useFuelLogFile } from '@/hooks/useFuelLogImport';
import { FuelLogMerge } from './FuelLogMerge';
import { ImportError } from './ImportError';
import { ImportProgress } from './ImportProgress';

/** The content and footer of "Import data" for a CSV file, from reading it to the result. */
export function FuelLogImport({ file }: { file: FileReference }): ReactElement {
  const { result: input, error } = useFuelLogFile(file);
  if (error) return <ImportError error={error} />;
  if (!input) return <ImportProgress title="Reading the fuel log" />;
  return <FuelLogMerge {...input} fileName={file.name} />;
}
