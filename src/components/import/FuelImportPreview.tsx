import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconCircle } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { goBack } from '@/hooks/goBack';
import { useDatabaseAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useFuelImportPreview } from '@/hooks/useFuelImportPreview';
import type { FuelImportInput } from '@/hooks/useFuelLogFile';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/format/numberFormatter';
import { type ImportPlan, isSelectable } from '@/lib/fuelCsv/importPlan';
import type { Vehicle } from '@/lib/models';
import { writeImportPlans } from '@/services/fuelLogImporter';
import { FuelLogSection } from './FuelLogSection';
import { FuelQuestionCard } from './FuelQuestionCard';
import { ImportError } from './ImportError';

interface FuelImportPreviewProps extends FuelImportInput {
  fileName: string;
  onImported(plans: ImportPlan[]): void;
}

export function FuelImportPreview({
  logFile,
  storedVehicles,
  fileName,
  onImported,
}: FuelImportPreviewProps): ReactElement {
  const formatter = useFormatter();
  const { adapters } = useServices();
  const { answers, logPreviews, error, setAnswer, setDestination } = useFuelImportPreview(
    logFile,
    storedVehicles,
  );
  const plans = logPreviews.flatMap(({ plan }) => plan ?? []);
  const importPlans = useDatabaseAction((sql) => writeImportPlans(sql, plans, adapters), {
    failureMessage: 'Nothing was imported. Check your free storage and try again.',
  });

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

  const entryCount = plans.flatMap((plan) => plan.newFillUps).length;
  const hasNothingNew = plans.length > 0 && entryCount === 0;
  return (
    <>
      <ScreenContent>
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
      </ScreenContent>
      <ScreenFooter>
        {hasNothingNew ? (
          <Button label="Nothing new to import" variant="outlined" size="large" onPress={goBack} />
        ) : (
          <Button
            label={
              entryCount > 0 ? `Import ${formatCount(formatter, entryCount, 'fill-up')}` : 'Import'
            }
            size="large"
            isDisabled={entryCount === 0}
            isBusy={importPlans.isPending}
            onPress={async () => (await importPlans.run()) && onImported(plans)}
          />
        )}
      </ScreenFooter>
    </>
  );
}
