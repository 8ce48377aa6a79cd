import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** The reminder shows once a ride has gone unexported this long, and as long after a dismissal. */
const REMINDER_INTERVAL_DAYS = 30;

export function isExportReminderDue(
  firstUnexportedRideAtMs: number | null,
  dismissedAtMs: number | null,
  nowMs: number,
): boolean {
  if (firstUnexportedRideAtMs === null) return false;
  const waitingSinceMs = Math.max(firstUnexportedRideAtMs, dismissedAtMs ?? -Infinity);
  return differenceInCalendarDays(nowMs, waitingSinceMs) >= REMINDER_INTERVAL_DAYS;
}

export function describeLastExport(lastExportAtMs: number | null, nowMs: number): string {
  if (lastExportAtMs === null) return 'Not exported yet';
  const ageDays = differenceInCalendarDays(nowMs, lastExportAtMs);
  if (ageDays <= 0) return 'Last export today';
  return ageDays === 1 ? 'Last export yesterday' : `Last export ${ageDays} days ago`;
}
