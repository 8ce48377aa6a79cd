import type { DateFormatter } from '@/lib/format/dateFormatter';
import { formatCount, joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import type { MaintenanceTask } from '@/lib/models';
import { roundReading } from '@/lib/vehicles/odometerReading';
import type { IntervalProgress, TaskProgress } from './taskProgress';

/** Longer periods are given in months. */
const MAX_PERIOD_IN_DAYS = 60;
const MEAN_DAYS_PER_MONTH = 365.25 / 12;

function formatPeriod(formatter: NumberFormatter, dayCount: number): string {
  return dayCount <= MAX_PERIOD_IN_DAYS
    ? formatCount(formatter, dayCount, 'day')
    : formatCount(formatter, Math.round(dayCount / MEAN_DAYS_PER_MONTH), 'month');
}

/** Returns "due in 120 km", "due today" or "overdue by 3 days". */
export function describeRemainder(formatter: NumberFormatter, progress: IntervalProgress): string {
  const prefix = progress.status === 'overdue' ? 'overdue by' : 'due in';
  if (progress.kind === 'time') {
    const dayCount = Math.abs(progress.remainingDays);
    return dayCount === 0 ? 'due today' : `${prefix} ${formatPeriod(formatter, dayCount)}`;
  }
  const distanceM = Math.abs(progress.remainingM);
  if (roundReading(distanceM, formatter.units.distance) === 0) return 'due now';
  return `${prefix} ${joinMeasurement(formatter.formatOdometer(distanceM))}`;
}

/** Returns "Chain lube due in 120 km". */
export function describeTask(
  formatter: NumberFormatter,
  { task, intervals }: TaskProgress,
): string {
  return `${task.name} ${describeRemainder(formatter, intervals[0])}`;
}

/** Returns "at 12,600 km or on 9 Mar 2027". */
export function describeDuePoint(
  formatter: NumberFormatter & DateFormatter,
  intervals: readonly IntervalProgress[],
): string {
  return intervals
    .map((progress) =>
      progress.kind === 'time'
        ? `on ${formatter.formatDate(progress.dueDate, 'dayYear')}`
        : `at ${joinMeasurement(formatter.formatOdometer(progress.dueOdometerM))}`,
    )
    .join(' or ');
}

/** Returns "Every 6,000 km or 12 months". */
export function describeIntervals(
  formatter: NumberFormatter,
  { intervalM, intervalMonths }: Pick<MaintenanceTask, 'intervalM' | 'intervalMonths'>,
): string {
  const parts: string[] = [];
  if (intervalM !== null) parts.push(joinMeasurement(formatter.formatOdometer(intervalM)));
  if (intervalMonths !== null) parts.push(formatCount(formatter, intervalMonths, 'month'));
  return `Every ${parts.join(' or ')}`;
}
