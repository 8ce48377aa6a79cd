import { z } from 'zod';
import type { CalendarDate } from '@/lib/models';
import { type FormField, keepStoredValue } from './formField';

/** Creates a field for a day up to `today`, which is also its default. */
export function createDateField(
  storedDate: CalendarDate | null,
  today: CalendarDate,
): FormField<CalendarDate> {
  const initialDate = storedDate ?? today;
  const schema = z.string().refine((date) => date <= today, 'Choose today or an earlier day.');
  return keepStoredValue(initialDate, initialDate, schema);
}
