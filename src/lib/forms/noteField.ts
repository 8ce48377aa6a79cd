import { z } from 'zod';
import { type FormField, keepStoredValue } from './formField';

export const MAX_NOTE_LENGTH = 2000;

const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer.`)
  .transform((text) => (text === '' ? null : text));

/** Creates a field that yields trimmed text, or null for blank text. */
export function createNoteField(storedNote: string | null): FormField<string | null> {
  return keepStoredValue(storedNote, storedNote ?? '', noteSchema);
}
