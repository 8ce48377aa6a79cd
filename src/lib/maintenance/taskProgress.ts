import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { CalendarDate, MaintenanceRecord, MaintenanceTask } from '@/lib/models';
import { parseCalendarDate, toCalendarDate } from '@/lib/time';

/** A task is due soon in the last fifth of its interval… */
const DUE_SOON_FRACTION = 0.2;
/** …but no earlier than this, so that a long interval does not warn for months. */
const MAX_DUE_SOON_DISTANCE_M = 1_000_000;
const MAX_DUE_SOON_DAYS = 30;

/** From least to most urgent. */
const TASK_STATUSES = ['ok', 'dueSoon', 'overdue'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

interface Urgency {
  status: TaskStatus;
  /** The part of the interval that has elapsed; above 1 when overdue. */
  fraction: number;
}

/** Progress through one of a task's intervals. The remainder is negative when overdue. */
export type IntervalProgress = Urgency &
  (
    | { kind: 'distance'; remainingM: number; dueOdometerM: number }
    | { kind: 'time'; remainingDays: number; dueDate: CalendarDate }
  );

export interface TaskProgress {
  task: MaintenanceTask;
  /** One or two intervals. The first is the more urgent, and decides the task's status. */
  intervals: IntervalProgress[];
}

export interface MaintenanceLog {
  tasks: MaintenanceTask[];
  /** Newest first. */
  records: MaintenanceRecord[];
}

/** A day and the odometer reading on it. */
export type DatedReading = Pick<MaintenanceRecord, 'date' | 'odometerM'>;

function getUrgency(interval: number, remainder: number, maxDueSoonRemainder: number): Urgency {
  const fraction = 1 - remainder / interval;
  if (remainder < 0) return { status: 'overdue', fraction };
  const isDueSoon = remainder <= Math.min(interval * DUE_SOON_FRACTION, maxDueSoonRemainder);
  return { status: isDueSoon ? 'dueSoon' : 'ok', fraction };
}

/** Sorts the most urgent first. */
function compareUrgency(first: Urgency, second: Urgency): number {
  const statusOrder = TASK_STATUSES.indexOf(second.status) - TASK_STATUSES.indexOf(first.status);
  return statusOrder || second.fraction - first.fraction;
}

function getDistanceProgress(intervalM: number, startM: number, nowM: number): IntervalProgress {
  const dueOdometerM = startM + intervalM;
  const remainingM = dueOdometerM - nowM;
  const urgency = getUrgency(intervalM, remainingM, MAX_DUE_SOON_DISTANCE_M);
  return { kind: 'distance', remainingM, dueOdometerM, ...urgency };
}

function getTimeProgress(
  intervalMonths: number,
  startDate: CalendarDate,
  today: CalendarDate,
): IntervalProgress {
  const startDay = parseCalendarDate(startDate);
  const dueDay = addMonths(startDay, intervalMonths);
  const intervalDays = differenceInCalendarDays(dueDay, startDay);
  const remainingDays = differenceInCalendarDays(dueDay, parseCalendarDate(today));
  const urgency = getUrgency(intervalDays, remainingDays, MAX_DUE_SOON_DAYS);
  return { kind: 'time', remainingDays, dueDate: toCalendarDate(dueDay.getTime()), ...urgency };
}

/** Returns the progress of every task at `now`, the most urgent first. */
export function listTaskProgress(log: MaintenanceLog, now: DatedReading): TaskProgress[] {
  return log.tasks
    .map((task) => {
      const start = log.records.find(({ taskId }) => taskId === task.id) ?? {
        date: task.baselineDate,
        odometerM: task.baselineOdometerM,
      };
      const intervals: IntervalProgress[] = [];
      if (task.intervalM !== null) {
        intervals.push(getDistanceProgress(task.intervalM, start.odometerM, now.odometerM));
      }
      if (task.intervalMonths !== null) {
        intervals.push(getTimeProgress(task.intervalMonths, start.date, now.date));
      }
      return { task, intervals: intervals.sort(compareUrgency) };
    })
    .sort((first, second) => compareUrgency(first.intervals[0], second.intervals[0]));
}
