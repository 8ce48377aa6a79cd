import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { FillUp } from '@/lib/fuel/fillUp';
import { defineFillUpForm, type FillUpInput } from '@/lib/fuel/fillUpForm';
import { useFormatter } from './useFormatter';
import type { FillUpFormData } from './useFuelEntries';
import { useLiveOdometer } from './useLiveOdometer';
import { useToday } from './useToday';

interface FillUpFormState {
  form: UseFormReturn<FillUpInput, unknown, FillUp>;
  /** The refused reading, while updating the vehicle's odometer to it would make it valid. */
  readingAboveTotalM: number | null;
}

export function useFillUpForm({ vehicle, entries, editedEntry }: FillUpFormData): FillUpFormState {
  const totalOdometerM = useLiveOdometer(vehicle);
  // The total moves during a ride, but the prefilled text must keep its meaning.
  const [initialOdometerM] = useState(totalOdometerM);
  const { defaultValues, createSchema, getReadingAboveTotalM } = defineFillUpForm(useFormatter(), {
    entries,
    editedEntry,
    totalOdometerM,
    initialOdometerM,
    today: useToday(),
  });

  const form = useForm<FillUpInput, unknown, FillUp>({
    defaultValues,
    resolver: (input, context, options) =>
      zodResolver(createSchema(input.date))(input, context, options),
  });
  const { control, trigger, formState } = form;
  const [date, readingText] = useWatch({ control, name: ['date', 'odometerM'] });

  // The reading's limits depend on these, and react-hook-form only checks the field that changed.
  useEffect(() => {
    if (formState.isSubmitted) trigger('odometerM');
  }, [date, totalOdometerM, formState.isSubmitted, trigger]);

  const hasReadingError = formState.errors.odometerM !== undefined;
  return {
    form,
    readingAboveTotalM: hasReadingError ? getReadingAboveTotalM(readingText, date) : null,
  };
}
