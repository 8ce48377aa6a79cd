import { z } from 'zod';
import type { FormDefinition } from '@/lib/forms/formField';
import { createNoteField } from '@/lib/forms/noteField';
import { createOptionalTextField } from '@/lib/forms/optionalTextField';
import type { Ride } from '@/lib/models';

const MAX_TITLE_LENGTH = 100;

/** A ride below either limit was probably started by accident. */
const SHORT_RIDE_DISTANCE_M = 50;
const SHORT_RIDE_DURATION_S = 30;

export type RideFormInput = Record<'title' | 'note' | 'vehicleId', string>;
export type RideDetails = Pick<Ride, 'title' | 'note' | 'vehicleId'>;

export function defineRideForm(ride: Ride): FormDefinition<RideFormInput, RideDetails> {
  const title = createOptionalTextField(ride.title, 'title', MAX_TITLE_LENGTH);
  const note = createNoteField(ride.note);
  return {
    defaultValues: { title: title.initialText, note: note.initialText, vehicleId: ride.vehicleId },
    schema: z.object({ title: title.schema, note: note.schema, vehicleId: z.string() }),
  };
}

export function isShortRide(ride: Pick<Ride, 'distanceM' | 'totalTimeS'>): boolean {
  return ride.distanceM < SHORT_RIDE_DISTANCE_M || ride.totalTimeS < SHORT_RIDE_DURATION_S;
}
