import type { CalendarDate } from '@/lib/models';
import { toCalendarDate } from '@/lib/time';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Returns the phone's calendar day. */
export function useToday(): CalendarDate {
  // Renders again on each return to the app, which may be days after the last render.
  useIsAppActive();
  return toCalendarDate(useServices().adapters.getNowMs());
}
