import { createNameSchema } from '@/lib/forms/nameSchema';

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

export const routeNameSchema =
  createNameSchema(MAX_ROUTE_NAME_LENGTH).transform(normalizeRouteName);
