import { z } from 'zod';
import type { DateFormatter } from '@/lib/format/dateFormatter';
import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { createDateField } from '@/lib/forms/dateField';
import { createNoteField } from '@/lib/forms/noteField';
import {
  createCostField,
  createNumberField,
  createOdometerField,
  getVolumeRules,
} from '@/lib/forms/numberFields';
import type { CalendarDate } from '@/lib/models';
import { describeAboveTotal } from '@/lib/vehicles/odometerReading';
import type { FillUp } from './fillUp';
import { checkReading, type OdometerContext, type ReadingCheck } from './odometerRules';

type Formatter = NumberFormatter & DateFormatter;

/** The form holds text for everything but its switches. */
export type FillUpInput = {
  [Key in keyof FillUp]: FillUp[Key] extends boolean ? boolean : string;
};

export interface FillUpFormContext extends Omit<OdometerContext, 'distanceUnit'> {
  /** The reading that a new entry starts with. */
  initialOdometerM: number;
  today: CalendarDate;
}

export interface FillUpForm {
  defaultValues: FillUpInput;
  /** The date decides which entries limit the reading, so the schema depends on it. */
  createSchema(date: CalendarDate): z.ZodType<FillUp, FillUpInput>;
  /** Returns the reading in metres if its only fault is that it exceeds the total odometer. */
  getReadingAboveTotalM(readingText: string, date: CalendarDate): number | null;
}

export function defineFillUpForm(formatter: Formatter, context: FillUpFormContext): FillUpForm {
  const { editedEntry: entry, totalOdometerM } = context;
  const odometerContext = { ...context, distanceUnit: formatter.units.distance };
  const dateField = createDateField(entry?.date ?? null, context.today);
  const volumeField = createNumberField(
    formatter,
    entry?.volumeL ?? null,
    getVolumeRules(formatter),
  );
  const costField = createCostField(formatter, entry?.cost ?? null);
  const readingField = createOdometerField(formatter, entry?.odometerM ?? context.initialOdometerM);
  const noteField = createNoteField(entry?.note ?? null);

  return {
    defaultValues: {
      date: dateField.initialText,
      volumeL: volumeField.initialText,
      cost: costField.initialText,
      odometerM: readingField.initialText,
      fullTank: entry?.fullTank ?? true,
      hasMissedPreviousEntry: entry?.hasMissedPreviousEntry ?? false,
      note: noteField.initialText,
    },
    createSchema: (date) =>
      z.object({
        date: dateField.schema,
        volumeL: volumeField.schema,
        cost: costField.schema,
        odometerM: readingField.schema.transform((readingM, parseContext) => {
          const check = checkReading(readingM, date, odometerContext);
          if (check.kind === 'valid') return check.odometerM;
          parseContext.addIssue(describeFault(formatter, check, totalOdometerM));
          return z.NEVER;
        }),
        fullTank: z.boolean(),
        hasMissedPreviousEntry: z.boolean(),
        note: noteField.schema,
      }),
    getReadingAboveTotalM(readingText, date) {
      const readingM = readingField.schema.safeParse(readingText).data;
      if (readingM === undefined) return null;
      return checkReading(readingM, date, odometerContext).kind === 'aboveTotal' ? readingM : null;
    },
  };
}

function describeFault(
  formatter: Formatter,
  fault: Exclude<ReadingCheck, { kind: 'valid' }>,
  totalOdometerM: number,
): string {
  if (fault.kind === 'aboveTotal') return describeAboveTotal(formatter, totalOdometerM);
  const { formatOdometer, formatDate } = formatter;
  const { odometerM, date } = fault.neighbour;
  const bound = fault.kind === 'belowEarlier' ? 'at least' : 'at most';
  return `Must be ${bound} ${joinMeasurement(formatOdometer(odometerM))}, your ${formatDate(date, 'day')} fill-up.`;
}
