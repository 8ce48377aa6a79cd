import type { FormField } from './formField';
import { createOptionalTextField } from './optionalTextField';

export const MAX_NOTE_LENGTH = 2000;

export function createNoteField(storedNote: string | null): FormField<string | null> {
  return createOptionalTextField(storedNote, 'note', MAX_NOTE_LENGTH);
}
