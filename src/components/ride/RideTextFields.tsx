import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@/components/common/FormFields';
import type { Ride } from '@/lib/models';
import type { RideDetails, RideFormInput } from '@/lib/rides/rideForm';
import { getDefaultRideTitle } from '@/lib/rides/rideTitle';

interface RideTextFieldsProps {
  control: Control<RideFormInput, unknown, RideDetails>;
  ride: Ride;
}

export function RideTextFields({ control, ride }: RideTextFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={getDefaultRideTitle(ride.startedAt)}
      />
      <TextField control={control} name="note" label="Note" placeholder="Add a note" multiline />
    </>
  );
}
