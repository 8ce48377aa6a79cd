import type { ReactElement } from 'react';
import { QueryContent } from '@/components/common/QueryContent';
import { useMaintenanceLog } from '@/hooks/useMaintenance';
import type { MaintenanceTask, VehicleWithTotals } from '@/lib/models';
import { TaskForm } from './TaskForm';

export const TASK_FORM_SKELETON_HEIGHTS = [78, 78, 78, 78];

interface TaskFormLoaderProps {
  vehicle: VehicleWithTotals;
  task: MaintenanceTask | null;
}

/** Reads the vehicle's other tasks and records, on which the form's content depends. */
export function TaskFormLoader({ vehicle, task }: TaskFormLoaderProps): ReactElement {
  return (
    <QueryContent
      query={useMaintenanceLog(vehicle.id)}
      skeletonHeights={TASK_FORM_SKELETON_HEIGHTS}
    >
      {(log) => <TaskForm vehicle={vehicle} log={log} task={task} />}
    </QueryContent>
  );
}
