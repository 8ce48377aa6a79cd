import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useMostUrgentTask } from '@/hooks/useMaintenance';
import { describeTask } from '@/lib/maintenance/taskText';
import { TASK_STATUS_DISPLAY } from './taskStatuses';

interface UrgentTaskNoticeProps {
  vehicleId: string;
  /** The total odometer, including the ride that is not yet saved. */
  odometerM: number;
}

/** Names the vehicle's most urgent task, if that is due soon or overdue. */
export function UrgentTaskNotice({
  vehicleId,
  odometerM,
}: UrgentTaskNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  const progress = useMostUrgentTask(vehicleId, odometerM);
  if (!progress || progress.intervals[0].status === 'ok') return null;
  const { icon, tone } = TASK_STATUS_DISPLAY[progress.intervals[0].status];
  return <Notice icon={icon} tone={tone} title={describeTask(formatter, progress)} />;
}
