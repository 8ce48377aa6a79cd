import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import {
  TASK_FORM_SKELETON_HEIGHTS,
  TaskFormLoader,
} from '@/components/maintenance/TaskFormLoader';
import { useMaintenanceTask } from '@/hooks/useMaintenance';

export default function EditTaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <BackHeader title="Edit reminder" />
      <QueryContent
        query={useMaintenanceTask(id)}
        skeletonHeights={TASK_FORM_SKELETON_HEIGHTS}
        recordName="Reminder"
      >
        {({ vehicle, task }) => <TaskFormLoader vehicle={vehicle} task={task} />}
      </QueryContent>
    </Screen>
  );
}
