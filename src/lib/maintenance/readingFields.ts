import type { NumberFormatter } from '@/lib/format/numberFormatter';
import { createDateField } from '@/lib/forms/dateField';
import { type FormField, keepStoredValue } from '@/lib/forms/formField';
import { createOdometerField } from '@/lib/forms/numberFields';
import type { CalendarDate } from '@/lib/models';
import { describeAboveTotal, isAboveTotal } from '@/lib/vehicles/odometerReading';
import type { DatedReading } from './taskProgress';

export type ReadingInput = Record<keyof DatedReading, string>;

/** Creates the fields for when a task was done. They start at `stored`, or else at `now`. */
export function createReadingFields(
  formatter: NumberFormatter,
  stored: DatedReading | null,
  now: DatedReading,
): { date: FormField<CalendarDate>; odometerM: FormField<number> } {
  const initial = stored ?? now;
  const { initialText, schema } = createOdometerField(formatter, initial.odometerM);
  // A task that was done at a reading above the total would fall due late, by the difference.
  const limitedSchema = schema.refine(
    (readingM) => !isAboveTotal(readingM, now.odometerM, formatter.units.distance),
    describeAboveTotal(formatter, now.odometerM),
  );
  return {
    date: createDateField(initial.date, now.date),
    // A stored reading stays valid after a deleted ride has lowered the odometer.
    odometerM: keepStoredValue(initial.odometerM, initialText, limitedSchema),
  };
}
