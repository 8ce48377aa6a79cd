import { z } from 'zod';
import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { type FormDefinition, type FormField, keepStoredValue } from '@/lib/forms/formField';
import { createNameSchema } from '@/lib/forms/nameSchema';
import { createOptionalNumberField, getOdometerRules } from '@/lib/forms/numberFields';
import type { MaintenanceTask } from '@/lib/models';
import { MAX_ODOMETER_M } from '@/lib/vehicles/limits';
import { createReadingFields, type ReadingInput } from './readingFields';
import type { DatedReading } from './taskProgress';
import type { TaskSuggestion } from './taskSuggestions';

const MAX_TASK_NAME_LENGTH = 40;
const MAX_INTERVAL_MONTHS = 240;

type IntervalInput = Record<keyof TaskSuggestion, string>;
export type TaskDetails = Omit<MaintenanceTask, 'id' | 'vehicleId'>;

function createIntervalFields(
  formatter: NumberFormatter,
  initial: TaskSuggestion | null,
): { distance: FormField<number | null>; months: FormField<number | null> } {
  const maximumText = joinMeasurement(formatter.formatOdometer(MAX_ODOMETER_M));
  return {
    distance: createOptionalNumberField(formatter, initial?.intervalM ?? null, {
      ...getOdometerRules(formatter),
      isInRange: (intervalM) =>
        intervalM >= formatter.units.distance.size && intervalM <= MAX_ODOMETER_M,
      errorMessage: `Enter a distance from 1 to ${maximumText}.`,
    }),
    months: createOptionalNumberField(formatter, initial?.intervalMonths ?? null, {
      maxFractionDigits: 0,
      loneSeparatorRole: 'thousands',
      isInRange: (count) => Number.isInteger(count) && count >= 1 && count <= MAX_INTERVAL_MONTHS,
      errorMessage: `Enter whole months from 1 to ${MAX_INTERVAL_MONTHS}.`,
    }),
  };
}

/** Returns the text of the name and interval fields; blank for null. */
export function formatIntervalInput(
  formatter: NumberFormatter,
  initial: TaskSuggestion | null,
): IntervalInput {
  const { distance, months } = createIntervalFields(formatter, initial);
  return {
    name: initial?.name ?? '',
    intervalM: distance.initialText,
    intervalMonths: months.initialText,
  };
}

/** Defines the form that edits `task`, or that adds one when `task` is null. */
export function defineTaskForm(
  formatter: NumberFormatter,
  task: MaintenanceTask | null,
  now: DatedReading,
): FormDefinition<IntervalInput & ReadingInput, TaskDetails> {
  const nameSchema = createNameSchema(MAX_TASK_NAME_LENGTH);
  const { distance, months } = createIntervalFields(formatter, task);
  const baseline = createReadingFields(
    formatter,
    task && { date: task.baselineDate, odometerM: task.baselineOdometerM },
    now,
  );

  return {
    defaultValues: {
      ...formatIntervalInput(formatter, task),
      date: baseline.date.initialText,
      odometerM: baseline.odometerM.initialText,
    },
    schema: z
      .object({
        name: task ? keepStoredValue(task.name, task.name, nameSchema).schema : nameSchema,
        intervalM: distance.schema,
        intervalMonths: months.schema,
        date: baseline.date.schema,
        odometerM: baseline.odometerM.schema,
      })
      .refine(({ intervalM, intervalMonths }) => intervalM !== null || intervalMonths !== null, {
        path: ['intervalM'],
        error: 'Enter a distance, a time or both.',
      })
      .transform(({ date, odometerM, ...details }) => ({
        ...details,
        baselineDate: date,
        baselineOdometerM: odometerM,
      })),
  };
}
