import type { ReactElement } from 'react';
import { ListCard } from '@/components/common/Card';
import { IconCircle } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useFuelImportPreview } from '@/hooks/useFuelImportPreview';
import { type FuelImportInput, useFuelLogImport } from '@/hooks/useFuelLogImport';
import { formatCount } from '@/lib/format/numberFormatter';
import { isSelectable } from '@/lib/fuelCsv/importPlan';
import type { Vehicle } from '@/lib/models';
import { FuelLogSection } from './FuelLogSection';
import { FuelPlanCard } from './FuelPlanCard';
import { FuelQuestionCard } from './FuelQuestionCard';
import { ImportError } from './ImportError';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';

interface FuelLogMergeProps extends FuelImportInput {
  fileName: string;
}

/** The preview of a fuel log with the rider's choices, and then the result. */
export function FuelLogMerge({
  logFile,
  storedVehicles,
  fileName,
}: FuelLogMergeProps): ReactElement {
  const formatter = useFormatter();
  const { answers, logPreviews, error, setAnswer, setDestination } = useFuelImportPreview(
    logFile,
    storedVehicles,
  );
  const plans = logPreviews.flatMap(({ plan }) => plan ?? []);
  const entryCount = plans.flatMap((plan) => plan.newFillUps).length;
  const countText = formatCount(formatter, entryCount, 'fill-up');
  const transfer = useFuelLogImport(plans);

  if (transfer.result) {
    return (
      <ImportResult title="Fuel log imported" message={`${countText} added.`}>
        {transfer.result.map((plan, index) => (
          <FuelPlanCard key={index} plan={plan} isComplete />
        ))}
      </ImportResult>
    );
  }

  const questions = logFile.questions.filter(({ candidates }) => candidates.length > 1);
  if (error && questions.length === 0) return <ImportError error={error} />;

  /** Two logs cannot go to one vehicle, since each has its own odometer. */
  function listDestinationVehicles(logIndex: number): Vehicle[] {
    return storedVehicles
      .map(({ vehicle }) => vehicle)
      .filter((vehicle) => {
        const ownerIndex = logPreviews.findIndex(({ plan }) => plan?.vehicle === vehicle);
        return ownerIndex === -1 ? isSelectable(vehicle) : ownerIndex === logIndex;
      });
  }

  return (
    <ImportPreview
      transfer={transfer}
      subject={entryCount > 0 ? countText : ''}
      hasNothingNew={plans.length > 0 && entryCount === 0}
    >
      <ListCard>
        <ListRow
          leading={<IconCircle name="gas-station-outline" />}
          title={`${logFile.table.format.name} fuel log`}
          description={`${fileName} · ${formatCount(formatter, logFile.table.rows.length, 'row')}`}
        />
      </ListCard>
      {questions.map((question) => (
        <FuelQuestionCard
          key={question.key}
          question={question}
          answers={answers}
          onAnswer={setAnswer}
        />
      ))}
      {error instanceof Error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The file cannot be read that way"
          message={error.message}
        />
      )}
      {logPreviews.map((logPreview, index) => (
        <FuelLogSection
          key={index}
          {...logPreview}
          vehicles={listDestinationVehicles(index)}
          isOneOfSeveral={logPreviews.length > 1}
          onChangeDestination={(destination) => setDestination(index, destination)}
        />
      ))}
    </ImportPreview>
  );
}
