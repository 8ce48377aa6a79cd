import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { DateField, TextField } from '@/components/common/FormFields';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useSetOdometer } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { createOdometerField } from '@/lib/forms/numberFields';
import { isAboveOdometer, type ReadingInput } from '@/lib/maintenance/readingFields';
import type { VehicleWithTotals } from '@/lib/models';

interface ReadingFieldsProps {
  vehicle: VehicleWithTotals;
  dateLabel: string;
  odometerLabel: string;
}

/** The date and odometer of the enclosing `FormProvider`, with a fix for too high a reading. */
export function ReadingFields({
  vehicle,
  dateLabel,
  odometerLabel,
}: ReadingFieldsProps): ReactElement {
  const formatter = useFormatter();
  const odometerM = useLiveOdometer(vehicle);
  const setOdometer = useSetOdometer(vehicle.id);
  const { control, clearErrors } = useFormContext<ReadingInput>();
  const { field, fieldState } = useController({ control, name: 'odometerM' });
  const readingM = createOdometerField(formatter, null).schema.safeParse(field.value).data;

  return (
    <>
      <DateField control={control} name="date" label={dateLabel} />
      <TextField
        control={control}
        name="odometerM"
        label={odometerLabel}
        suffix={formatter.units.distance.symbol}
        inputMode="decimal"
      />
      {fieldState.invalid && readingM !== undefined && isAboveOdometer(readingM, odometerM) && (
        <Button
          label={`Update odometer to ${joinMeasurement(formatter.formatOdometer(readingM))}`}
          variant="tonal"
          isBusy={setOdometer.isPending}
          onPress={async () => {
            if (await setOdometer.run(readingM)) clearErrors('odometerM');
          }}
        />
      )}
    </>
  );
}
