import { z } from 'zod';

const MAX_ROUTE_NAME_LENGTH = 80;

/** Returns `text` on one line and within the length limit; empty if it is blank. */
export function normalizeRouteName(text: string): string {
  return (
    text
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, MAX_ROUTE_NAME_LENGTH)
      // The cut may leave half of a surrogate pair, or a space, at the end.
      .replace(/[ \ud800-\udbff]$/, '')
  );
}

export const routeNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_ROUTE_NAME_LENGTH, `Keep the name to ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`)
  .transform(normalizeRouteName);
