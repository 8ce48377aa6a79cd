import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { FormContent } from '@/components/common/FormContent';
import { VehicleChips } from '@/components/vehicle/VehicleChips';
import { updateRideDetails } from '@/db/rideRepository';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormScreen } from '@/hooks/useFormScreen';
import { useVehicles } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { Ride } from '@/lib/models';
import { defineRideForm } from '@/lib/rides/rideForm';
import { RideTextFields } from './RideTextFields';

export function RideForm({ ride }: { ride: Ride }): ReactElement {
  const distanceText = joinMeasurement(useFormatter().formatDistance(ride.distanceM));
  const vehicles = useVehicles().data?.filter(
    ({ id, archived }) => !archived || id === ride.vehicleId,
  );
  const form = useDefinedForm(defineRideForm(ride));
  const vehicleField = useController({ control: form.control, name: 'vehicleId' }).field;
  const formScreen = useFormScreen(
    form,
    (sql, details) => updateRideDetails(sql, { ...ride, ...details }),
    'Ride updated',
  );

  return (
    <FormContent {...formScreen}>
      <RideTextFields control={form.control} ride={ride} />
      <Field
        label="Vehicle"
        hint={`The ride’s ${distanceText} count towards this vehicle’s odometer.`}
      >
        <ChipGroup>
          <VehicleChips
            vehicles={vehicles ?? []}
            selectedId={vehicleField.value}
            onSelect={vehicleField.onChange}
          />
        </ChipGroup>
      </Field>
    </FormContent>
  );
}
