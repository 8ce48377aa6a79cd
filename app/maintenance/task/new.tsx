import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import {
  TASK_FORM_SKELETON_HEIGHTS,
  TaskFormLoader,
} from '@/components/maintenance/TaskFormLoader';
import { useVehicle } from '@/hooks/useVehicles';

export default function NewTaskScreen(): ReactElement {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return (
    <Screen>
      <BackHeader title="Add reminder" />
      <QueryContent
        query={useVehicle(vehicleId)}
        skeletonHeights={TASK_FORM_SKELETON_HEIGHTS}
        recordName="Vehicle"
      >
        {(vehicle) => <TaskFormLoader vehicle={vehicle} task={null} />}
      </QueryContent>
    </Screen>
  );
}
