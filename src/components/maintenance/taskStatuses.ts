import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/components/common/tones';
import type { TaskStatus } from '@/lib/maintenance/taskProgress';

export const TASK_STATUS_DISPLAY: Record<
  TaskStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  ok: { label: 'OK', icon: 'check-circle-outline', tone: 'positive' },
  dueSoon: { label: 'Due soon', icon: 'wrench-outline', tone: 'warning' },
  overdue: { label: 'Overdue', icon: 'alert-circle-outline', tone: 'error' },
};

/** The tone of a task that is named outside the Service tab: muted until it needs attention. */
export function getReminderTone(status: TaskStatus): Tone {
  return status === 'ok' ? 'neutral' : TASK_STATUS_DISPLAY[status].tone;
}
