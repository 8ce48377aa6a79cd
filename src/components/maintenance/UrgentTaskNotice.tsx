import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useMostUrgentTask } from '@/hooks/useMaintenance';
import { describeTask } from '@/lib/maintenance/taskText';
import { getReminderTone, TASK_STATUS_DISPLAY } from './taskStatuses';

interface UrgentTaskNoticeProps {
  vehicleId: string;
  /** The total odometer, including the ride that is not yet saved. */
  odometerM: number;
}

/** Names the vehicle's most urgent task, if it has any. */
export function UrgentTaskNotice({
  vehicleId,
  odometerM,
}: UrgentTaskNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  const progress = useMostUrgentTask(vehicleId, odometerM);
  if (!progress) return null;
  const { status } = progress.intervals[0];
  return (
    <Notice
      icon={TASK_STATUS_DISPLAY[status].icon}
      tone={getReminderTone(status)}
      title={describeTask(formatter, progress)}
    />
  );
}
