import { z } from 'zod';

/** Creates the schema of a required name, which it trims. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(maxLength, `Keep the name to ${maxLength} characters or fewer.`);
}
