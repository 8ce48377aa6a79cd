import type { z } from 'zod';

/** Returns the messages that a form shows for `input`; none if it is valid. */
export function getErrorMessages<Input>(schema: z.ZodType<unknown, Input>, input: Input): string[] {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}
