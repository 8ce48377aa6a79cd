import { z } from 'zod';
import { type FormField, keepStoredValue } from './formField';

/** Creates a field that yields trimmed text, or null for blank text. `noun` names it in its error. */
export function createOptionalTextField(
  storedText: string | null,
  noun: string,
  maxLength: number,
): FormField<string | null> {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Keep the ${noun} to ${maxLength} characters or fewer.`)
    .transform((text) => (text === '' ? null : text));
  return keepStoredValue(storedText, storedText ?? '', schema);
}
