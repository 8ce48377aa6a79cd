import { z } from 'zod';
import type { NumberFormatter } from '@/lib/format/numberFormatter';
import type { FormDefinition } from '@/lib/forms/formField';
import { createNoteField } from '@/lib/forms/noteField';
import { createCostField } from '@/lib/forms/numberFields';
import type { MaintenanceRecord } from '@/lib/models';
import { createReadingFields } from './readingFields';
import type { DatedReading } from './taskProgress';

export type RecordDetails = Omit<MaintenanceRecord, 'id' | 'taskId'>;

/** Defines the form that edits `record`, or that marks a task done when `record` is null. */
export function defineRecordForm(
  formatter: NumberFormatter,
  record: MaintenanceRecord | null,
  now: DatedReading,
): FormDefinition<Record<keyof RecordDetails, string>, RecordDetails> {
  const { date, odometerM } = createReadingFields(formatter, record, now);
  const cost = createCostField(formatter, record?.cost ?? null);
  const note = createNoteField(record?.note ?? null);
  return {
    defaultValues: {
      date: date.initialText,
      odometerM: odometerM.initialText,
      cost: cost.initialText,
      note: note.initialText,
    },
    schema: z.object({
      date: date.schema,
      odometerM: odometerM.schema,
      cost: cost.schema,
      note: note.schema,
    }),
  };
}
