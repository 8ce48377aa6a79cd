import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { METRES_PER_KILOMETRE } from '@/lib/format/units';
import { createDateField } from '@/lib/forms/dateField';
import { type FormField, keepStoredValue } from '@/lib/forms/formField';
import { createOdometerField } from '@/lib/forms/numberFields';
import type { CalendarDate } from '@/lib/models';
import type { DatedReading } from './taskProgress';

/** Covers the rounding of a reading to whole kilometres or miles. */
const READING_TOLERANCE_M = METRES_PER_KILOMETRE;

export type ReadingInput = Record<keyof DatedReading, string>;

/** A task that was done at such a reading would fall due late, by the difference. */
export function isAboveOdometer(readingM: number, odometerM: number): boolean {
  return readingM > odometerM + READING_TOLERANCE_M;
}

/** Creates the fields for when a task was done. They start at `stored`, or else at `now`. */
export function createReadingFields(
  formatter: NumberFormatter,
  stored: DatedReading | null,
  now: DatedReading,
): { date: FormField<CalendarDate>; odometerM: FormField<number> } {
  const initial = stored ?? now;
  const { initialText, schema } = createOdometerField(formatter, initial.odometerM);
  const limitedSchema = schema.refine(
    (readingM) => !isAboveOdometer(readingM, now.odometerM),
    `That is above this vehicle's odometer, ${joinMeasurement(formatter.formatOdometer(now.odometerM))}.`,
  );
  return {
    date: createDateField(initial.date, now.date),
    // A stored reading stays valid after a deleted ride has lowered the odometer.
    odometerM: keepStoredValue(initial.odometerM, initialText, limitedSchema),
  };
}
