import { z } from 'zod';
import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { convertToUnit } from '@/lib/format/units';
import type { FormDefinition } from '@/lib/forms/formField';
import { createOdometerField } from '@/lib/forms/numberFields';

/** Defines the form for a dashboard reading, which cannot be below `recordedDistanceM`. */
export function defineOdometerForm(
  formatter: NumberFormatter,
  odometerM: number,
  recordedDistanceM: number,
): FormDefinition<{ readingM: string }, { readingM: number }> {
  const { initialText, schema } = createOdometerField(formatter, odometerM);
  const recordedText = joinMeasurement(formatter.formatOdometer(recordedDistanceM));

  // The comparison uses the displayed precision, so that the distance in the message is accepted.
  function roundToUnit(distanceM: number): number {
    return Math.round(convertToUnit(distanceM, formatter.units.distance));
  }

  return {
    defaultValues: { readingM: initialText },
    schema: z.object({
      readingM: schema.refine(
        (readingM) => roundToUnit(readingM) >= roundToUnit(recordedDistanceM),
        `Must be at least ${recordedText}, the distance of your recorded rides.`,
      ),
    }),
  };
}
