import { formatRFC3339 } from 'date-fns/formatRFC3339';
import type { CalendarDate, IsoDateTime } from './models';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

/** Formats an instant as the phone's local time with its numeric UTC offset. */
export function toLocalIsoDateTime(timestampMs: number): IsoDateTime {
  return formatRFC3339(timestampMs, { fractionDigits: 3 }).replace('Z', '+00:00');
}

/** Returns the phone's calendar day at an instant. */
export function toCalendarDate(timestampMs: number): CalendarDate {
  return toLocalIsoDateTime(timestampMs).slice(0, 'yyyy-MM-dd'.length);
}

/** Returns local noon of a calendar day; midnight does not exist on some daylight-saving days. */
export function parseCalendarDate(date: CalendarDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/**
 * Returns a `Date` whose UTC fields equal the digits of an ISO month, date or date and time.
 * Formatted in UTC, it shows the local time of the recording in any time zone.
 */
export function parseWallClock(isoText: string): Date {
  const [year, month, day = 1, hour = 0, minute = 0] = isoText.split(/[-T:]/, 5).map(Number);
  return new Date(Date.UTC(year, month - 1, day, hour, minute));
}
