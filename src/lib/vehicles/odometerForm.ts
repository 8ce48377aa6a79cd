import { z } from 'zod';
import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import type { FormDefinition } from '@/lib/forms/formField';
import { createOdometerField } from '@/lib/forms/numberFields';
import { roundReading } from './odometerReading';

/** Defines the form for a dashboard reading, which cannot be below `recordedDistanceM`. */
export function defineOdometerForm(
  formatter: NumberFormatter,
  odometerM: number,
  recordedDistanceM: number,
): FormDefinition<{ readingM: string }, { readingM: number }> {
  const { initialText, schema } = createOdometerField(formatter, odometerM);
  const recordedText = joinMeasurement(formatter.formatOdometer(recordedDistanceM));
  const unit = formatter.units.distance;
  return {
    defaultValues: { readingM: initialText },
    schema: z.object({
      readingM: schema.refine(
        (readingM) => roundReading(readingM, unit) >= roundReading(recordedDistanceM, unit),
        `Must be at least ${recordedText}, the distance of your recorded rides.`,
      ),
    }),
  };
}
