import { createContext, use } from 'react';
import type { DateFormatter } from '@/lib/format/dateFormatter';
import type { NumberFormatter } from '@/lib/format/numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns formatting functions for the phone's locale and the rider's units. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('FormatterContext has no provider');
  return formatter;
}
