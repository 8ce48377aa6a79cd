import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { DateField, TextField } from '@/components/common/FormFields';
import { UpdateOdometerButton } from '@/components/vehicle/UpdateOdometerButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { createOdometerField } from '@/lib/forms/numberFields';
import type { ReadingInput } from '@/lib/maintenance/readingFields';
import type { VehicleWithTotals } from '@/lib/models';
import { isAboveTotal } from '@/lib/vehicles/odometerReading';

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
      {fieldState.invalid &&
        readingM !== undefined &&
        isAboveTotal(readingM, odometerM, formatter.units.distance) && (
          <UpdateOdometerButton
            vehicleId={vehicle.id}
            readingM={readingM}
            onUpdated={() => clearErrors('odometerM')}
          />
        )}
    </>
  );
}
