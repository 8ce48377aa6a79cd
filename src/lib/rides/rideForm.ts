import { z } from 'zod';
import { type FormDefinition, keepStoredValue } from '@/lib/forms/formField';
import { createNoteField } from '@/lib/forms/noteField';
import type { Ride } from '@/lib/models';

const MAX_TITLE_LENGTH = 100;

/** A ride below either limit was probably started by accident. */
const SHORT_RIDE_DISTANCE_M = 50;
const SHORT_RIDE_DURATION_S = 30;

export type RideFormInput = Record<'title' | 'note' | 'vehicleId', string>;
export type RideDetails = Pick<Ride, 'title' | 'note' | 'vehicleId'>;

const titleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters or fewer.`)
  .transform((text) => (text === '' ? null : text));

export function defineRideForm(ride: Ride): FormDefinition<RideFormInput, RideDetails> {
  const title = keepStoredValue(ride.title, ride.title ?? '', titleSchema);
  const note = createNoteField(ride.note);
  return {
    defaultValues: { title: title.initialText, note: note.initialText, vehicleId: ride.vehicleId },
    schema: z.object({ title: title.schema, note: note.schema, vehicleId: z.string() }),
  };
}

export function isShortRide(ride: Pick<Ride, 'distanceM' | 'totalTimeS'>): boolean {
  return ride.distanceM < SHORT_RIDE_DISTANCE_M || ride.totalTimeS < SHORT_RIDE_DURATION_S;
}
