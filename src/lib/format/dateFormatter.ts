import { parseWallClock } from '@/lib/time';
import type { Locale } from './locale';

const DATE_STYLES = {
  /** 08:52 */
  time: { minute: '2-digit' },
  /** 9 Jan */
  day: { day: 'numeric', month: 'short' },
  /** 9 Jan 2027 */
  dayYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 9 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sat 9 Jan 2027 */
  weekdayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** J */
  monthInitial: { month: 'narrow' },
  /** Jan */
  month: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} as const;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Formats the digits of an ISO month, date or date and time, whatever the phone's time zone. */
  formatDate(isoText: string, style: DateStyle): string;
}

export function createDateFormatter(locale: Locale): DateFormatter {
  const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const clockOptions = locale.uses24HourClock
    ? ({ hour: '2-digit', hourCycle: 'h23' } as const)
    : ({ hour: 'numeric', hourCycle: 'h12' } as const);

  return {
    formatDate(isoText, style) {
      formatsByStyle[style] ??= new Intl.DateTimeFormat(locale.languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
        ...(style === 'time' && clockOptions),
      });
      return formatsByStyle[style].format(parseWallClock(isoText));
    },
  };
}
