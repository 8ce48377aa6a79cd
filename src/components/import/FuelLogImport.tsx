import { type ReactElement, useState } from 'react';
import type { FileReference } from '@/adapters/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useFuelLogFile } from '@/hooks/useFuelLogFile';
import { formatCount } from '@/lib/format/numberFormatter';
import type { ImportPlan } from '@/lib/fuelCsv/importPlan';
import { FuelImportPreview } from './FuelImportPreview';
import { FuelPlanCard } from './FuelPlanCard';
import { ImportError } from './ImportError';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

/** The content and footer of "Import data" for a CSV file, from reading it to the result. */
export function FuelLogImport({ file }: { file: FileReference }): ReactElement {
  const formatter = useFormatter();
  const { data, error } = useFuelLogFile(file);
  const [importedPlans, setImportedPlans] = useState<ImportPlan[] | null>(null);

  if (importedPlans) {
    const entryCount = importedPlans.flatMap((plan) => plan.newFillUps).length;
    return (
      <ImportResult
        title="Fuel log imported"
        message={`${formatCount(formatter, entryCount, 'fill-up')} added.`}
      >
        {importedPlans.map((plan, index) => (
          <FuelPlanCard key={index} plan={plan} />
        ))}
      </ImportResult>
    );
  }
  if (error) return <ImportError error={error} />;
  if (!data) return <ImportProgress title="Reading the fuel log" />;
  return <FuelImportPreview {...data} fileName={file.name} onImported={setImportedPlans} />;
}
